import { SECOND_MS } from '@noonring/core';
import { createTransport } from 'nodemailer';

// Nodemailer's defaults are minutes long; the app stops waiting after 10 s.
const SMTP_TIMEOUT_MS = 5 * SECOND_MS;

/** Returns a mailer: `{ sendMail({ to, subject, text, html }) }`. */
export function createSmtpMailer({ url, from }) {
  return createTransport(
    {
      url,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
}
