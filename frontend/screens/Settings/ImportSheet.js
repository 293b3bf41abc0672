import { formatCount, getLocalDate } from '@noonring/core';
import { Button } from '../../components/Button';
import { formatDate } from '../../components/dateFormats';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useRequest } from '../../components/useRequest';
import { useActions, useFeature } from '../../stores/hooks';

const PROFILE_CHANGE_LABELS = {
  skinType: (value) => `Skin type ${value}`,
  everydaySpf: (value) => `Everyday SPF ${value}`,
  quietStart: () => 'Quiet hours',
  quietEnd: () => 'Quiet hours',
  uvAlertThreshold: (value) => `Alert from UV ${value}`,
  remindersOn: (value) => `Reminders ${value ? 'on' : 'off'}`,
  uvAlertsOn: (value) => `UV alerts ${value ? 'on' : 'off'}`,
};

function describeProfileChanges(profileChanges) {
  const labels = Object.entries(profileChanges).map(([field, value]) => PROFILE_CHANGE_LABELS[field](value));
  return [...new Set(labels)].join(' · ');
}

/** Shows the `plan` from `previewImport` and asks before applying it. */
export function ImportSheet({ importedData, plan: { sessions, sunscreens, profileChanges }, onClose }) {
  const { importData } = useActions();
  const hasHistory = useFeature('history');
  const hasUnlimitedSunscreens = useFeature('unlimitedSunscreens');
  const { isBusy, error, runRequest } = useRequest();

  async function handleImport() {
    await importData(importedData);
    onClose();
    showToast('Import complete');
  }

  if (sessions.length === 0 && sunscreens.length === 0 && !profileChanges) {
    return (
      <Sheet
        title="Nothing new"
        message="This device is already up to date with that file."
        onClose={onClose}
      >
        <Button label="Done" onPress={onClose} />
      </Sheet>
    );
  }

  const exportDate = formatDate(getLocalDate(Date.parse(importedData.exportedAt)), 'd MMMM y');
  return (
    <Sheet
      title="Import this file?"
      message={`It was exported on ${exportDate}. Nothing on this device will be deleted.`}
      onClose={onClose}
    >
      {sessions.length > 0 && (
        <ListRow
          icon="time-outline"
          label={formatCount(sessions.length, 'new session')}
          description={!hasHistory && 'Kept on this device, and shown with Plus'}
        />
      )}
      {sunscreens.length > 0 && (
        <ListRow
          icon="flask-outline"
          label={formatCount(sunscreens.length, 'new or updated sunscreen')}
          description={!hasUnlimitedSunscreens && 'Without Plus, one is active at a time'}
        />
      )}
      {profileChanges && (
        <ListRow
          icon="options-outline"
          label="Changed settings"
          description={describeProfileChanges(profileChanges)}
        />
      )}
      <ErrorText message={error && 'There isn’t enough storage for these sessions. Nothing was imported.'} />
      <Button label="Import" isBusy={isBusy} onPress={() => runRequest(handleImport)} />
      <Button label="Cancel" variant="outline" onPress={onClose} />
    </Sheet>
  );
}
