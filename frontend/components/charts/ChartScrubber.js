import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const STEPS_BY_KEY = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};
// The slider role maps to no VoiceOver trait.
const ROLE_PROPS = Platform.OS === 'ios' ? { accessibilityRole: 'adjustable' } : { role: 'slider' };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Measures a chart and lets touch, mouse, arrow keys and screen readers select one of `itemCount` items.
 *
 * `children(width)` draws the chart and `getIndexAt(x, width)` maps a position to an item. `selectedIndex`
 * is null when nothing is selected, in which case stepping starts from `defaultIndex`. `label` is the
 * chart's text equivalent and `valueText` describes the selected or default item.
 */
export function ChartScrubber({
  label,
  valueText,
  height,
  itemCount,
  selectedIndex,
  defaultIndex,
  getIndexAt,
  onSelect,
  children,
}) {
  const [width, setWidth] = useState(0);
  const currentIndex = selectedIndex ?? defaultIndex;
  const selectIndex = (index) => onSelect(Math.min(itemCount - 1, Math.max(0, index)));
  const handleTouch = ({ nativeEvent }) => selectIndex(getIndexAt(nativeEvent.locationX, width));

  function handleKeyDown(event) {
    if (event.key === 'Escape') onSelect(null);
    if (!(event.key in STEPS_BY_KEY)) return;
    event.preventDefault();
    selectIndex(currentIndex + STEPS_BY_KEY[event.key]);
  }

  return (
    <View
      accessible
      {...ROLE_PROPS}
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={itemCount - 1}
      aria-valuenow={currentIndex}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(currentIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onKeyDown={handleKeyDown}
      onBlur={() => onSelect(null)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderTerminate={() => onSelect(null)}
      onMouseMove={({ nativeEvent }) => selectIndex(getIndexAt(nativeEvent.offsetX, width))}
      onMouseLeave={() => onSelect(null)}
      // A hidden screen measures 0, which would discard the drawing.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      style={[styles.chart, { height }]}
    >
      <View aria-hidden style={styles.drawing}>
        {width > 0 && children(width)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { borderRadius: 8, userSelect: 'none' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
