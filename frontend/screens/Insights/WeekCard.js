import { Rect } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Legend, TIME_KINDS } from '../../components/charts/Legend';
import { useTheme } from '../../styles/theme';
import { buildWeekLayout } from './chartLayout';
import { ColumnChart } from './ColumnChart';
import { describeDay, getWeekName, listWeekTimeKinds } from './messages';

const EMPTY_READOUT = { title: 'No sessions', detail: 'The bars fill while a timer runs.' };

function Bars({ segments, placeholders }) {
  const theme = useTheme();
  return (
    <>
      {placeholders.map((rectangle) => (
        <Rect key={rectangle.x} {...rectangle} fill={theme.subtle} />
      ))}
      {segments.map(({ kind, ...rectangle }, index) => (
        <Rect key={index} testID={`${kind}-bar`} {...rectangle} fill={theme[TIME_KINDS[kind].tone]} />
      ))}
    </>
  );
}

export function WeekCard({ week, ...props }) {
  return (
    <Card title={getWeekName(week)} accessory={<Legend kinds={listWeekTimeKinds(week)} />} {...props}>
      <ColumnChart
        label="Time outside by day"
        periods={week.days}
        buildLayout={buildWeekLayout}
        describePeriod={describeDay}
        emptyReadout={EMPTY_READOUT}
        Marks={Bars}
      />
    </Card>
  );
}
