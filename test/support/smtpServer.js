import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 20_000;

/** Starts an SMTP server on a free loopback port. `messages` holds `{ to, raw }`, oldest first. */
export async function startSmtpServer() {
  const messages = [];
  const unreadCodes = new Map();
  const events = new EventEmitter();
  let isRejecting = false;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, session, callback) =>
      callback(isRejecting ? new Error(`Mailbox ${address} is unavailable`) : null),
    async onData(stream, session, callback) {
      const message = { to: session.envelope.rcptTo[0].address, raw: await text(stream) };
      messages.push(message);
      unreadCodes.set(message.to, /^Subject: .*?(\d{6})/m.exec(message.raw)[1]);
      callback();
      events.emit('message');
    },
  });
  // A backend that a test kills resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    messages,
    /** Returns the newest code sent to `email`, waiting for one that this function has not yet returned. */
    async getLatestCode(email) {
      const recipient = email.trim().toLowerCase();
      const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
      while (!unreadCodes.has(recipient)) await once(events, 'message', { signal });
      const code = unreadCodes.get(recipient);
      unreadCodes.delete(recipient);
      return code;
    },
    setRejecting(value) {
      isRejecting = value;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
