import {
  ceilToStep,
  findSeriesMaximum,
  getClockFormat,
  interpolateSeries,
  sliceSeries,
  UV_BANDS,
} from '@noonring/core';
import { curveMonotoneX, line } from 'd3-shape';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { AxisLabel, GridLines } from '../../components/charts/axes';
import { useAppState, useDerivedState, useTimeFormatter } from '../../stores/hooks';
import { selectRecentSessions } from '../../stores/selectors';
import { uvBandColors } from '../../styles/palette';
import { useTheme } from '../../styles/theme';
import { createTimeScale, PLOT_LEFT } from './uvCurveModel';

const PLOT_TOP = 9;
const AXIS_HEIGHT = 21;
const MIN_LABEL_SPACING = 52;
const GRADIENT_ID = 'uvBands';

/** Includes what remains of a running timer. */
function listProtectedPeriods(state) {
  return selectRecentSessions(state).flatMap(({ state: sessionState, intervals, timer }) => [
    ...intervals.filter((interval) => interval.state === 'protected'),
    ...(sessionState === 'active' ? [{ start: state.now, end: timer.expiresAt }] : []),
  ]);
}

function Marker({ x, y, baseline, color, testID }) {
  const theme = useTheme();
  return (
    <G testID={testID}>
      <Line x1={x} x2={x} y1={y} y2={baseline} stroke={color} strokeWidth={1.2} />
      <Circle cx={x} cy={y} r={6} fill={color} stroke={theme.card} strokeWidth={2} />
    </G>
  );
}

/** The marks that move with time. Positions are whole pixels, so most ticks do not render it again. */
function TimeMarks({ series, scale: { start, end, getX }, getY }) {
  const theme = useTheme();
  const baseline = getY(0);
  const periods = useDerivedState((state) =>
    listProtectedPeriods(state)
      .filter((period) => period.end > start && period.start < end)
      .map((period) => ({ x1: Math.round(getX(period.start)), x2: Math.round(getX(period.end)) })),
  );
  const nowPoint = useDerivedState(({ now }) =>
    now >= start && now <= end
      ? { x: Math.round(getX(now)), y: Math.round(getY(interpolateSeries(series, now) ?? 0)) }
      : null,
  );
  return (
    <>
      {periods.map((period, index) => (
        <Line
          key={index}
          testID="protected-period"
          {...period}
          y1={baseline}
          y2={baseline}
          stroke={theme.primary}
          strokeWidth={6}
          strokeLinecap="round"
        />
      ))}
      {nowPoint && <Marker testID="now-marker" {...nowPoint} baseline={baseline} color={theme.text} />}
    </>
  );
}

export function UvCurve({ day, hours, selectedHour, width, height }) {
  const theme = useTheme();
  const formatTime = useTimeFormatter();
  const is12Hour = useAppState(getClockFormat) === '12h';
  const scale = createTimeScale(hours, width);
  const { getX } = scale;
  const baseline = height - AXIS_HEIGHT;
  const peakUv = findSeriesMaximum(day.series).value;
  const gridStep = peakUv > 12 ? 5 : 3;
  const maxUv = ceilToStep(Math.max(6, peakUv), gridStep);
  const getY = (uv) => baseline - (uv / maxUv) * (baseline - PLOT_TOP);
  const labelStep = [2, 3, 4].find((step) => (step * width) / hours.length >= MIN_LABEL_SPACING) ?? 6;

  const buildCurve = (start, end) =>
    line(
      ({ time }) => getX(time),
      ({ value }) => getY(value),
    ).curve(curveMonotoneX)(sliceSeries(day.series, start, end));
  const buildArea = ({ start, end }) => `${buildCurve(start, end)}V${baseline}H${getX(start)}Z`;
  const gradientTopUv = UV_BANDS.at(-1).minUv + 1;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient
          id={GRADIENT_ID}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={getY(0)}
          y2={getY(gradientTopUv)}
        >
          {UV_BANDS.map(({ id, minUv }) => (
            <Stop key={id} offset={(minUv + 0.7) / gradientTopUv} stopColor={uvBandColors[id].background} />
          ))}
        </LinearGradient>
      </Defs>
      <GridLines
        values={Array.from({ length: Math.floor(maxUv / gridStep) }, (_, index) => (index + 1) * gridStep)}
        getY={getY}
        left={PLOT_LEFT}
        right={width}
      />
      <Path d={buildArea(scale)} fill={`url(#${GRADIENT_ID})`} fillOpacity={0.1} />
      {day.peakHours && (
        <Path
          testID="peak-hours"
          d={buildArea(day.peakHours)}
          fill={`url(#${GRADIENT_ID})`}
          fillOpacity={0.2}
        />
      )}
      <Path
        d={buildCurve(scale.start, scale.end)}
        fill="none"
        stroke={`url(#${GRADIENT_ID})`}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      {hours
        .filter(
          ({ hour, time }) =>
            hour % labelStep === 2 % labelStep && getX(time) > 24 && getX(time) < width - 16,
        )
        .map(({ time }) => (
          <AxisLabel key={time} x={getX(time)} y={height - 3}>
            {formatTime(time, day.utcOffsetMinutes).replace(':00', is12Hour ? '' : ':00')}
          </AxisLabel>
        ))}
      <TimeMarks series={day.series} scale={scale} getY={getY} />
      {selectedHour && (
        <Marker
          x={getX(selectedHour.time)}
          y={getY(selectedHour.value)}
          baseline={baseline}
          color={theme.chartProtected}
        />
      )}
    </Svg>
  );
}
