import { DAY_MS, formatDuration, HOUR_MS, MINUTE_MS } from '@noonring/core';
import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { ChipGroup } from '../../frontend/components/ChipGroup';
import { SwitchRow } from '../../frontend/components/ListRow';
import { Sheet } from '../../frontend/components/Sheet';
import { Text } from '../../frontend/components/Text';
import { useActions } from '../../frontend/stores/hooks';
import { palette } from '../../frontend/styles/palette';
import { devClient, useSimulation } from '../fakes/simulation';
import { InboxSection } from './InboxSection';
import { PlusSection } from './PlusSection';
import { Section } from './Section';

const UV_OPTIONS = [
  { value: null, label: 'Sun' },
  ...[1, 4, 7, 9, 12].map((value) => ({ value, label: String(value) })),
];

async function resetData() {
  await devClient.post('/reset', {});
  await Promise.all((await caches.keys()).map((name) => caches.delete(name)));
  localStorage.clear();
  location.assign('/');
}

function DevSheet({ services, onClose }) {
  const actions = useActions();
  const simulation = useSimulation();

  const getWeatherProps = (name) => ({
    value: simulation[name],
    onChange(value) {
      useSimulation.setState({ [name]: value });
      actions.refreshUv();
    },
  });
  const shiftClock = (deltaMs) =>
    useSimulation.setState({ clockOffsetMs: simulation.clockOffsetMs + deltaMs });

  return (
    <Sheet title="Dev panel" onClose={onClose}>
      <InboxSection />
      <Section title="UV">
        <ChipGroup label="UV" options={UV_OPTIONS} {...getWeatherProps('uvOverride')} />
      </Section>
      <Section
        title={`Clock ${simulation.clockOffsetMs < 0 ? '−' : '+'}${formatDuration(Math.abs(simulation.clockOffsetMs) / MINUTE_MS)}`}
        buttons={{
          '+1 min': () => shiftClock(MINUTE_MS),
          '+10 min': () => shiftClock(10 * MINUTE_MS),
          '+1 h': () => shiftClock(HOUR_MS),
          '+1 day': () => shiftClock(DAY_MS),
          '−1 h': () => shiftClock(-HOUR_MS),
        }}
      />
      <PlusSection services={services} />
      <Section title="Faults">
        <SwitchRow label="Network fails" {...getWeatherProps('isNetworkFailing')} />
        <SwitchRow label="Weather sources fail" {...getWeatherProps('isWeatherFailing')} />
      </Section>
      <Section title="Data" buttons={{ 'Reset everything': resetData }} />
    </Sheet>
  );
}

/** A strip below the app, so that it covers nothing until it is opened. */
export function DevPanel({ services }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable role="button" style={styles.strip} onPress={() => setIsOpen(true)}>
        <Text variant="small" color={palette.mint} align="center">
          Dev panel
        </Text>
      </Pressable>
      {isOpen && <DevSheet services={services} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: 5, backgroundColor: palette.black },
});
