import {
  canAddSunscreen,
  checkImportSize,
  createCodedError,
  getLocalDate,
  parseExport,
  planImport,
  serializeExport,
} from '@noonring/core';
import { selectAllSessions } from './historySelectors';
import { selectDefaultSunscreen } from './selectors';

export function createTransferActions({ store, services, archive, actions }) {
  const { documents, clock } = services;

  async function readLocalData() {
    await actions.loadArchive();
    const state = store.getState();
    return { ...state, sessions: selectAllSessions(state) };
  }

  async function exportData() {
    const now = clock.getNow();
    await documents.saveJson(`noonring-${getLocalDate(now)}`, serializeExport(await readLocalData(), now));
  }

  /**
   * Lets the user pick an export file, and changes nothing. Resolves to `{ importedData, plan }`, or to
   * null when the user cancels. Rejects with `unreadable_file` or a code of `checkImportSize` or `parseExport`.
   */
  async function previewImport() {
    const file = await documents.pickFile();
    if (!file) return null;
    checkImportSize(file.byteCount);
    const text = await file
      .readText()
      .catch(({ message }) => Promise.reject(createCodedError('unreadable_file', message)));
    const importedData = parseExport(text);
    return { importedData, plan: planImport(await readLocalData(), importedData) };
  }

  /** Resolves to the plan that was applied. Rejects, with nothing changed, when the sessions do not fit. */
  async function importData(importedData) {
    const localData = await readLocalData();
    const plan = planImport(localData, importedData);
    await archive.saveSessions(localData.ownerId, plan.sessions);

    const state = store.getState();
    if (state.ownerId !== localData.ownerId) throw new Error('ownerId changed during the import.');
    // At the free limit an older imported sunscreen would otherwise replace the active one.
    if (plan.sunscreens.length > 0 && !canAddSunscreen(state, state.now))
      actions.setActiveSunscreen(selectDefaultSunscreen(state).id);
    if (plan.profileChanges) actions.updateProfile(plan.profileChanges);
    await actions.storeSunscreens(plan.sunscreens);
    await actions.reloadArchive();
    actions.syncAccount();
    return plan;
  }

  return {
    exportData,
    previewImport,
    importData,
    exportReport: (weekStart, html) => documents.savePdf(`noonring-report-${weekStart}`, html),
  };
}
