import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { DELETE_DISTANCE, DeleteBackground } from './DeleteBackground';

/** Calls `onDelete` after a swipe to the left. The row returns if that resolves to false. */
export function SwipeToDelete({ onDelete, children }) {
  const swipeable = useRef(null);

  async function handleOpen() {
    if (!(await onDelete())) swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={() => <DeleteBackground />}
      onSwipeableOpen={handleOpen}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
});
