import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { radii } from '../../styles/theme';
import { getTimerBitmapContent, getTimerContent, getUvContent, WIDGET_SIZE } from '../../widgets/content';
import { Countdown, MinutesLeft, PreviewRing, PreviewText } from './previewParts';

function WidgetTile({ description, scale, style, children }) {
  const size = WIDGET_SIZE * scale;
  return (
    <Gradient
      accessible
      role="img"
      aria-label={description}
      style={[{ width: size, height: size, borderRadius: 24 * scale }, style]}
    >
      {children}
    </Gradient>
  );
}

function UvTile({ entry, builtAtText, scale }) {
  const { value, label, locationName, note, noteColor, badgeColors, description } = getUvContent(entry);
  const badgeStyle = {
    backgroundColor: badgeColors.background,
    paddingHorizontal: 10 * scale,
    paddingVertical: 3 * scale,
  };
  return (
    <WidgetTile
      description={`UV widget: ${description}`}
      scale={scale}
      style={[styles.uvTile, { paddingHorizontal: 16 * scale, paddingVertical: 14 * scale }]}
    >
      <PreviewText size={14 * scale}>{locationName}</PreviewText>
      <View>
        <PreviewText isBold size={40 * scale}>
          UV {value}
        </PreviewText>
        <View style={[styles.badge, badgeStyle]}>
          <PreviewText isBold size={14 * scale} color={badgeColors.text}>
            {label}
          </PreviewText>
        </View>
      </View>
      <View>
        <PreviewText size={12 * scale} color={noteColor}>
          {note}
        </PreviewText>
        {builtAtText && (
          <PreviewText size={12 * scale} tone="textSecondary">
            {builtAtText}
          </PreviewText>
        )}
      </View>
    </WidgetTile>
  );
}

function TimerTile({ entry, builtAtText, scale }) {
  const { label, detail, color, description } = builtAtText
    ? getTimerBitmapContent(entry, builtAtText)
    : getTimerContent(entry);
  return (
    <WidgetTile description={`Timer widget: ${label}, ${description}`} scale={scale} style={styles.timerTile}>
      <PreviewRing entry={entry} size={92 * scale} color={color}>
        {entry.state === 'active' && !builtAtText ? (
          <Countdown isBold expiresAt={entry.expiresAt} size={17 * scale} />
        ) : (
          <MinutesLeft minutesLeft={entry.minutesLeft} size={30 * scale} />
        )}
      </PreviewRing>
      <PreviewText isBold size={14 * scale} color={color} style={{ marginTop: 6 * scale }}>
        {label}
      </PreviewText>
      <PreviewText size={12 * scale} tone="textSecondary">
        {detail}
      </PreviewText>
    </WidgetTile>
  );
}

/** Android's widgets are bitmaps, which state when they were drawn. */
export function HomeScreenPreview({ timeline, platform, scale }) {
  const builtAtText = platform === 'android' ? timeline.builtAtText : null;
  return (
    <Gradient
      name="onboardingFooter"
      start={{ x: 0.2, y: 1.7 }}
      end={{ x: 0.6, y: 0 }}
      style={styles.wallpaper}
    >
      <UvTile entry={timeline.uvEntries[0]} builtAtText={builtAtText} scale={scale} />
      <TimerTile entry={timeline.timerEntries[0]} builtAtText={builtAtText} scale={scale} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  wallpaper: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: 22 },
  uvTile: { justifyContent: 'space-between' },
  timerTile: { alignItems: 'center', justifyContent: 'center' },
  badge: { alignSelf: 'flex-start', borderRadius: radii.pill },
});
