import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { gradientTheme } from '../../styles/theme';
import { getTimerContent, getUvContent } from '../../widgets/content';
import { Countdown, PreviewRing, PreviewText } from './previewParts';

/** iOS draws lock-screen widgets in one colour. */
export function LockScreenPreview({ timeline, clockText, scale }) {
  const [entry] = timeline.timerEntries;
  const timer = getTimerContent(entry);
  const uv = getUvContent(timeline.uvEntries[0]);
  const circleSize = 66 * scale;
  const isRunning = entry.state === 'active';
  return (
    <Gradient
      accessible
      role="img"
      aria-label={`Lock screen: ${uv.shortSummary}. ${timer.label}, ${timer.description}`}
      style={styles.screen}
    >
      <PreviewText isBold size={64 * scale}>
        {clockText}
      </PreviewText>
      <View style={[styles.widgets, { gap: 14 * scale }]}>
        <View
          style={[styles.circle, { width: circleSize, height: circleSize, borderRadius: circleSize / 2 }]}
        >
          <PreviewText size={10 * scale}>UV</PreviewText>
          <PreviewText isBold size={24 * scale} style={{ lineHeight: 25 * scale }}>
            {uv.value}
          </PreviewText>
          <PreviewText size={9.5 * scale}>{uv.shortLabel}</PreviewText>
        </View>
        <PreviewRing entry={entry} size={circleSize} color={gradientTheme.text}>
          {isRunning && <Countdown isBold expiresAt={entry.expiresAt} size={12.5 * scale} />}
        </PreviewRing>
        <View>
          <PreviewText isBold size={16 * scale}>
            {timer.label}
          </PreviewText>
          {isRunning && <Countdown expiresAt={entry.expiresAt} size={14 * scale} />}
          <PreviewText size={14 * scale} tone="textSecondary">
            {timer.detail}
          </PreviewText>
        </View>
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', gap: 4, paddingTop: 12, paddingBottom: 22 },
  widgets: { flexDirection: 'row', alignItems: 'center' },
  circle: { alignItems: 'center', justifyContent: 'center', backgroundColor: gradientTheme.subtle },
});
