import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export type SmtpListener = Awaited<ReturnType<typeof startSmtpListener>>;

export async function startSmtpListener(options: SMTPServerOptions = {}) {
  const lastMessageByRecipient = new Map<string, Email>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then((message) => {
          envelope.rcptTo.forEach(({ address }) => lastMessageByRecipient.set(address, message));
          callback();
        }, callback);
    },
    ...options,
  });
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
    getLastMessage: (recipient: string) => lastMessageByRecipient.get(recipient),
    getLastCode(recipient: string): string {
      const code = lastMessageByRecipient.get(recipient)?.text?.match(/^\d{6}$/m)?.[0];
      if (!code) {
        throw new Error(`No six-digit code was mailed to ${recipient}`);
      }
      return code;
    },
  };
}
