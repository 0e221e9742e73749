import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';

// Leaves time to answer with a 503 before the app's 10-second request timeout.
const SEND_TIMEOUT_MS = 7000;

interface MailMessage {
  from: string;
  to: string;
  subject: string;
  text: string;
}

export interface MailTransport {
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpTransport(smtpUrl: string): MailTransport {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SEND_TIMEOUT_MS,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      // Nodemailer's timeouts close a stalled socket, but apply to each SMTP step separately.
      await pTimeout(transport.sendMail(message), { milliseconds: SEND_TIMEOUT_MS });
    },
  };
}
