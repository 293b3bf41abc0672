import { ACTIVITIES, getActivityLabel } from '@noonring/core';
import { ChipGroup } from './ChipGroup';

export const ACTIVITY_ICONS = {
  beach: 'umbrella-outline',
  pool: 'help-buoy-outline',
  swim: 'water-outline',
  run: 'fitness-outline',
  hike: 'trail-sign-outline',
  cycle: 'bicycle-outline',
  garden: 'leaf-outline',
  everyday: 'walk-outline',
};

const OPTIONS = ACTIVITIES.map((value) => ({
  value,
  label: getActivityLabel(value),
  icon: ACTIVITY_ICONS[value],
}));

export function ActivityPicker(props) {
  return <ChipGroup label="Activity" options={OPTIONS} {...props} />;
}
