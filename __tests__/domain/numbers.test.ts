import { parseDecimal, parseInteger } from '@/domain/numbers';

test.each(['1.5', '1,5', ' 1,50 ', '１．５', '１，５'])('parses %j as 1.5', (text) => {
  expect(parseDecimal(text)).toBe(1.5);
});

test.each(['', '-1', '1e3', '0x10', '1,000', '1.2.3'])('rejects %j', (text) => {
  expect(parseDecimal(text)).toBeUndefined();
});

test('parseInteger rejects a fraction', () => {
  expect(parseInteger('1,5')).toBeUndefined();
});
