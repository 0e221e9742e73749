import { applyEraseKey, applyScoreKey, applyTypedText } from '@/domain/matchEntry/scoreEntry';
import { countNeededRows, validateScoreRows, type GamesInput } from '@/domain/matchEntry/scoreRows';

/** A row is written as `11-8`, or `11-` when half filled. */
function buildInput(...rows: string[]): GamesInput {
  return {
    bestOf: 5,
    scoreRows: rows.map((row) => ({ my: row.split('-')[0]!, their: row.split('-')[1]! })),
  };
}

const FIRST_FIELD = { rowIndex: 0, side: 'my' } as const;
const SECOND_FIELD = { rowIndex: 0, side: 'their' } as const;

describe('a keypad key', () => {
  test.each([
    [0, '11'],
    [9, '11'],
    [10, '12'],
  ])('%d in an empty row fills in %s and moves to the next game', (score, their) => {
    expect(applyScoreKey(buildInput(), FIRST_FIELD, score)).toEqual({
      scoreRows: [{ my: String(score), their }],
      position: { rowIndex: 1, side: 'my' },
    });
  });

  test('11 moves to the other field', () => {
    expect(applyScoreKey(buildInput(), FIRST_FIELD, 11)).toEqual({
      scoreRows: [{ my: '11', their: '' }],
      position: SECOND_FIELD,
    });
  });

  test('never overwrites the other field', () => {
    expect(applyScoreKey(buildInput('-13'), FIRST_FIELD, 9).scoreRows).toEqual([
      { my: '9', their: '13' },
    ]);
  });

  test('stays in a row that is not a finished game', () => {
    expect(applyScoreKey(buildInput('11-'), SECOND_FIELD, 10).position).toEqual(FIRST_FIELD);
  });

  test('closes the keypad once the match is decided', () => {
    expect(
      applyScoreKey(buildInput('3-11', '4-11'), { rowIndex: 2, side: 'my' }, 5).position,
    ).toBeUndefined();
  });

  test('that corrects a first field moves on to the second', () => {
    expect(applyScoreKey(buildInput('11-3', '11-4', '11-5'), FIRST_FIELD, 11).position).toEqual(
      SECOND_FIELD,
    );
  });
});

test('erasing in an empty field clears the field before it', () => {
  expect(applyEraseKey(buildInput('11-8'), { rowIndex: 1, side: 'my' })).toEqual({
    scoreRows: [{ my: '11', their: '' }],
    position: SECOND_FIELD,
  });
});

describe('typed text', () => {
  test('neither fills in nor moves', () => {
    expect(applyTypedText(buildInput(), FIRST_FIELD, '1')).toMatchObject({
      scoreRows: [{ my: '1', their: '' }],
      position: FIRST_FIELD,
    });
  });

  test('keeps the focus at a deciding 11-1, which may become 11-13', () => {
    const position = { rowIndex: 2, side: 'their' } as const;

    expect(applyTypedText(buildInput('11-3', '11-4', '11-'), position, '1').position).toMatchObject(
      position,
    );
  });
});

describe('validateScoreRows', () => {
  test('accepts full-width digits', () => {
    expect(validateScoreRows(buildInput('１１-８'))).toEqual([]);
  });

  test('reports a half-filled row', () => {
    expect(validateScoreRows(buildInput('11-'))).toEqual([{ index: 0, code: 'missingScore' }]);
  });

  test('reports an empty row before a filled one', () => {
    expect(validateScoreRows(buildInput('-', '11-8'))).toEqual([
      { index: 0, code: 'missingScore' },
    ]);
  });

  test('reports text that is not a number', () => {
    expect(validateScoreRows(buildInput('11-x'))).toEqual([{ index: 0, code: 'outOfRange' }]);
  });
});

test.each([
  [[], 1],
  [['11-8'], 2],
  [['11-10'], 1],
  [['11-3', '11-4', '11-5'], 3],
])('the rows %j need %d rows on screen', (rows, expected) => {
  expect(countNeededRows(buildInput(...rows))).toBe(expected);
});
