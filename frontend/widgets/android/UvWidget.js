import { getUvContent, WIDGET_COLORS, WIDGET_SIZE } from '../content';
import { WidgetFrame, WidgetText } from './WidgetFrame';

export function UvWidget({ entry, builtAtText, size }) {
  const { value, label, locationName, note, noteColor, badgeColors, description, url } = getUvContent(entry);
  const scaleLength = (length) => Math.round((length * size) / WIDGET_SIZE);
  return (
    <WidgetFrame
      url={url}
      description={`${description}, ${builtAtText}`}
      style={{ paddingHorizontal: scaleLength(16) }}
    >
      <WidgetText text={locationName} fontSize={scaleLength(14)} />
      <WidgetText text={`UV ${value}`} weight="bold" fontSize={scaleLength(40)} />
      <WidgetText
        text={label}
        weight="bold"
        fontSize={scaleLength(14)}
        color={badgeColors.text}
        backgroundColor={badgeColors.background}
        borderRadius={scaleLength(12)}
        paddingHorizontal={scaleLength(10)}
        paddingVertical={scaleLength(3)}
        marginBottom={scaleLength(8)}
      />
      <WidgetText text={note} fontSize={scaleLength(12)} color={noteColor} />
      <WidgetText text={builtAtText} fontSize={scaleLength(12)} color={WIDGET_COLORS.textSecondary} />
    </WidgetFrame>
  );
}
