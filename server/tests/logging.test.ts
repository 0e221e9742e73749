import { describe, expect, onTestFinished } from 'vitest';
import { it } from './support/fixtures.js';
import { createChange } from './support/records.js';

describe('request log', () => {
  it('has the method, route and status as JSON', async ({ server }) => {
    await server.http.get('/sync/pull?since=2026-01-01T00:00:00Z');

    expect(JSON.parse(server.logLines.at(-1) ?? '')).toMatchObject({
      req: { method: 'GET' },
      res: { route: '/sync/pull', statusCode: 401 },
    });
  });

  it('has no token, code, address or record content', async ({ server, smtpListener }) => {
    const email = 'mika@example.test';
    const device = await server.signIn(email);
    await device.pushChanges([createChange('Player', { notes: 'private-note' })]);
    await device.pullChanges();
    await device.http.post('/sync/push').type('json').send('private-note');
    await device.http.get(`/${email}?token=${device.accessToken}`);
    await server.refreshTokens(device.refreshToken).set('X-Forwarded-For', '192.0.2.1');

    const log = server.logLines.join('');
    const privateValues = [
      email,
      device.accessToken,
      device.refreshToken,
      'private-note',
      '127.0.0.1',
      '192.0.2.1',
    ];
    expect(log).toContain('/auth/refresh');
    expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
    expect(log).not.toMatch(new RegExp(`\\b${smtpListener.getLastCode(email)}\\b`));
  });

  it('has the SQLSTATE of a database error without the failing row', async ({
    server,
    device,
    database,
  }) => {
    await database.runQuery('alter table players add constraint reject_all check (false)');
    onTestFinished(async () => {
      await database.runQuery('alter table players drop constraint reject_all');
    });
    const change = createChange('Player');

    await device.http
      .post('/sync/push')
      .send({ changes: [change] })
      .expect(500, { code: 'internal_error', message: 'Internal server error.' });

    expect(server.logLines.at(-1)).toContain('"code":"23514"');
    expect(server.logLines.at(-1)).not.toContain(change.record.id);
  });
});
