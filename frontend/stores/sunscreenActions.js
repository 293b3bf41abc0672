import { canAddSunscreen, getNextUpdatedAt, listSunscreens, sunscreenSchema } from '@noonring/core';
import * as v from 'valibot';
import { getSunscreenKey } from './persistence/records';

export function createSunscreenActions({ store, services, repository, actions }) {
  /** Stores complete records as they are, replacing those with the same id. */
  function storeSunscreens(records) {
    const { ownerId, sunscreens } = store.getState();
    const ids = new Set(records.map(({ id }) => id));
    for (const record of records) repository.writeRecord(getSunscreenKey(ownerId, record.id), record);
    if (ids.size > 0)
      store.setState({ sunscreens: [...sunscreens.filter(({ id }) => !ids.has(id)), ...records] });
    return repository.flushWrites();
  }

  function editSunscreen(id, changes) {
    const previousRecord = store.getState().sunscreens.find((sunscreen) => sunscreen.id === id);
    const updatedAt = getNextUpdatedAt(previousRecord, services.clock.getNow());
    const record = v.parse(sunscreenSchema, {
      createdAt: updatedAt,
      ...previousRecord,
      ...changes,
      id,
      updatedAt,
    });
    storeSunscreens([record]);
    actions.syncAccount();
    return record;
  }

  /** Creates a sunscreen, or edits the one with `id`. Returns the record, or null when the tier forbids it. */
  function saveSunscreen({ id, ...fields }) {
    const state = store.getState();
    const now = services.clock.getNow();
    const savedSunscreen = listSunscreens(state, now).find((sunscreen) => sunscreen.id === id);
    const isAllowed = savedSunscreen ? !savedSunscreen.isReadOnly : canAddSunscreen(state, now);
    return isAllowed ? editSunscreen(id ?? services.createId(), { ...fields, deleted: false }) : null;
  }

  return {
    storeSunscreens,
    saveSunscreen,
    deleteSunscreen: (id) => editSunscreen(id, { deleted: true }),
    setActiveSunscreen: (activeSunscreenId) => actions.saveRecords({ activeSunscreenId }),
  };
}
