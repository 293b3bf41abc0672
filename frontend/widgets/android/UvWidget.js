import { getUvContent, WIDGET_COLORS, WIDGET_SIZE } from '../content';
import { WidgetFrame, WidgetText } from './WidgetFrame';

export function UvWidget({ entry, builtAtText, size }) {
  const { value, label, locationName, note, noteColor, badgeColors, description, url } = getUvContent(entry);
  const scale = (length) => Math.round((length * size) / WIDGET_SIZE);
  return (
    <WidgetFrame
      url={url}
      description={`${description}, ${builtAtText}`}
      style={{ paddingHorizontal: scale(16) }}
    >
      <WidgetText text={locationName} fontSize={scale(14)} />
      <WidgetText text={`UV ${value}`} weight="bold" fontSize={scale(40)} />
      <WidgetText
        text={label}
        weight="bold"
        fontSize={scale(14)}
        color={badgeColors.text}
        backgroundColor={badgeColors.background}
        borderRadius={scale(12)}
        paddingHorizontal={scale(10)}
        paddingVertical={scale(3)}
        marginBottom={scale(8)}
      />
      <WidgetText text={note} fontSize={scale(12)} color={noteColor} />
      <WidgetText text={builtAtText} fontSize={scale(12)} color={WIDGET_COLORS.textSecondary} />
    </WidgetFrame>
  );
}
