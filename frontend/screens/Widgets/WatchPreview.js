import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { palette } from '../../styles/palette';
import { gradientTheme, radii, SurfaceThemeContext, useSchemeTheme } from '../../styles/theme';
import { getTimerContent } from '../../widgets/content';
import { MinutesLeft, PreviewRing, PreviewText } from './previewParts';

function WatchCase({ description, scale, children }) {
  const { controlBorder } = useSchemeTheme();
  const caseStyle = {
    width: 150 * scale,
    height: 190 * scale,
    padding: 5 * scale,
    borderRadius: 42 * scale,
    borderWidth: 3 * scale,
    borderColor: controlBorder,
  };
  const crownStyle = {
    width: 6 * scale,
    height: 28 * scale,
    marginTop: 44 * scale,
    backgroundColor: controlBorder,
  };
  return (
    <View accessible role="img" aria-label={description} style={styles.watch}>
      <View style={[styles.case, caseStyle]}>
        <SurfaceThemeContext value={gradientTheme}>{children}</SurfaceThemeContext>
      </View>
      <View style={[styles.crown, crownStyle]} />
    </View>
  );
}

function WatchButton({ action, scale }) {
  const isPrimary = action.id === 'reapply';
  const backgroundColor = isPrimary ? gradientTheme.primary : gradientTheme.subtle;
  return (
    <View
      style={[
        styles.button,
        { backgroundColor, width: 104 * scale, height: 23 * scale, marginTop: 4 * scale },
      ]}
    >
      <PreviewText isBold size={11.5 * scale} tone={isPrimary ? 'onPrimary' : 'text'}>
        {action.title}
      </PreviewText>
    </View>
  );
}

/** `entry` is a timeline entry with the watch's own `caption` and `actions`. */
export function WatchPreview({ entry, clockText, scale }) {
  const theme = useSchemeTheme();
  const { label, detail, color, description } = getTimerContent(entry);
  const isRunning = entry.state === 'active';
  return (
    <View style={[styles.stage, { backgroundColor: theme.subtle }]}>
      <WatchCase description={`Watch app: ${label}, ${description}`} scale={scale}>
        <Gradient style={[styles.display, { borderRadius: 34 * scale, paddingHorizontal: 10 * scale }]}>
          <PreviewRing entry={entry} size={68 * scale} color={color}>
            <MinutesLeft minutesLeft={entry.minutesLeft} size={23 * scale} />
          </PreviewRing>
          <PreviewText isBold size={12.5 * scale} color={color} style={{ marginTop: 3 * scale }}>
            {label}
          </PreviewText>
          <PreviewText size={10.5 * scale} align="center" numberOfLines={2}>
            {detail}
          </PreviewText>
          {entry.actions.map((action) => (
            <WatchButton key={action.id} action={action} scale={scale} />
          ))}
        </Gradient>
      </WatchCase>
      <WatchCase description={`Watch face: ${label}, ${description}`} scale={scale}>
        <View style={[styles.display, { gap: 10 * scale }]}>
          <PreviewText isBold size={40 * scale}>
            {clockText}
          </PreviewText>
          <PreviewRing entry={entry} size={62 * scale} color={color}>
            {isRunning && (
              <PreviewText isBold size={22 * scale}>
                {entry.minutesLeft}
              </PreviewText>
            )}
          </PreviewRing>
        </View>
      </WatchCase>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: 18 },
  watch: { flexDirection: 'row' },
  case: { backgroundColor: palette.black },
  crown: { borderTopRightRadius: 4, borderBottomRightRadius: 4 },
  display: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
