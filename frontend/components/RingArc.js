import { useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Animates `strokeDashoffset` on the UI thread. Reanimated skips the animation under reduced motion. */
export function RingArc({ strokeDashoffset, durationMs, ...props }) {
  const offset = useSharedValue(strokeDashoffset);
  useEffect(() => {
    offset.set(withTiming(strokeDashoffset, { duration: durationMs }));
  }, [offset, strokeDashoffset, durationMs]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));
  return <AnimatedCircle animatedProps={animatedProps} {...props} />;
}
