import type { SMTPServerOptions } from 'smtp-server';
import { describe, expect, onTestFinished } from 'vitest';
import { it } from './support/fixtures.js';
import { startSmtpListener } from './support/smtpListener.js';

const EMAIL = 'mika@example.test';
const MAIL_UNAVAILABLE = /"code":"mail_unavailable"/;
const REJECTING_OPTIONS: SMTPServerOptions = {
  onRcptTo: ({ address }, _session, callback) => callback(new Error(`Relay denied: ${address}`)),
};

async function startFaultyListener(options: SMTPServerOptions): Promise<{ SMTP_URL: string }> {
  const listener = await startSmtpListener(options);
  onTestFinished(listener.close);
  return { SMTP_URL: listener.url };
}

describe('sign-in message', () => {
  it.for([
    [undefined, 'Your Rallybook sign-in code', 'expires in 10 minutes'],
    ['en', 'Your Rallybook sign-in code', 'expires in 10 minutes'],
    ['ja', 'Rallybookのログインコード', '10分間有効'],
    ['fr', 'Votre code de connexion Rallybook', 'expire dans 10 minutes'],
    ['de', 'Dein Anmeldecode für Rallybook', 'läuft in 10 Minuten ab'],
  ])(
    'in language %s has the subject %j',
    async ([language, subject, text], { server, smtpListener }) => {
      await server.requestCode(EMAIL, language).expect(204);

      const message = smtpListener.getLastMessage(EMAIL);
      expect(message?.subject).toBe(subject);
      expect(message?.text).toContain(text);
    },
  );

  it('is sent from MAIL_FROM', async ({ server, smtpListener }) => {
    await server.requestCode(EMAIL).expect(204);

    expect(smtpListener.getLastMessage(EMAIL)?.from).toEqual({
      name: 'Rallybook',
      address: 'sign-in@rallybook.test',
    });
  });
});

describe('mail failure', () => {
  it('gives 503 when the mail server is down', async ({ startInstance }) => {
    const listener = await startSmtpListener();
    const server = await startInstance({ SMTP_URL: listener.url });
    await listener.close();

    await server.requestCode(EMAIL).expect(503, MAIL_UNAVAILABLE);
  });

  it('gives 503 instead of waiting nine seconds for slow SMTP steps', async ({ startInstance }) => {
    const environment = await startFaultyListener({
      onConnect: (_session, callback) => setTimeout(callback, 3000),
      onMailFrom: (_address, _session, callback) => setTimeout(callback, 3000),
      onRcptTo: (_address, _session, callback) => setTimeout(callback, 3000),
    });
    const server = await startInstance(environment);

    await server.requestCode(EMAIL).expect(503, MAIL_UNAVAILABLE);
  });

  it('does not count toward the limit of the address', async ({ server, startInstance }) => {
    const failingServer = await startInstance(await startFaultyListener(REJECTING_OPTIONS));
    for (let index = 0; index < 5; index++) {
      await failingServer.requestCode(EMAIL).expect(503);
    }

    await server.requestCode(EMAIL).expect(204);
  });

  it('leaves the previous code valid', async ({ server, startInstance }) => {
    const failingServer = await startInstance(await startFaultyListener(REJECTING_OPTIONS));
    const code = await server.receiveCode(EMAIL);

    await failingServer.requestCode(EMAIL).expect(503);

    await server.verifyCode(EMAIL, code).expect(200);
  });

  it('is logged with the SMTP status and without the address', async ({ startInstance }) => {
    const server = await startInstance(await startFaultyListener(REJECTING_OPTIONS));

    await server.requestCode(EMAIL).expect(503);

    expect(server.logLines.join('')).toContain('"responseCode":550');
    expect(server.logLines.join('')).not.toContain(EMAIL);
  });
});
