import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { ringColors } from '../styles/palette';
import { RingArc } from './RingArc';

/** A ring for gradient backgrounds, filled clockwise from the top to `percent`, with `children` at its centre. */
export function ProgressRing({ size, percent, color, children, ...props }) {
  const strokeWidth = Math.round(size * 0.075);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]} {...props}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={ringColors.track} />
          <RingArc
            {...circleProps}
            stroke={color}
            // A round cap would leave a dot at 0%.
            strokeLinecap={percent > 0 ? 'round' : 'butt'}
            strokeDasharray={`${circumference} ${circumference}`}
            strokeDashoffset={circumference * (1 - percent / 100)}
            durationMs={600}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
