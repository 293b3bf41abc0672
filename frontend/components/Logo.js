import Svg, { Circle, Path } from 'react-native-svg';
import { palette } from '../styles/palette';
import { useTheme } from '../styles/theme';

/** The mark of assets/mark.svg, with the ring in the surface's primary colour. */
export function Logo({ size }) {
  const theme = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 112 112">
      <Path
        d="M56 7A49 49 0 1 1 7.74 47.49"
        fill="none"
        stroke={theme.primary}
        strokeWidth={14}
        strokeLinecap="round"
      />
      <Circle cx={56} cy={56} r={24} fill={palette.amber} />
    </Svg>
  );
}
