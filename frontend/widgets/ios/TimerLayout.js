import { HStack, Image, ProgressView, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  environment,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  progressViewStyle,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { MINUTE_MS } from '@noonring/core';
import { getTimerContent, TIMER_ICONS } from '../content';
import { SURFACE_STYLES } from './surfaceStyles';

/** A running entry has an `interval` for the system to count down, and no number that could go out of date. */
export function buildTimerProps(entry) {
  const { state, level, minutesLeft, percent, durationMin, expiresAt } = entry;
  const { description, ...content } = getTimerContent(entry);
  const ringProps =
    state === 'active'
      ? { interval: { start: expiresAt - Math.max(durationMin, minutesLeft) * MINUTE_MS, end: expiresAt } }
      : { symbolName: TIMER_ICONS[level].symbolName, minutesLeft, fraction: percent / 100 };
  return { ...content, ...ringProps, surface: SURFACE_STYLES };
}

/** Babel turns this function into a string, so it can use no variable of this module and no spread syntax. */
export function TimerLayout(props, widgetEnvironment) {
  'widget';
  // WidgetKit renders its placeholder without props.
  if (!props.surface) return <Text modifiers={[containerBackground('clear', 'widget')]}>Noonring</Text>;

  const getFont = (size, weight) => font({ size, weight, design: 'rounded' });
  const timerInterval = props.interval && {
    lower: new Date(props.interval.start),
    upper: new Date(props.interval.end),
  };
  const family = widgetEnvironment.widgetFamily;
  const rootModifiers = [
    lineLimit(1),
    minimumScaleFactor(0.7),
    accessibilityElement('ignore'),
    accessibilityLabel(props.label + ', ' + props.detail),
    widgetURL(props.url),
    containerBackground(family === 'systemSmall' ? props.surface.background : 'clear', 'widget'),
  ];

  // With a timerInterval, the circular style draws the remaining time at its centre.
  const renderRing = (fontSize) => {
    const ringModifiers = [progressViewStyle('circular'), tint(props.color), getFont(fontSize, 'heavy')];
    if (timerInterval)
      return <ProgressView countsDown timerInterval={timerInterval} modifiers={ringModifiers} />;
    // On the lock screen a paused timer shows its symbol, because a number alone would look like a countdown.
    return (
      <ZStack>
        <ProgressView value={props.fraction} modifiers={ringModifiers} />
        {props.minutesLeft > 0 && family === 'systemSmall' ? (
          <VStack spacing={-3}>
            <Text modifiers={[getFont(26, 'heavy')]}>{props.minutesLeft}</Text>
            <Text modifiers={[getFont(10, 'semibold')]}>min left</Text>
          </VStack>
        ) : (
          <Image systemName={props.symbolName} size={fontSize * 1.5} color={props.color} />
        )}
      </ZStack>
    );
  };

  if (family === 'accessoryInline') {
    return (
      <HStack modifiers={rootModifiers}>
        <Text>{timerInterval ? props.detail : props.label}</Text>
      </HStack>
    );
  }
  if (family === 'accessoryCircular') return <ZStack modifiers={rootModifiers}>{renderRing(14)}</ZStack>;
  if (family === 'accessoryRectangular') {
    return (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })].concat(rootModifiers)}
      >
        <Text modifiers={[getFont(16, 'heavy')]}>{props.label}</Text>
        {timerInterval && (
          <Text countsDown timerInterval={timerInterval} modifiers={[getFont(14, 'semibold')]} />
        )}
        <Text modifiers={[getFont(14, 'regular')]}>{props.detail}</Text>
      </VStack>
    );
  }

  const fillModifier = frame({ maxWidth: Infinity, maxHeight: Infinity });
  // iOS 16 has neither content margins nor container backgrounds.
  const surfaceModifiers = widgetEnvironment.widgetContentMargins
    ? [fillModifier]
    : [padding({ all: 16 }), fillModifier, background(props.surface.background)];
  const colorModifiers = [foregroundStyle(props.surface.text), environment('colorScheme', 'dark')];
  return (
    <VStack spacing={5} modifiers={colorModifiers.concat(surfaceModifiers, rootModifiers)}>
      {renderRing(18)}
      <VStack spacing={0}>
        <Text modifiers={[getFont(15, 'heavy'), foregroundStyle(props.color)]}>{props.label}</Text>
        <Text modifiers={[getFont(12, 'semibold'), foregroundStyle(props.surface.textSecondary)]}>
          {props.detail}
        </Text>
      </VStack>
    </VStack>
  );
}
