import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_SUNSCREEN_COUNT } from '@noonring/core';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useRequest } from '../../components/useRequest';
import { useActions } from '../../stores/hooks';
import { ImportSheet } from './ImportSheet';

const IMPORT_ERROR_MESSAGES = {
  empty_file: 'That file is empty. Export it again.',
  wrong_format: 'That isn’t a Noonring export. Choose the .json file that “Export my data” made.',
  damaged_file: 'That export is damaged or incomplete. Export it again.',
  newer_format: 'That file is from a newer version of Noonring. Update the app first.',
  file_too_large: `That file is over the ${MAX_IMPORT_MEGABYTES} MB limit.`,
  too_many_sunscreens: `That file has over ${MAX_IMPORT_SUNSCREEN_COUNT} sunscreens.`,
  unreadable_file: 'Couldn’t open that file. Save it to this device and try again.',
};

export function DataCard() {
  const { exportData, previewImport } = useActions();
  const exportRequest = useRequest();
  const importRequest = useRequest(IMPORT_ERROR_MESSAGES);
  const [preview, setPreview] = useState(null);
  return (
    <Card title="Your data">
      <Text variant="caption" tone="textSecondary">
        Sessions stay on this device and don’t sync. To take them to another one, export them here and import
        the file there.
      </Text>
      <ListRow
        icon="share-outline"
        label="Export my data"
        disabled={exportRequest.isBusy}
        onPress={() => exportRequest.runRequest(exportData)}
      />
      <ErrorText
        message={exportRequest.error && 'Couldn’t create the file. Free some storage and try again.'}
      />
      <ListRow
        icon="download-outline"
        label="Import from a file"
        disabled={importRequest.isBusy}
        onPress={() => importRequest.runRequest(() => previewImport().then(setPreview))}
      />
      <ErrorText message={importRequest.error && `${importRequest.error} Nothing was imported.`} />
      {preview && <ImportSheet {...preview} onClose={() => setPreview(null)} />}
    </Card>
  );
}
