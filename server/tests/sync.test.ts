import { describe, expect } from 'vitest';
import { recordTypeSchema } from '../src/schemas/records.js';
import { it } from './support/fixtures.js';
import { createChange, editChange } from './support/records.js';

const original = createChange('Player', { updatedAt: '2026-03-14T10:00:00.000Z' });
const newer = editChange(original, { name: 'Newer', updatedAt: '2026-03-14T10:00:00.001Z' });
const tombstone = {
  type: 'Player',
  record: { id: original.record.id, updatedAt: '2026-03-15T10:00:00.000Z', deleted: true },
};

describe('round trip', () => {
  it.for(recordTypeSchema.options)(
    'accepts a %s with only its required fields',
    async (type, { device }) => {
      const change = createChange(type);

      expect(await device.pushChanges([change])).toEqual({
        accepted: [change.record.id],
        rejected: [],
      });
      expect(await device.pullChanges()).toEqual([change]);
    },
  );

  it('keeps unknown fields at every level', async ({ device }) => {
    const change = createChange('Match', {
      ['__proto__']: { isOwnProperty: true },
      venue: { tables: [1, 2.5, null] },
      games: [{ index: 0, my: 11, their: 8, servedFirst: true }],
    });

    await device.pushChanges([change]);

    expect(JSON.stringify(await device.pullChanges())).toBe(JSON.stringify([change]));
  });

  it.for([
    ['Japanese', 'フォアドライブ、ﾂｯﾂｷ　１１ー８'],
    ['emoji', '🏓👨‍👩‍👧'],
    ['NUL', 'before\u0000after'],
    ['a lone surrogate', 'truncated \ud83c'],
    ['SQL and JSON syntax', `'); drop table players; -- $1 "},{" \\u0000 \\ \n`],
  ])('keeps %s in text', async ([, notes], { device }) => {
    const change = createChange('Practice', { notes, [String(notes)]: true });

    await device.pushChanges([change]);

    expect(await device.pullChanges()).toEqual([change]);
  });

  it('leaves table tennis rules to the app', async ({ device }) => {
    const change = createChange('Match', { games: [{ index: 0, my: 11, their: 10 }] });

    expect(await device.pushChanges([change])).toMatchObject({ accepted: [change.record.id] });
  });

  it('keeps records of two types that have the same id', async ({ device }) => {
    await device.pushChanges([original, createChange('Goal', { id: original.record.id })]);

    expect(await device.pullChanges()).toHaveLength(2);
  });

  it('accepts an empty batch', async ({ device }) => {
    expect(await device.pushChanges([])).toEqual({ accepted: [], rejected: [] });
  });
});

describe('last write wins', () => {
  it('replaces a record with one that is a millisecond newer', async ({ device }) => {
    await device.pushChanges([original]);
    await device.pushChanges([newer]);

    expect(await device.pullChanges()).toEqual([newer]);
  });

  it.for(['2026-03-14T10:00:00.000Z', '2026-03-14T19:00:00+09:00'])(
    'keeps the stored record against the equal time %s',
    async (updatedAt, { device }) => {
      await device.pushChanges([original]);
      await device.pushChanges([editChange(original, { name: 'Tied', updatedAt })]);

      expect(await device.pullChanges()).toEqual([original]);
    },
  );

  it('accepts a losing write and sends the winner again', async ({ device }) => {
    await device.pushChanges([newer]);
    const { nextSince } = await device.pullPage();

    const { accepted } = await device.pushChanges([original]);

    expect(accepted).toEqual([original.record.id]);
    expect(await device.pullChanges(nextSince)).toEqual([newer]);
  });

  it('keeps the newest of eight concurrent edits', async ({ device }) => {
    const edits = [8, 7, 6, 5, 4, 3, 2, 1].map((day) =>
      editChange(original, { updatedAt: `2026-04-0${day}T10:00:00.000Z` }),
    );

    await Promise.all(edits.map((edit) => device.pushChanges([edit])));

    expect(await device.pullChanges()).toEqual([edits[0]]);
  });

  it('collapses duplicates in a batch to the newest', async ({ device }) => {
    const upperCaseDuplicate = editChange(original, { id: original.record.id.toUpperCase() });

    await device.pushChanges([original, newer, upperCaseDuplicate]);

    expect(await device.pullChanges()).toEqual([newer]);
  });

  it.for(['1970-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999-23:59'])(
    'accepts the updatedAt %s',
    async (updatedAt, { device }) => {
      const change = createChange('Goal', { updatedAt });

      await device.pushChanges([change]);

      expect(await device.pullChanges()).toEqual([change]);
    },
  );
});

describe('tombstone', () => {
  it('keeps only id, updatedAt and deleted', async ({ device }) => {
    await device.pushChanges([original]);
    await device.pushChanges([editChange(original, tombstone.record)]);

    expect(await device.pullChanges()).toEqual([tombstone]);
  });

  it('wins against older edits that arrive later', async ({ device }) => {
    await device.pushChanges([tombstone]);
    await device.pushChanges([original]);
    await device.pushChanges([newer]);

    expect(await device.pullChanges()).toEqual([tombstone]);
  });

  it('loses against a newer restore', async ({ device }) => {
    const restored = editChange(original, { updatedAt: '2026-03-16T10:00:00.000Z' });

    await device.pushChanges([tombstone]);
    await device.pushChanges([restored]);

    expect(await device.pullChanges()).toEqual([restored]);
  });
});
