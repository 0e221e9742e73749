import { gzipSync } from 'node:zlib';
import { describe, expect } from 'vitest';
import type { Device } from './support/apiClient.js';
import { it } from './support/fixtures.js';
import { createChange, createChanges, editChange } from './support/records.js';

const INVALID_REQUEST = /"code":"invalid_request"/;

function pushBody(device: Device, body: string) {
  return device.http.post('/sync/push').type('json').send(body);
}

function createNestedArrayJson(depth: number): string {
  return '['.repeat(depth) + ']'.repeat(depth);
}

function createChangeWithDepth(depth: number) {
  return createChange('Goal', { nested: JSON.parse(createNestedArrayJson(depth - 1)) as unknown });
}

function createChangeWithSize(byteCount: number) {
  const change = createChange('Goal', { padding: '' });
  return editChange(change, {
    padding: 'x'.repeat(byteCount - JSON.stringify(change.record).length),
  });
}

describe('record validation', () => {
  it.for<[string, unknown, string]>([
    ['null', null, 'record: must be an object'],
    ['a change without a record', { type: 'Match' }, 'record: must be an object'],
    ['an unknown type', { ...createChange('Match'), type: 'constructor' }, 'type:'],
    ['an id that is not a UUID', createChange('Match', { id: '1' }), 'record.id:'],
    ['a missing field', createChange('Match', { kind: undefined }), 'record.kind:'],
    ['a nonexistent date', createChange('Match', { date: '2026-02-30' }), 'record.date:'],
    [
      'a string as a score',
      createChange('Match', { gameTotals: { my: '3', their: 1 } }),
      'record.gameTotals.my:',
    ],
    [
      'an updatedAt without a time zone',
      createChange('Goal', { updatedAt: '2026-03-14T10:00:00' }),
      'record.updatedAt:',
    ],
    [
      'an updatedAt in 1969',
      createChange('Goal', { updatedAt: '1969-12-31T23:59:59.999Z' }),
      'before 1970',
    ],
    [
      'a name of 101 characters',
      createChange('Player', { name: 'x'.repeat(101) }),
      'at most 100 characters',
    ],
    [
      'a name of 51 surrogate pairs',
      createChange('Player', { name: '🏓'.repeat(51) }),
      'at most 100 characters',
    ],
    [
      'notes of 5,001 characters',
      createChange('Player', { notes: 'x'.repeat(5001) }),
      'at most 5000 characters',
    ],
    ['a duration over 24 hours', createChange('Practice', { durationMin: 1441 }), '1440'],
    ['11 levels of nesting', createChangeWithDepth(11), 'at most 10 levels'],
    ['a record of 65,537 bytes', createChangeWithSize(65_537), 'at most 65536 bytes'],
    [
      '22,000 three-byte characters',
      createChange('Goal', { padding: '球'.repeat(22_000) }),
      'at most 65536 bytes',
    ],
  ])('rejects %s and stores the rest', async ([, invalidChange, reason], { device }) => {
    const [before, after] = [createChange('Match'), createChange('Match')];

    const response = await device.pushChanges([before, invalidChange, after]);

    expect(response).toMatchObject({
      accepted: [before.record.id, after.record.id],
      rejected: [{ index: 1 }],
    });
    expect(response.rejected[0]?.reason).toContain(reason);
    expect(await device.pullChanges()).toEqual([before, after]);
  });

  it.for<[string, unknown]>([
    [
      'text at its limits',
      createChange('Player', { name: '球'.repeat(100), notes: '球'.repeat(5000) }),
    ],
    [
      'an own profile without a name',
      createChange('Player', { id: '00000000-0000-0000-0000-000000000001', name: '', isMe: true }),
    ],
    ['10 levels of nesting', createChangeWithDepth(10)],
    ['a record of 65,536 bytes', createChangeWithSize(65_536)],
  ])('accepts %s', async ([, change], { device }) => {
    await device.pushChanges([change]);

    expect(await device.pullChanges()).toEqual([change]);
  });

  it('rejects a record with 500,000 levels of nesting', async ({ device }) => {
    const body = `{"changes":[{"type":"Goal","record":{"id":${createNestedArrayJson(500_000)}}}]}`;

    await pushBody(device, body).expect(200, /at most 10 levels/);
  });

  it('stops listing issues after the first 10,000 of a batch', async ({ device }) => {
    const change = createChange('Match', { games: Array.from({ length: 4000 }, () => ({})) });

    const { rejected } = await device.pushChanges([change, change]);

    expect(rejected[0]?.reason).toContain('record.games.0.index:');
    expect(rejected[1]?.reason).toBe('record: must match the schema of its type');
  });
});

describe('request validation', () => {
  it.for([
    ['truncated JSON', '{"changes":['],
    ['an empty body', ''],
    ['null', 'null'],
    ['changes that is not an array', '{"changes":{}}'],
    ['a deeply nested array', createNestedArrayJson(500_000)],
  ] as const)('answers %s with 400', async ([, body], { device }) => {
    await pushBody(device, body).expect(400, INVALID_REQUEST);
  });

  it.for([
    ['Content-Type', 'text/plain'],
    ['Content-Type', 'application/json; charset=latin1'],
    ['Content-Encoding', 'gzip'],
    ['Content-Encoding', 'unknown'],
  ] as const)('answers the wrong header %s: %s with 400', async ([name, value], { device }) => {
    await pushBody(device, '{"changes":[]}').set(name, value).expect(400, INVALID_REQUEST);
  });

  it('stores none of 501 changes', async ({ device }) => {
    await pushBody(device, JSON.stringify({ changes: createChanges('Goal', 501) })).expect(
      400,
      /500/,
    );

    expect(await device.pullChanges()).toEqual([]);
  });

  it('answers a push over 2 MB with 413', async ({ device }) => {
    await pushBody(device, '{"changes":[]}'.padEnd(2_097_153)).expect(413, {
      code: 'payload_too_large',
      message: 'The body must be at most 2097152 bytes.',
    });
  });

  it('applies the size limit after decompression', async ({ server, device }) => {
    const response = await fetch(`${server.baseUrl}/sync/push`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${device.accessToken}`,
        'Content-Type': 'application/json',
        'Content-Encoding': 'gzip',
      },
      body: gzipSync('{"changes":[]}'.padEnd(3_000_000)),
    });

    expect(response.status).toBe(413);
  });

  it('answers a sign-in request over 4 KB with 413', async ({ server }) => {
    await server.requestCode('x'.repeat(4096)).expect(413);
  });

  it.for(['request-code', 'verify', 'refresh', 'sign-out'])(
    'answers wrong types at /auth/%s with 400',
    async (route, { server }) => {
      await server.http
        .post(`/auth/${route}`)
        .send({ email: [], code: 1, refreshToken: {} })
        .expect(400);
    },
  );

  it.for([
    'since=yesterday',
    'since=',
    'since=%00%ff',
    'since=0000-01-01T00:00:00Z',
    'since=2026-01-01T00:00:00Z&since=2026-01-02T00:00:00Z',
  ])('answers the query %s with 400', async (query, { device }) => {
    await device.http.get(`/sync/pull?${query}`).expect(400, /"message":"since: /);
  });

  it.for(['/unknown', '/auth/%ff'])('answers the path %s with 404', async (path, { server }) => {
    await server.http.get(path).expect(404, /"code":"not_found"/);
  });
});
