import { shallow } from 'zustand/vanilla/shallow';
import { moveGuestData } from './persistence/moveGuestData';
import { readState } from './persistence/readState';
import { DEVICE_RECORDS, DEVICE_SCOPE, getRecordKey } from './persistence/records';
import { createSerialTask } from './serialTask';

const ACCOUNT_KEY = getRecordKey(DEVICE_SCOPE, 'account');

export function createStorageActions(context) {
  const { store, services, repository } = context;

  /** Reads again whenever a write happened meanwhile, because that read may lack it. */
  async function loadStoredState() {
    const writeCount = repository.getWriteCount();
    const storedState = await readState(repository);
    if (writeCount !== repository.getWriteCount()) return loadStoredState();

    const state = store.getState();
    const changes = Object.entries(storedState).filter(([name, value]) => !shallow(value, state[name]));
    store.setState({
      ...Object.fromEntries(changes),
      ...(storedState.ownerId !== state.ownerId && { archivedSessions: null, syncStatus: 'idle' }),
      now: services.clock.getNow(),
    });
  }

  /** Replaces the state with what is stored, which a headless task or another tab may have changed. */
  const reloadState = createSerialTask(async () => {
    const account = await repository.readRecord(ACCOUNT_KEY, DEVICE_RECORDS.account.schema);
    if (account)
      await moveGuestData(context, account.userId).catch(() => store.setState({ hasUnsavedChanges: true }));
    await loadStoredState();
    await repository.quarantineUnreadableRecords();
  });

  /** Updates and stores fields named in DEVICE_RECORDS or OWNER_RECORDS. Resolves to true once they are stored. */
  function saveRecords(values) {
    const { ownerId } = store.getState();
    for (const [name, value] of Object.entries(values)) {
      repository.writeRecord(getRecordKey(name in DEVICE_RECORDS ? DEVICE_SCOPE : ownerId, name), value);
    }
    store.setState(values);
    return repository.flushWrites();
  }

  /** Loads the data of `account`, or of the guest for null. The account and its data change in one state update. */
  async function switchAccount(account) {
    repository.writeRecord(ACCOUNT_KEY, account);
    await reloadState();
    // Moves whatever the guest logged while the first move was running.
    await reloadState();
  }

  return {
    reloadState,
    saveRecords,
    switchAccount,
    retryWrites: repository.flushWrites,
    dismissQuarantineNotice: () => store.setState({ hasQuarantinedRecords: false }),
  };
}
