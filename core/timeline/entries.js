// An entry is a flat object with `startsAt`. It applies until the next entry starts; the last has no end.
import { ceilToStep } from '../time.js';

function hasSameFields(left, right, ignoredFields) {
  return Object.keys({ ...left, ...right }).every(
    (name) => left[name] === right[name] || ignoredFields.includes(name),
  );
}

/**
 * Returns an entry at `start` and at every later change of `getFields(timestamp)`, up to the last of
 * `checkpoints`. Changes are found by bisection, in multiples of `stepMs` from the preceding checkpoint,
 * so the fields must not change and change back between two checkpoints. A change of `ignoredFields` alone
 * starts no entry.
 */
export function buildEntries(getFields, { start, checkpoints, stepMs = 1, ignoredFields = [] }) {
  const takeSample = (time) => ({ time, fields: getFields(time) });

  function findChanges(earlier, later) {
    if (hasSameFields(earlier.fields, later.fields, ignoredFields)) return [];
    if (later.time - earlier.time <= stepMs) return [later];
    const middle = takeSample(earlier.time + ceilToStep((later.time - earlier.time) / 2, stepMs));
    return [...findChanges(earlier, middle), ...findChanges(middle, later)];
  }

  const laterTimes = checkpoints.filter((time) => time > start).sort((left, right) => left - right);
  return [start, ...laterTimes]
    .map(takeSample)
    .flatMap((sample, index, samples) => (index === 0 ? [sample] : findChanges(samples[index - 1], sample)))
    .map(({ time, fields }) => ({ startsAt: time, ...fields }));
}
