export const ACTIVITIES = ['beach', 'pool', 'swim', 'run', 'hike', 'cycle', 'garden', 'everyday'];

export function isWetActivity(activity) {
  return activity === 'beach' || activity === 'pool' || activity === 'swim';
}

export function isSweatActivity(activity) {
  return activity === 'run' || activity === 'hike';
}

export function getActivityLabel(activity) {
  return activity[0].toUpperCase() + activity.slice(1);
}
