import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AxisLabel, GridLines } from '../../components/charts/axes';
import { ChartScrubber } from '../../components/charts/ChartScrubber';
import { Text } from '../../components/Text';
import { useTheme } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';
import { useLayout } from '../../styles/useLayout';
import { getColumnIndex, PLOT_LEFT } from './chartLayout';

function Drawing({ layout, activeIndex, Marks }) {
  const theme = useTheme();
  const { width, height, columns, columnWidth, gridYByLabel, labelY } = layout;
  return (
    <Svg width={width} height={height}>
      {activeIndex >= 0 && (
        <Rect
          x={columns[activeIndex].x - columnWidth / 2}
          width={columnWidth}
          height={height}
          rx={9}
          fill={theme.subtle}
          fillOpacity={0.6}
        />
      )}
      <GridLines
        values={Object.keys(gridYByLabel)}
        getY={(label) => gridYByLabel[label]}
        left={PLOT_LEFT}
        right={width}
      />
      <Marks {...layout} activeIndex={activeIndex} />
      {columns.map(({ x, label }, index) => (
        <AxisLabel
          key={index}
          x={x}
          y={labelY}
          {...(index === activeIndex && { fill: theme.text, fontFamily: fontFamilies.bold })}
        >
          {label}
        </AxisLabel>
      ))}
    </Svg>
  );
}

/**
 * One column per element of `periods`, above a readout of the selected one, by default the latest with a
 * session. `Marks` draws the result of `buildLayout`; `describePeriod` returns the readout's `{ title, detail }`.
 */
export function ColumnChart({ label, periods, buildLayout, describePeriod, emptyReadout, Marks }) {
  const theme = useTheme();
  const { hasTwoColumns } = useLayout();
  const [selectedDate, setSelectedDate] = useState(null);
  const height = hasTwoColumns ? 230 : 140;
  const selectedIndex = periods.findIndex(({ date }) => date === selectedDate);
  const activeIndex =
    selectedIndex >= 0 ? selectedIndex : periods.findLastIndex(({ sessionCount }) => sessionCount > 0);
  const { title, detail } = activeIndex >= 0 ? describePeriod(periods[activeIndex]) : emptyReadout;

  return (
    <>
      <ChartScrubber
        label={label}
        valueText={`${title}. ${detail}`}
        height={height}
        itemCount={periods.length}
        selectedIndex={activeIndex >= 0 ? activeIndex : null}
        defaultIndex={0}
        getIndexAt={(x, width) => getColumnIndex(x, width, periods.length)}
        onSelect={(index) => index !== null && setSelectedDate(periods[index].date)}
      >
        {(width) => (
          <Drawing layout={buildLayout(periods, { width, height })} activeIndex={activeIndex} Marks={Marks} />
        )}
      </ChartScrubber>
      <View aria-hidden style={[styles.readout, { backgroundColor: theme.page }]}>
        <Text variant="badge">{title}</Text>
        <Text variant="caption" tone="textSecondary">
          {detail}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  readout: { paddingHorizontal: 12, paddingVertical: 7, borderRadius: 12 },
});
