import type { MailTransport } from '../src/mail/transport.js';

export const consoleMailTransport: MailTransport = {
  sendMail({ to, subject, text }) {
    console.log(`To: ${to}\nSubject: ${subject}\n\n${text}`);
    return Promise.resolve();
  },
};
