import { Circle, Path } from 'react-native-svg';
import { Card } from '../../components/Card';
import { useTheme } from '../../styles/theme';
import { buildTrendLayout } from './chartLayout';
import { ColumnChart } from './ColumnChart';
import { describeMonth } from './messages';

const EMPTY_READOUT = { title: 'No trend yet', detail: 'Each month with a score adds a point.' };

function TrendLine({ areaPath, linePath, points, activeIndex }) {
  const theme = useTheme();
  return (
    <>
      <Path d={areaPath} fill={theme.chartFill} />
      <Path testID="trend-line" d={linePath} fill="none" stroke={theme.chartProtected} strokeWidth={3} />
      {points.map(({ index, ...centre }) => (
        <Circle
          key={index}
          testID="trend-point"
          {...centre}
          r={index === activeIndex ? 7 : 4}
          fill={theme.chartProtected}
          stroke={theme.card}
          strokeWidth={index === activeIndex ? 2 : 0}
        />
      ))}
    </>
  );
}

export function TrendCard({ months, ...props }) {
  return (
    <Card title="Last 12 months" {...props}>
      <ColumnChart
        label="Score by month"
        periods={months}
        buildLayout={buildTrendLayout}
        describePeriod={describeMonth}
        emptyReadout={EMPTY_READOUT}
        Marks={TrendLine}
      />
    </Card>
  );
}
