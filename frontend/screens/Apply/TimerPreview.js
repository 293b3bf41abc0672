import {
  APPLICATION_LEAD_MIN,
  BASE_DURATION_MIN,
  explainDuration,
  getTimerUv,
  getUvBand,
  getUvFactor,
  isSweatActivity,
  isWetActivity,
  MINUTE_MS,
} from '@noonring/core';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { ReminderNotice } from '../../components/ReminderNotice';
import { Text } from '../../components/Text';
import { useAppState, useDerivedState, useTimeFormatter } from '../../stores/hooks';
import { radii } from '../../styles/theme';

function describeActivity({ activity, waterResistance }) {
  if (isSweatActivity(activity)) return `Sweat on a ${activity}`;
  return waterResistance > 0 ? `In water, ${waterResistance} min label` : 'In water, not water resistant';
}

function describeUv({ uv, uvFactor }) {
  if (uv === null) return 'UV unknown, so assumed high';
  return uvFactor === getUvFactor(uv) ? `UV ${uv}, ${getUvBand(uv).label}` : 'UV uncertain, so assumed high';
}

const ADJUSTMENT_LABELS = {
  activity: describeActivity,
  uv: describeUv,
  skin: ({ skinType }) => `Skin type ${skinType}`,
  spf: ({ spf }) => `SPF ${spf}`,
  maximum: ({ activity }) => (isWetActivity(activity) ? 'Limit in water' : 'Two-hour limit'),
  minimum: () => 'Shortest timer',
};

function describeSweatLimit({ waterResistance }) {
  return waterResistance > 0
    ? `The label covers ${waterResistance} minutes of sweat. Tap Got wet if you sweat heavily.`
    : 'This sunscreen isn’t water resistant, so sweat removes it quickly. Tap Got wet if you sweat heavily.';
}

function ReasonRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <Text tone="textSecondary" style={styles.reason}>
        {label}
      </Text>
      <Text variant="label">{value} min</Text>
    </View>
  );
}

function useTimerEstimate({ sunscreen: { spf, waterResistance }, activity, appliedAt }) {
  const formatTime = useTimeFormatter();
  const now = useAppState((state) => state.now);
  const skinType = useAppState(({ profile }) => profile.skinType);
  const timerUv = useDerivedState((state) => getTimerUv(state, appliedAt ?? state.now));
  const parameters = { spf, waterResistance, activity, skinType, ...timerUv };
  const { durationMin, adjustments } = explainDuration(parameters);
  const expiresAt = (appliedAt ?? now) + durationMin * MINUTE_MS;
  const hasRunOut = expiresAt <= now;
  const expiryText = `${hasRunOut ? 'Ran out at' : 'Reapply at'} ${formatTime(expiresAt)}`;
  return { parameters, durationMin, adjustments, expiresAt, hasRunOut, expiryText };
}

/** One line above Start, for layouts in which the full preview begins out of view. */
export function TimerSummary(props) {
  const { durationMin, expiryText } = useTimerEstimate(props);
  return (
    <Text variant="label" align="center">
      {durationMin} min · {expiryText}
    </Text>
  );
}

export function TimerPreview(props) {
  const { parameters, durationMin, adjustments, expiresAt, hasRunOut, expiryText } = useTimerEstimate(props);
  return (
    <>
      <Gradient role="group" aria-label="Timer" style={styles.card}>
        <View aria-live="polite" style={[styles.row, styles.result]}>
          <Text variant="display" testID="timer-duration">
            {durationMin} min
          </Text>
          <Text variant="label" tone={hasRunOut ? 'danger' : 'primary'}>
            {expiryText}
          </Text>
        </View>
        <ReasonRow label="Standard interval" value={BASE_DURATION_MIN} />
        {adjustments.map(({ cause, deltaMin }) => (
          <ReasonRow
            key={cause}
            label={ADJUSTMENT_LABELS[cause](parameters)}
            value={`${deltaMin < 0 ? '−' : '+'}${Math.abs(deltaMin)}`}
          />
        ))}
        <Text variant="caption" tone="textSecondary" style={styles.note}>
          An estimate. Apply {APPLICATION_LEAD_MIN} minutes before you go out.
          {isSweatActivity(parameters.activity) && ` ${describeSweatLimit(parameters)}`}
        </Text>
      </Gradient>
      {!hasRunOut && <ReminderNotice fireAt={expiresAt} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: 16, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: 12 },
  result: { flexWrap: 'wrap', marginBottom: 4 },
  reason: { flex: 1 },
  note: { marginTop: 6 },
});
