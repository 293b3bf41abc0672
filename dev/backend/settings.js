import { parseSettings } from '../../backend/app/settings.js';
import { getDatabaseUrl } from './localDatabase.js';

/** Returns the backend settings, with a development value for each that production requires. */
export function getDevSettings() {
  return parseSettings({
    TOKEN_SECRET: 'development-only-secret-that-survives-restarts',
    // Never contacted: the dev entry replaces the mailer with an inbox.
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Noonring <sign-in@noonring.test>',
    CONTACT_EMAIL: 'contact@noonring.test',
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
  });
}
