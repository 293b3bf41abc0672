import { getRecordKey } from './persistence/records';

export function createAccountActions({ store, services, repository, actions }) {
  const { api, identity } = services;

  /**
   * Calls `sendRequest(token, ...parameters)`. Rejects if the account changed meanwhile, so that the
   * response is discarded. A 401 drops the token and keeps the account's data.
   */
  async function sendAuthorized(sendRequest, ...parameters) {
    const { account, ownerId } = store.getState();
    const token = account?.token ?? null;
    let response;
    try {
      response = await sendRequest(token, ...parameters);
    } catch (error) {
      if (error.status === 401 && token !== null && store.getState().account?.token === token) {
        actions.saveRecords({ account: { ...account, token: null } });
        store.setState({ isSignInDue: true });
      }
      throw error;
    }
    if (ownerId !== store.getState().ownerId)
      throw new Error('ownerId changed while the request was in flight.');
    return response;
  }

  /** Stores the request, because the system may close the app while the user reads the email. */
  async function requestSignInCode(email) {
    await api.auth.requestCode(email);
    await actions.saveRecords({ codeRequest: { email, sentAt: services.clock.getNow() } });
  }

  function forgetCodeRequest() {
    return actions.saveRecords({ codeRequest: null });
  }

  async function completeSignIn({ userId, email = null, token }) {
    const { account } = store.getState();
    if (account && account.userId !== userId) actions.endSession();
    await actions.switchAccount({ userId, email, token });
    actions.refreshEntitlement();
    const syncResult = actions.syncAccount();
    // Only a device without a profile waits, because the remote profile decides which screen follows.
    if (!store.getState().profile) await syncResult;
    forgetCodeRequest();
  }

  /** Resolves to false when the user cancels at the provider. */
  async function signInWithProvider(provider) {
    const credential = await identity.requestIdToken(provider);
    if (credential) await completeSignIn(await api.auth.verifyIdToken({ provider, ...credential }));
    return Boolean(credential);
  }

  async function leaveAccount() {
    actions.endSession();
    await actions.switchAccount(null);
    await actions.restartOnboarding();
  }

  async function signOut() {
    const { token } = store.getState().account;
    await leaveAccount();
    // Sign-out works offline. A token that could not be revoked is no longer on the device.
    if (token) api.auth.revokeToken(token).catch(() => {});
  }

  /** Rejects, with nothing changed, unless the backend has deleted the account. */
  async function deleteAccount() {
    const { ownerId } = store.getState();
    await sendAuthorized(api.auth.deleteAccount);
    await leaveAccount();
    actions.saveRecords({ snapshot: null, devicePosition: null });
    actions.updatePreferences({ city: null });
    await repository.removeRecords(await repository.listKeys(getRecordKey(ownerId, '')));
  }

  return {
    sendAuthorized,
    signInWithProvider,
    signOut,
    deleteAccount,
    listIdentityProviders: () => identity.providers,
    requestSignInCode,
    forgetCodeRequest,
    acknowledgeSignInDue: () => store.setState({ isSignInDue: false }),
    signInWithCode: async (email, code) => completeSignIn(await api.auth.verifyCode(email, code)),
  };
}
