import { canAddSunscreen, sunscreenFormSchema } from '@noonring/core';
import { useState } from 'react';
import { ActivityPicker } from '../../components/ActivityPicker';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/StackScreen';
import { SunscreenFields } from '../../components/SunscreenFields';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useForm } from '../../components/useForm';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useActions, useAppState, useDerivedState } from '../../stores/hooks';
import { selectSunscreens, selectSunscreenTemplate } from '../../stores/selectors';

export function SunscreenEditorScreen({ navigation, route }) {
  const actions = useActions();
  const id = route.params?.sunscreenId;
  const sunscreen = useDerivedState((state) => selectSunscreens(state).find((saved) => saved.id === id));
  const template = useDerivedState(selectSunscreenTemplate);
  const isOverLimit = useAppState((state) => !sunscreen && !canAddSunscreen(state, state.now));
  // The form keeps its starting values if another device deletes the sunscreen meanwhile.
  const [initialSunscreen] = useState(sunscreen);
  const { name, spf, waterResistance, defaultActivity } = initialSunscreen ?? { ...template, name: '' };
  const form = useForm(sunscreenFormSchema, { name, spf: String(spf), waterResistance, defaultActivity });
  const { discardSheet, allowRemoval } = useDiscardGuard(form.isDirty);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isReadOnly = Boolean(sunscreen?.isReadOnly);

  function handleSave(fields) {
    if (!navigation.isFocused()) return;
    if (isOverLimit) return navigation.navigate('Paywall');
    const { id: sunscreenId } = actions.saveSunscreen({ id, ...fields });
    allowRemoval();
    if (navigation.getState().routes.at(-2)?.name === 'Apply') navigation.popTo('Apply', { sunscreenId });
    else navigation.goBack();
  }

  function handleDelete() {
    setIsConfirmingDelete(false);
    actions.deleteSunscreen(id);
    allowRemoval();
    navigation.goBack();
    showToast('Sunscreen deleted');
  }

  if (id && !initialSunscreen) {
    return (
      <StackScreen title="Sunscreen">
        <EmptyState
          icon="help-circle-outline"
          title="Sunscreen not found"
          message="It may have been deleted."
          action={{ label: 'See my sunscreens', onPress: () => navigation.replace('Sunscreens') }}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={id ? 'Sunscreen' : 'New sunscreen'}
      footer={!isReadOnly && <Button label="Save" onPress={() => form.submit(handleSave)} />}
    >
      {isReadOnly && (
        <Banner
          icon="lock-closed-outline"
          message="Read-only. Without Plus, one sunscreen is active at a time."
          action={{ label: 'Make active', onPress: () => actions.setActiveSunscreen(id) }}
        />
      )}
      <SunscreenFields form={form} isReadOnly={isReadOnly} />
      <Text variant="captionStrong" tone="textSecondary">
        Usual activity
      </Text>
      <ActivityPicker
        label="Usual activity"
        disabled={isReadOnly}
        {...form.getChoiceProps('defaultActivity')}
      />
      {sunscreen && (
        <Button
          label="Delete"
          icon="trash-outline"
          variant="dangerText"
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this sunscreen?"
          message={`${name} will be removed from your list. A running timer and your history stay as they are.`}
          confirmLabel="Delete sunscreen"
          onConfirm={handleDelete}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      {discardSheet}
    </StackScreen>
  );
}
