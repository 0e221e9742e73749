import { filterSuggestions, listDistinctTexts } from '@/domain/suggestions';

test('only the first spelling of a text is listed', () => {
  expect(listDistinctTexts(['City arena', undefined, 'Home', 'city  Arena'])).toEqual([
    'City arena',
    'Home',
  ]);
});

test.each([
  ['', ['City arena', 'Home']],
  ['ARE', ['City arena']],
  ['City arena', ['Home']],
  ['School', []],
])('the text "%s" gives the suggestions %j', (text, expectedSuggestions) => {
  expect(filterSuggestions(['City arena', 'Home'], text)).toEqual(expectedSuggestions);
});
