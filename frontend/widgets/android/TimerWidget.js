import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';
import { ringColors } from '../../styles/palette';
import { getTimerBitmapContent, TIMER_ICONS, WIDGET_COLORS, WIDGET_SIZE } from '../content';
import { WidgetFrame, WidgetText } from './WidgetFrame';

const RING_RADIUS = 46;

function buildRingSvg({ level, percent, minutesLeft }, color) {
  const circumference = 2 * Math.PI * RING_RADIUS;
  const circleAttributes = `cx="50" cy="50" r="${RING_RADIUS}" stroke-width="8"`;
  const foreground =
    minutesLeft > 0
      ? `<circle ${circleAttributes} transform="rotate(-90 50 50)" stroke-dasharray="${(circumference * percent) / 100} ${circumference}"/>`
      : `<path d="${TIMER_ICONS[level].path}" stroke-width="2" transform="translate(29 29) scaleLength(1.75)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" fill="none">
    <circle ${circleAttributes} stroke="${ringColors.track}"/>
    <g stroke="${color}" stroke-linecap="round" stroke-linejoin="round">${foreground}</g>
  </svg>`;
}

export function TimerWidget({ entry, builtAtText, size }) {
  const { label, detail, color, description, url } = getTimerBitmapContent(entry, builtAtText);
  const scaleLength = (length) => Math.round((length * size) / WIDGET_SIZE);
  const ringStyle = { width: scaleLength(92), height: scaleLength(92) };
  return (
    <WidgetFrame url={url} description={`${label}, ${description}`} style={{ alignItems: 'center' }}>
      <OverlapWidget style={{ ...ringStyle, marginBottom: scaleLength(6) }}>
        <SvgWidget svg={buildRingSvg(entry, color)} style={ringStyle} />
        {entry.minutesLeft > 0 && (
          <FlexWidget style={{ ...ringStyle, alignItems: 'center', justifyContent: 'center' }}>
            <WidgetText text={String(entry.minutesLeft)} weight="bold" fontSize={scaleLength(30)} />
            <WidgetText text="min left" fontSize={scaleLength(11)} color={WIDGET_COLORS.textSecondary} />
          </FlexWidget>
        )}
      </OverlapWidget>
      <WidgetText text={label} weight="bold" fontSize={scaleLength(14)} color={color} />
      <WidgetText text={detail} fontSize={scaleLength(12)} color={WIDGET_COLORS.textSecondary} />
    </WidgetFrame>
  );
}
