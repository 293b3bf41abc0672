import { getNextUpdatedAt, PROFILE_DEFAULTS, profileSchema } from '@noonring/core';
import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';
import { DEVICE_RECORDS } from './persistence/records';

export function createProfileActions({ store, services, actions }) {
  function saveProfile(buildChanges) {
    const { profile, account } = store.getState();
    const updatedAt = getNextUpdatedAt(profile, services.clock.getNow());
    const fields = {
      ...PROFILE_DEFAULTS,
      ...profile,
      ...buildChanges(updatedAt),
      userId: account?.userId,
      updatedAt,
    };
    actions.saveRecords({ profile: v.parse(profileSchema, fields) });
    actions.syncAccount();
  }

  function refreshDeviceFormat() {
    const deviceFormat = services.locale.getDeviceFormat();
    if (!shallow(deviceFormat, store.getState().deviceFormat)) actions.saveRecords({ deviceFormat });
  }

  return {
    refreshDeviceFormat,
    updateProfile: (changes) => saveProfile(() => changes),
    /** Equal `onboardedAt` and `updatedAt` mark the profile as fresh from onboarding. */
    saveOnboardingProfile: (fields) => saveProfile((updatedAt) => ({ ...fields, onboardedAt: updatedAt })),
    updateOnboarding: (changes) =>
      actions.saveRecords({ onboarding: { ...store.getState().onboarding, ...changes } }),
    restartOnboarding: () => actions.saveRecords({ onboarding: DEVICE_RECORDS.onboarding.defaultValue }),
    updatePreferences: (changes) =>
      actions.saveRecords({ preferences: { ...store.getState().preferences, ...changes } }),
  };
}
