import { Fragment } from 'react';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Text } from '../../components/Text';
import { useActions, useAppState } from '../../stores/hooks';

const DEVICE_OPTION = { value: null, label: 'Automatic' };
const SETTINGS = [
  {
    name: 'temperatureUnit',
    label: 'Temperature unit',
    options: [DEVICE_OPTION, { value: 'celsius', label: '°C' }, { value: 'fahrenheit', label: '°F' }],
  },
  {
    name: 'clockFormat',
    label: 'Clock',
    options: [DEVICE_OPTION, { value: '12h', label: '12-hour' }, { value: '24h', label: '24-hour' }],
  },
];

export function DisplayCard() {
  const { updatePreferences } = useActions();
  const preferences = useAppState((state) => state.preferences);
  return (
    <Card title="Display">
      {SETTINGS.map(({ name, label, options }) => (
        <Fragment key={name}>
          <Text variant="captionStrong" tone="textSecondary">
            {label}
          </Text>
          <ChipGroup
            label={label}
            options={options}
            value={preferences[name]}
            onChange={(value) => updatePreferences({ [name]: value })}
          />
        </Fragment>
      ))}
    </Card>
  );
}
