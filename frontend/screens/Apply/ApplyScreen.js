import { sunscreenFormSchema } from '@noonring/core';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActiveSunscreenNotice } from '../../components/ActiveSunscreenNotice';
import { ActivityPicker } from '../../components/ActivityPicker';
import { Button } from '../../components/Button';
import { UvReliabilityNotice } from '../../components/UvReliabilityNotice';
import { StackScreen } from '../../components/StackScreen';
import { SunscreenCard } from '../../components/SunscreenCard';
import { SunscreenFields } from '../../components/SunscreenFields';
import { Text } from '../../components/Text';
import { useForm } from '../../components/useForm';
import { useUndoToast } from '../../components/useUndoToast';
import { openTab } from '../../navigation/tabs';
import { useOpenNewSunscreen } from '../../navigation/useOpenNewSunscreen';
import { useActions, useDerivedState } from '../../stores/hooks';
import { selectDefaultSunscreen, selectSunscreens } from '../../stores/selectors';
import { useLayout } from '../../styles/useLayout';
import { AppliedAtPicker } from './AppliedAtPicker';
import { TimerPreview, TimerSummary } from './TimerPreview';

function SectionTitle({ children }) {
  return (
    <Text variant="heading" headingLevel={2}>
      {children}
    </Text>
  );
}

/** The `sunscreenId` route parameter holds the selection, so the editor can return a new sunscreen through it. */
export function ApplyScreen({ navigation, route }) {
  const actions = useActions();
  const { isShort, isWide, hasLargeText } = useLayout();
  const showUndoToast = useUndoToast();
  const openNewSunscreen = useOpenNewSunscreen();
  const sunscreens = useDerivedState(selectSunscreens);
  const defaultSunscreen = useDerivedState(selectDefaultSunscreen);
  const form = useForm(sunscreenFormSchema, { ...defaultSunscreen, spf: String(defaultSunscreen.spf) });
  const [selectedActivity, setSelectedActivity] = useState(null);
  const [appliedAt, setAppliedAt] = useState(null);
  const hasStarted = useRef(false);

  const hasSavedSunscreen = sunscreens.length > 0;
  const selectedSunscreen =
    sunscreens.find(({ id, isReadOnly }) => id === route.params?.sunscreenId && !isReadOnly) ??
    defaultSunscreen;
  const activity = selectedActivity ?? selectedSunscreen.defaultActivity;
  const previewSunscreen = hasSavedSunscreen ? selectedSunscreen : form.output;
  const timerProps = { sunscreen: previewSunscreen, activity, appliedAt };
  const isPreviewOutOfView = (isShort && !isWide) || hasLargeText || sunscreens.length > 1;
  const openEditor = (sunscreenId) => navigation.navigate('SunscreenEditor', { sunscreenId });

  function startTimer(sunscreen) {
    hasStarted.current = true;
    showUndoToast('Timer started', actions.applySunscreen({ sunscreen, activity, appliedAt }));
    openTab(navigation, 'Today');
  }

  function handleStart() {
    if (hasStarted.current) return;
    if (hasSavedSunscreen) startTimer(selectedSunscreen);
    else form.submit((fields) => startTimer(actions.saveSunscreen({ ...fields, defaultActivity: activity })));
  }

  return (
    <StackScreen
      isModal
      title="Apply"
      footer={
        <>
          {previewSunscreen && isPreviewOutOfView && <TimerSummary {...timerProps} />}
          <Button label="Start" onPress={handleStart} />
        </>
      }
    >
      <UvReliabilityNotice />
      <ActiveSunscreenNotice />
      <SectionTitle>{hasSavedSunscreen ? 'Sunscreen' : 'Check your sunscreen'}</SectionTitle>
      {hasSavedSunscreen ? (
        <View>
          <View role="radiogroup" aria-label="Sunscreen" style={styles.list}>
            {sunscreens.map((sunscreen) => (
              <SunscreenCard
                key={sunscreen.id}
                sunscreen={sunscreen}
                isSelected={sunscreen.id === selectedSunscreen.id}
                disabled={sunscreen.isReadOnly}
                onPress={() => navigation.setParams({ sunscreenId: sunscreen.id })}
              />
            ))}
          </View>
          <View style={styles.listActions}>
            <Button isSmall variant="text" icon="add-circle-outline" label="New" onPress={openNewSunscreen} />
            <Button
              isSmall
              variant="text"
              icon="create-outline"
              label="Edit"
              onPress={() => openEditor(selectedSunscreen.id)}
            />
          </View>
        </View>
      ) : (
        <SunscreenFields form={form} />
      )}
      <SectionTitle>Activity</SectionTitle>
      <ActivityPicker value={activity} onChange={setSelectedActivity} />
      <AppliedAtPicker value={appliedAt} onChange={setAppliedAt} />
      {previewSunscreen && <TimerPreview {...timerProps} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  listActions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -10,
    marginTop: 4,
    marginBottom: -10,
  },
});
