import { parseCode, parseEmail } from '@/domain/account/credentials';

test.each([' Alex@Example.com ', 'ａｌｅｘ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
  'normalizes the address %j',
  (text) => {
    expect(parseEmail(text)).toBe('alex@example.com');
  },
);

test('accepts the consecutive dots of a Japanese carrier address', () => {
  expect(parseEmail('yui..sato@example.ne.jp')).toBe('yui..sato@example.ne.jp');
});

test.each(['', 'alex', 'alex@example', 'al ex@example.com', 'a@b@example.com'])(
  'rejects the address %j',
  (text) => {
    expect(parseEmail(text)).toBeUndefined();
  },
);

test.each([
  '012345',
  '０１２３４５',
  ' 012 345\n',
  '012-345',
  'Enter this code:\n\n012345\n\nIt expires in 10 minutes.',
])('finds the code in %j', (text) => {
  expect(parseCode(text)).toBe('012345');
});

test.each(['', '01234', '0123456', '012345 or 543210'])('finds no code in %j', (text) => {
  expect(parseCode(text)).toBeUndefined();
});
