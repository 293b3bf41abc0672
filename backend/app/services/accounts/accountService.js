import { ApiError } from '../../errors.js';
import { findProfile, mergeProfile } from '../../models/profileModel.js';
import { deleteSignInCode } from '../../models/signInCodeModel.js';
import { countOtherSunscreens, findSunscreens, mergeSunscreen } from '../../models/sunscreenModel.js';
import { deleteUser, lockUser } from '../../models/userModel.js';

const MAX_SUNSCREEN_COUNT = 1000;

export function createAccountService({ database, clock, hasher }) {
  async function getProfile(userId) {
    const profile = await findProfile(database, userId);
    if (!profile) throw new ApiError('profile_not_found', 'This account has no profile.');
    return { userId, ...profile };
  }

  async function saveProfile(userId, profile) {
    return { userId, ...(await mergeProfile(database, userId, profile, clock.getNow())) };
  }

  async function saveSunscreen(userId, sunscreen) {
    const storedSunscreen = await database.runTransaction(async (transaction) => {
      await lockUser(transaction, userId);
      const otherCount = await countOtherSunscreens(transaction, userId, sunscreen.id);
      return (
        otherCount < MAX_SUNSCREEN_COUNT && mergeSunscreen(transaction, userId, sunscreen, clock.getNow())
      );
    });
    if (storedSunscreen) return storedSunscreen;
    throw new ApiError(
      'sunscreen_limit_reached',
      `An account holds at most ${MAX_SUNSCREEN_COUNT} sunscreens, including deleted ones.`,
    );
  }

  function deleteAccount({ userId, email }) {
    return database.runTransaction(async (transaction) => {
      if (email) await deleteSignInCode(transaction, hasher.hashEmail(email));
      await deleteUser(transaction, userId);
    });
  }

  return {
    getProfile,
    saveProfile,
    listSunscreens: (userId) => findSunscreens(database, userId),
    saveSunscreen,
    deleteAccount,
  };
}
