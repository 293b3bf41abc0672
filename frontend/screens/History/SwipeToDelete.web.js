import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../components/useReducedMotion';
import { DELETE_DISTANCE, DeleteBackground } from './DeleteBackground';

const DRAG_START_DISTANCE = 10;

/** Pointer events and a CSS transition, so the web app downloads neither gesture-handler nor Reanimated. */
export function SwipeToDelete({ onDelete, children }) {
  const isMotionReduced = useReducedMotion();
  const startX = useRef(null);
  // Null unless a drag is in progress.
  const [distance, setDistance] = useState(null);
  const [isDeleting, setIsDeleting] = useState(false);

  function handleMove({ currentTarget, nativeEvent: { clientX, pointerId, buttons } }) {
    if (startX.current === null || buttons !== 1) return;
    const nextDistance = Math.max(0, startX.current - clientX);
    if (distance === null && nextDistance < DRAG_START_DISTANCE) return;
    // The capture also retargets the click that ends the drag, which would otherwise open the row.
    currentTarget.setPointerCapture(pointerId);
    setDistance(nextDistance);
  }

  function cancelDrag() {
    startX.current = null;
    setDistance(null);
  }

  async function handleRelease() {
    cancelDrag();
    if (distance < DELETE_DISTANCE) return;
    setIsDeleting(true);
    setIsDeleting(await onDelete());
  }

  return (
    <View
      style={styles.container}
      onPointerDown={({ nativeEvent }) => (startX.current = nativeEvent.clientX)}
      onPointerMove={handleMove}
      onPointerUp={handleRelease}
      onPointerLeave={cancelDrag}
    >
      {(distance > 0 || isDeleting) && <DeleteBackground style={StyleSheet.absoluteFill} />}
      <View
        style={[
          distance === null && !isMotionReduced && styles.transition,
          { transform: [{ translateX: isDeleting ? '-100%' : -distance }] },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' },
  transition: { transitionProperty: 'transform', transitionDuration: '180ms' },
});
