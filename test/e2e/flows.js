import { randomUUID } from 'node:crypto';
import { expect } from './fixtures.js';

export function expectRing(app, name) {
  return expect(app.ring).toHaveAccessibleName(name);
}

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Goes from a fresh install to the location step. */
export async function completeProfileSteps(app, skinType = 2) {
  await app.openPath();
  await app.tapButton('Get started');
  await app.selectRadio(new RegExp(`^Type ${skinType}`));
  await app.tapButton('Continue');
  await app.getField('Everyday SPF').fill('30');
  await app.tapButton('Continue');
}

export async function grantPermissions(app) {
  await app.tapButton('Use my location');
  await app.tapButton('Turn on reminders');
}

export async function requestCode(app, email) {
  await app.getField('Email').fill(email);
  await app.tapButton('Email me a code');
}

/** Completes the Sign-in screen, which must be open. */
export async function signInWithEmail(app, smtp, email) {
  await requestCode(app, email);
  await app.getField('Six-digit code').fill(await smtp.getLatestCode(email));
}

/** Closes the app, runs `changeEnvironment` and opens the app again. */
export async function reopenApp(app, changeEnvironment) {
  await app.page.goto('about:blank');
  await changeEnvironment();
  await app.openPath();
}
