import { useReducedMotion } from './useReducedMotion';

/** A CSS transition animates the arc, so the web app does not download Reanimated. */
export function RingArc({ durationMs, ...props }) {
  const transitionMs = useReducedMotion() ? 0 : durationMs;
  return <circle {...props} style={{ transition: `stroke-dashoffset ${transitionMs}ms ease-in-out` }} />;
}
