import { skinTypeSchema, spfInputSchema } from '@noonring/core';
import * as v from 'valibot';
import { Button } from '../../components/Button';
import { SkinTypePicker } from '../../components/SkinTypePicker';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useForm } from '../../components/useForm';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useActions, useAppState } from '../../stores/hooks';

const formSchema = v.object({ skinType: skinTypeSchema, everydaySpf: spfInputSchema });

export function ProfileScreen({ navigation }) {
  const { updateProfile } = useActions();
  const { skinType, everydaySpf } = useAppState(({ profile }) => profile);
  const form = useForm(formSchema, { skinType, everydaySpf: String(everydaySpf) });
  const { discardSheet, allowRemoval } = useDiscardGuard(form.isDirty);

  function handleSave(fields) {
    if (!navigation.isFocused()) return;
    updateProfile(fields);
    allowRemoval();
    navigation.goBack();
  }

  return (
    <StackScreen
      title="Skin and SPF"
      footer={<Button label="Save" onPress={() => form.submit(handleSave)} />}
    >
      <TextField
        label="Everyday SPF"
        icon="shield-outline"
        inputMode="numeric"
        {...form.getInputProps('everydaySpf')}
      />
      <Text variant="captionStrong" tone="textSecondary">
        Skin type
      </Text>
      <SkinTypePicker {...form.getChoiceProps('skinType')} />
      <Text variant="caption" tone="textSecondary">
        A new skin type counts from your next application.
      </Text>
      {discardSheet}
    </StackScreen>
  );
}
