import type { Player } from '@/domain/records';
import { findWeakestStyle, rankStyles, type StyleRecord } from '@/domain/statistics/styleRecords';

function buildRanking(...rows: [Player['style'], wins: number, losses: number][]): StyleRecord[] {
  return rankStyles(
    new Map(rows.map(([style, wins, losses]) => [style, { wins, losses, draws: 0 }])),
  );
}

test('styles are ranked by win rate, with the unknown style last', () => {
  const ranking = buildRanking(['unknown', 9, 0], ['defender', 1, 4], ['attacker', 5, 1]);

  expect(ranking.map(({ style }) => style)).toEqual(['attacker', 'defender', 'unknown']);
});

test('the weakest style is named at five matches', () => {
  expect(findWeakestStyle(buildRanking(['attacker', 5, 1], ['defender', 1, 4]))).toBe('defender');
});

test('no style is named while only a stronger one has five matches', () => {
  expect(findWeakestStyle(buildRanking(['attacker', 5, 1], ['defender', 0, 4]))).toBeUndefined();
});

test('a single loss to another style does not displace the weakest style', () => {
  const ranking = buildRanking(['attacker', 5, 1], ['defender', 1, 4], ['pips-hitter', 0, 1]);

  expect(findWeakestStyle(ranking)).toBe('defender');
});

test('of two styles with the same win rate, the one with more losses is the weakest', () => {
  expect(findWeakestStyle(buildRanking(['attacker', 2, 8], ['defender', 1, 4]))).toBe('attacker');
});

test('a style without a loss is never the weakest', () => {
  expect(findWeakestStyle(buildRanking(['attacker', 5, 0]))).toBeUndefined();
});

test('the unknown style is never the weakest', () => {
  expect(findWeakestStyle(buildRanking(['unknown', 0, 9]))).toBeUndefined();
});
