import { AccessoryWidgetBackground, HStack, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { getUvContent } from '../content';
import { SURFACE_STYLES } from './surfaceStyles';

export function buildUvProps(entry) {
  return { ...getUvContent(entry), surface: SURFACE_STYLES };
}

/** Babel turns this function into a string, so it can use no variable of this module and no spread syntax. */
export function UvLayout(props, widgetEnvironment) {
  'widget';
  // WidgetKit renders its placeholder without props.
  if (!props.surface) return <Text modifiers={[containerBackground('clear', 'widget')]}>Noonring</Text>;

  const renderText = (text, size, weight, color) => (
    <Text modifiers={[font({ size, weight, design: 'rounded' })].concat(color ? foregroundStyle(color) : [])}>
      {text}
    </Text>
  );
  const isHomeScreen = widgetEnvironment.widgetFamily === 'systemSmall';
  const rootModifiers = [
    lineLimit(1),
    minimumScaleFactor(0.7),
    accessibilityElement('ignore'),
    accessibilityLabel(props.description),
    widgetURL(props.url),
    containerBackground(isHomeScreen ? props.surface.background : 'clear', 'widget'),
  ];

  if (widgetEnvironment.widgetFamily === 'accessoryInline') {
    return (
      <HStack modifiers={rootModifiers}>
        <Text>{props.shortSummary}</Text>
      </HStack>
    );
  }
  if (widgetEnvironment.widgetFamily === 'accessoryCircular') {
    return (
      <ZStack modifiers={rootModifiers}>
        <AccessoryWidgetBackground />
        <VStack spacing={-2} modifiers={[padding({ horizontal: 7 })]}>
          {renderText('UV', 10, 'semibold')}
          {renderText(props.value, 24, 'heavy')}
          {renderText(props.shortLabel, 9, 'semibold')}
        </VStack>
      </ZStack>
    );
  }
  const fillModifier = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });
  if (!isHomeScreen) {
    return (
      <VStack alignment="leading" spacing={0} modifiers={[fillModifier].concat(rootModifiers)}>
        {renderText(props.summary, 16, 'heavy')}
        {renderText(props.locationName, 14, 'semibold')}
        {renderText(props.note, 14, 'regular')}
      </VStack>
    );
  }

  // iOS 16 has neither content margins nor container backgrounds.
  const surfaceModifiers = widgetEnvironment.widgetContentMargins
    ? [fillModifier]
    : [padding({ all: 16 }), fillModifier, background(props.surface.background)];
  // A tinted home screen draws the badge and its text in one colour.
  const badge =
    widgetEnvironment.widgetRenderingMode === 'fullColor' ? (
      <HStack
        modifiers={[
          padding({ horizontal: 10, vertical: 3 }),
          background(props.badgeColors.background),
          clipShape('capsule'),
        ]}
      >
        {renderText(props.label, 14, 'heavy', props.badgeColors.text)}
      </HStack>
    ) : (
      renderText(props.label, 14, 'heavy', props.surface.text)
    );
  return (
    <VStack alignment="leading" spacing={0} modifiers={surfaceModifiers.concat(rootModifiers)}>
      {renderText(props.locationName, 14, 'semibold', props.surface.text)}
      <Spacer minLength={0} />
      {renderText('UV ' + props.value, 40, 'heavy', props.surface.text)}
      {badge}
      <Spacer minLength={0} />
      {renderText(props.note, 12, 'semibold', props.noteColor)}
    </VStack>
  );
}
