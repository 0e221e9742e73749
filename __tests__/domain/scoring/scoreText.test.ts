import { parseScoreText } from '@/domain/scoring/scoreText';

import { buildGames } from '../../support/records';

test.each([
  '11-8, 9-11',
  '11:8 9:11',
  '11 : 8, 9 : 11',
  '11 – 8; 9 – 11',
  '11/8 9/11',
  '11/8, 9/11',
  '11 / 8, 9 / 11',
  '11/8、9/11',
  '11 8, 9 11',
  '11\t8\r\n9\t11',
  '1:1 (11:8, 9:11)',
  '1-1 (8, -9)',
  '11-8 / 9-11',
  '11-8/9-11',
  '１１ー８、９ー１１',
  '11対8 9対11',
  '(11-8, 9-11)',
  '\ufeff11-8\r\n9-11\r\n',
  '\u202a11-8,\u00a09\u201111\u202c.',
  '8, -9',
  '08 -09',
  '+8 −9',
  '8/-9',
])('reads %j as 11-8, 9-11', (text) => {
  expect(parseScoreText(text)).toEqual({ games: buildGames('11-8 9-11') });
});

test.each([
  ['10', '12-10'],
  ['-0', '0-11'],
  ['11 -9', '13-11 9-11'],
  ['8 7', '11-8 11-7'],
  ['8/7/5', '11-8 11-7 11-5'],
])('reads the shorthand %j as %s', (text, expected) => {
  expect(parseScoreText(text)).toEqual({ games: buildGames(expected) });
});

test.each([
  ['11-8, -9', '-9'],
  ['8, 9-11', '9-11'],
  ['11-8, won', 'won'],
  ['11 8, -9', '-9'],
  ['0:2 (11:8, 11:9)', '0:2'],
  ['118', '118'],
  ['11-8-9', '11-8-9'],
])('rejects %j and names the token %j', (text, invalidToken) => {
  expect(parseScoreText(text)).toEqual({ invalidToken });
});
