import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { radii } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';
import { WIDGET_COLORS } from '../content';

export function WidgetFrame({ url, description, style, children }) {
  const [from, to] = WIDGET_COLORS.background;
  return (
    <FlexWidget
      accessibilityLabel={description}
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        borderRadius: radii.hero,
        backgroundGradient: { from, to, orientation: 'TOP_BOTTOM' },
        ...style,
      }}
    >
      {children}
    </FlexWidget>
  );
}

/** The text must fit inside the bitmap, so it follows the widget's size and not the system's text size. */
export function WidgetText({ text, weight = 'semibold', color = WIDGET_COLORS.text, ...style }) {
  return (
    <TextWidget
      text={text}
      allowFontScaling={false}
      maxLines={1}
      truncate="END"
      style={{ fontFamily: fontFamilies[weight], color, ...style }}
    />
  );
}
