import { describe, expect } from 'vitest';
import type { ApiClient } from './support/apiClient.js';
import { it } from './support/fixtures.js';

const EMAIL = 'mika@example.test';
const AGE_CODE_SQL = 'update sign_in_codes set expires_at = expires_at - $1::interval';

function createWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

function convertToFullWidth(text: string): string {
  return text.replace(/[!-~]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );
}

async function sendWrongCodes(server: ApiClient, code: string, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await server.verifyCode(EMAIL, createWrongCode(code)).expect(401);
  }
}

describe('sign-in code', () => {
  it('is exchanged for tokens and a subject', async ({ server }) => {
    const response = await server.verifyCode(EMAIL, await server.receiveCode(EMAIL));

    expect(response.status).toBe(200);
    expect(Object.keys(response.body as object)).toEqual([
      'accessToken',
      'refreshToken',
      'subject',
    ]);
  });

  it('works only once', async ({ server }) => {
    const code = await server.receiveCode(EMAIL);

    await server.verifyCode(EMAIL, code).expect(200);
    await server.verifyCode(EMAIL, code).expect(401);
  });

  it('succeeds once in twenty concurrent uses', async ({ server }) => {
    const code = await server.receiveCode(EMAIL);

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => server.verifyCode(EMAIL, code)),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(responses.filter(({ status }) => status === 401)).toHaveLength(19);
  });

  it('gets 401 with a message when wrong', async ({ server }) => {
    const code = await server.receiveCode(EMAIL);

    await server.verifyCode(EMAIL, createWrongCode(code)).expect(401, {
      code: 'invalid_code',
      message: 'The code is wrong, expired or already used.',
    });
  });

  it('is valid after nine minutes', async ({ server, database }) => {
    const code = await server.receiveCode(EMAIL);
    await database.runQuery(AGE_CODE_SQL, ['9 minutes']);

    await server.verifyCode(EMAIL, code).expect(200);
  });

  it('expires after ten minutes', async ({ server, database }) => {
    const code = await server.receiveCode(EMAIL);
    await database.runQuery(AGE_CODE_SQL, ['10 minutes']);

    await server.verifyCode(EMAIL, code).expect(401, /expired/);
  });

  it('is valid after four wrong attempts', async ({ server }) => {
    const code = await server.receiveCode(EMAIL);
    await sendWrongCodes(server, code, 4);

    await server.verifyCode(EMAIL, code).expect(200);
  });

  it('is invalid after five wrong attempts', async ({ server }) => {
    const code = await server.receiveCode(EMAIL);
    await sendWrongCodes(server, code, 5);

    await server.verifyCode(EMAIL, code).expect(401);
  });

  it('starts with no attempts counted', async ({ server }) => {
    await sendWrongCodes(server, await server.receiveCode(EMAIL), 5);

    await server.verifyCode(EMAIL, await server.receiveCode(EMAIL)).expect(200);
  });

  it('is invalidated by a new code', async ({ server }) => {
    const firstCode = await server.receiveCode(EMAIL);
    await server.receiveCode(EMAIL);

    await server.verifyCode(EMAIL, firstCode).expect(401);
  });

  it('is invalid for another address', async ({ server }) => {
    await server.verifyCode('other@example.test', await server.receiveCode(EMAIL)).expect(401);
  });

  it('may be typed with full-width digits and spaces', async ({ server }) => {
    const code = convertToFullWidth(await server.receiveCode(EMAIL));

    await server.verifyCode(EMAIL, ` ${code.slice(0, 3)} ${code.slice(3)}\n`).expect(200);
  });

  it('is stored without its digits or the address', async ({ server, database }) => {
    const code = await server.receiveCode(EMAIL);

    const dump = await database.dumpAllRows();
    expect(dump).toContain('<code_hash>');
    expect(dump).not.toContain(code);
    expect(dump).not.toContain(EMAIL);
  });
});

describe('email address', () => {
  it('gets an account only at verification', async ({ server, database }) => {
    const code = await server.receiveCode(EMAIL);
    expect(await database.runQuery('select email from accounts')).toEqual([]);

    await server.verifyCode(EMAIL, code);
    expect(await database.runQuery('select email from accounts')).toEqual([{ email: EMAIL }]);
  });

  it('gets the same response whether known or unknown', async ({ server }) => {
    await server.signIn(EMAIL);

    await server.requestCode(EMAIL).expect(204, '');
    await server.requestCode('unknown@example.test').expect(204, '');
  });

  it.for(['  Mika@Example.TEST\n', 'ｍｉｋａ＠ｅｘａｍｐｌｅ．ｔｅｓｔ'])(
    'typed as %j signs in to the same account',
    async (typedEmail, { server, smtpListener }) => {
      const { subject } = await server.signIn(EMAIL);

      await server.requestCode(typedEmail).expect(204);
      const response = await server.verifyCode(typedEmail, smtpListener.getLastCode(EMAIL));

      expect(response.body).toMatchObject({ subject });
    },
  );

  it.for(["o'neill+club@example.test", 'info@müller.test'])(
    '%j is accepted',
    async (email, { server }) => {
      await server.verifyCode(email, await server.receiveCode(email)).expect(200);
    },
  );

  it.for([
    '',
    'mika',
    'mika@example',
    'mika@example.test, other@example.test',
    'mika@example.test\r\nBcc: other@example.test',
    'mi\u0000ka@example.test',
    `${'a'.repeat(250)}@example.test`,
  ])('%j gets 400', async (email, { server }) => {
    await server.requestCode(email).expect(400, /"code":"invalid_email"/);
  });
});
