import { randomInt } from 'node:crypto';
import { MINUTE_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from '@noonring/core';
import { ApiError } from '../../errors.js';
import { attemptSignInCode, replaceSignInCode } from '../../models/signInCodeModel.js';
import { upsertUser } from '../../models/userModel.js';
import { createCodeRequestLimiter } from './codeRequestLimiter.js';
import { renderSignInMail } from './signInMail.js';

const MAX_ATTEMPTS = 5;

export function createEmailSignInService({ database, clock, mailer, hasher, tokens }) {
  const limiter = createCodeRequestLimiter(database);

  async function requestCode(email, ipAddress) {
    const emailHash = hasher.hashEmail(email);
    await limiter.consumeRequest({ emailHash, ipAddressHash: hasher.hashIpAddress(ipAddress) });
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    // A failed send leaves the previous code valid and does not count against the email address.
    try {
      await mailer.sendMail({
        to: email,
        ...renderSignInMail({ code, validityMinutes: SIGN_IN_CODE_LIFETIME_MIN }),
      });
    } catch (cause) {
      await limiter.refundRequest({ emailHash });
      throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message.', { cause });
    }
    await replaceSignInCode(database, {
      emailHash,
      codeHash: hasher.hashCode(email, code),
      attemptsLeft: MAX_ATTEMPTS,
      expiresAt: clock.getNow() + SIGN_IN_CODE_LIFETIME_MIN * MINUTE_MS,
    });
  }

  async function verifyCode(email, code) {
    const now = clock.getNow();
    const hashes = { emailHash: hasher.hashEmail(email), codeHash: hasher.hashCode(email, code) };
    // A wrong attempt must commit, so its error is thrown after the transaction.
    const { credentials, attemptsLeft } = await database.runTransaction(async (transaction) => {
      const attempt = await attemptSignInCode(transaction, { ...hashes, now });
      if (!attempt?.isMatch) return { attemptsLeft: attempt?.attemptsLeft };
      return { credentials: await tokens.issueToken(transaction, await upsertUser(transaction, email, now)) };
    });
    if (credentials) return credentials;
    if (attemptsLeft > 0)
      throw new ApiError('wrong_code', `The code is wrong. Attempts left: ${attemptsLeft}.`);
    throw new ApiError('code_expired', 'The code is expired, used or out of attempts. Request a new one.');
  }

  return { requestCode, verifyCode };
}
