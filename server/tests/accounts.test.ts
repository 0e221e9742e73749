import { describe, expect } from 'vitest';
import { recordTypeSchema } from '../src/schemas/records.js';
import { it, waitForBlockedQueries } from './support/fixtures.js';
import { createChange, editChange } from './support/records.js';

const EMAIL = 'mika@example.test';

describe('account isolation', () => {
  it('hides the records of another account', async ({ server, device }) => {
    await device.pushChanges(recordTypeSchema.options.map((type) => createChange(type)));
    const otherAccount = await server.signIn();

    const response = await otherAccount.http.get('/sync/pull').query({ userId: device.subject });

    expect(response.body).toMatchObject({ changes: [] });
  });

  it('keeps records with the same id apart', async ({ server, device }) => {
    const otherAccount = await server.signIn();
    const ownChange = createChange('Player');
    const otherChange = editChange(ownChange, { name: 'Other', updatedAt: '2030-01-01T00:00:00Z' });

    await device.pushChanges([ownChange]);
    await otherAccount.pushChanges([otherChange]);

    expect(await device.pullChanges()).toEqual([ownChange]);
    expect(await otherAccount.pullChanges()).toEqual([otherChange]);
  });

  it('ignores a user id in the body', async ({ server, device }) => {
    const otherAccount = await server.signIn();
    const { subject } = otherAccount;
    const userFields = { subject, userId: subject, accountId: subject, account_id: subject };
    const change = createChange('Player', userFields);

    await device.http
      .post('/sync/push')
      .send({ ...userFields, changes: [{ ...change, ...userFields }] });

    expect(await otherAccount.pullChanges()).toEqual([]);
    expect(await device.pullChanges()).toEqual([change]);
  });
});

describe('account deletion', () => {
  it('revokes the tokens of every device at once', async ({ server }) => {
    const firstDevice = await server.signIn(EMAIL);
    const secondDevice = await server.signIn(EMAIL);

    await firstDevice.http.delete('/account').expect(204);

    for (const { http, refreshToken } of [firstDevice, secondDevice]) {
      await http.get('/sync/pull').expect(401);
      await http.post('/sync/push').send({ changes: [] }).expect(401);
      await server.refreshTokens(refreshToken).expect(401);
    }
  });

  it('leaves no row but hashed rate limit counters', async ({ server, database }) => {
    const device = await server.signIn(EMAIL);
    await device.pushChanges(recordTypeSchema.options.map((type) => createChange(type)));
    const markers = [device.subject, EMAIL, '<record>', '<token_hash>', '<code_hash>'];
    const dumpBefore = await database.dumpAllRows();

    await device.http.delete('/account').expect(204);

    const dumpAfter = await database.dumpAllRows();
    expect(markers.filter((marker) => dumpBefore.includes(marker))).toEqual(markers);
    expect(markers.filter((marker) => dumpAfter.includes(marker))).toEqual([]);
  });

  it('keeps the records of other accounts', async ({ server, device }) => {
    const change = createChange('Match');
    await device.pushChanges([change]);
    const otherAccount = await server.signIn();
    await otherAccount.pushChanges([change]);

    await otherAccount.http.delete('/account').expect(204);

    expect(await device.pullChanges()).toEqual([change]);
  });

  it('does not deadlock with a concurrent sign-in', async ({ server, database }) => {
    const device = await server.signIn(EMAIL);
    const code = await server.receiveCode(EMAIL);
    // The deletion holds the account row while its cascade waits for this lock.
    const lock = await database.lockTable('matches');
    const deletion = device.http.delete('/account').then(({ status }) => status);
    await waitForBlockedQueries(database, 1);
    const signIn = server.verifyCode(EMAIL, code).then(({ status }) => status);
    await waitForBlockedQueries(database, 2);

    await lock.release();

    expect(await Promise.all([deletion, signIn])).toEqual([204, 200]);
  });

  it('gives the address a new subject at its next sign-in', async ({ server }) => {
    const deletedAccount = await server.signIn(EMAIL);
    await deletedAccount.http.delete('/account').expect(204);

    const newAccount = await server.signIn(EMAIL);

    expect(newAccount.subject).not.toBe(deletedAccount.subject);
  });
});
