import { G, Line, Text } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';

export function AxisLabel(props) {
  const theme = useTheme();
  return (
    <Text
      fontFamily={fontFamilies.regular}
      fontSize={12}
      textAnchor="middle"
      fill={theme.textSecondary}
      {...props}
    />
  );
}

/** Dashed lines from `left` to `right` at each of `values`, labelled at the chart's left edge. */
export function GridLines({ values, getY, left, right }) {
  const theme = useTheme();
  return values.map((value) => (
    <G key={value}>
      <Line
        x1={left}
        x2={right}
        y1={getY(value)}
        y2={getY(value)}
        stroke={theme.border}
        strokeDasharray="3 4"
      />
      <AxisLabel x={0} y={getY(value) + 4} textAnchor="start">
        {String(value)}
      </AxisLabel>
    </G>
  ));
}
