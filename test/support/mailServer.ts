import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from './waitUntil';

export interface MailServer {
  url: string;
  /** Waits for an unread message to `email` and returns the code in the newest one. */
  readCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

const CODE_IN_BODY = /\r\n\r\n.*?\b(\d{6})\b/s;

/** Starts an SMTP server on a free loopback port. It rejects recipients at rejected.example. */
export async function startMailServer(): Promise<MailServer> {
  const unreadCodes = new Map<string, string | undefined>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(
        address.endsWith('@rejected.example')
          ? new Error(`No mailbox for ${address}`)
          : null
      );
    },
    onData(stream, session, callback) {
      text(stream).then((message) => {
        for (const { address } of session.envelope.rcptTo) {
          unreadCodes.set(address, CODE_IN_BODY.exec(message)?.[1]);
        }
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    async readCode(email) {
      const address = email.toLowerCase();
      const code = await waitUntil(
        () => unreadCodes.get(address),
        `a code is mailed to ${address}`
      );
      unreadCodes.delete(address);
      return code;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
