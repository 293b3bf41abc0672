import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { TIME_KINDS } from './Legend';

/** Returns the time up to which `session` is drawn: its end, or the present for the open session. */
export function getSessionEnd({ startedAt, endedAt, intervals }) {
  return endedAt ?? intervals.at(-1)?.end ?? startedAt;
}

/** Returns the position of `timestamp` along `session`, from 0 to 100. */
export function getSessionPercent(session, timestamp) {
  const fraction = (timestamp - session.startedAt) / Math.max(1, getSessionEnd(session) - session.startedAt);
  return Math.min(1, Math.max(0, fraction)) * 100;
}

/** The intervals of `session` as one bar. Time that was not counted stays empty. */
export function SessionBar({ session, height }) {
  const theme = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.track, { height, borderRadius: height / 2, backgroundColor: theme.subtle }]}
    >
      {session.intervals.map(({ state, start, end }, index) => (
        <View
          key={index}
          style={[
            styles.interval,
            {
              left: `${getSessionPercent(session, start)}%`,
              right: `${100 - getSessionPercent(session, end)}%`,
              backgroundColor: theme[TIME_KINDS[state].tone],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  interval: { position: 'absolute', top: 0, bottom: 0 },
});
