import { TRANSLATIONS } from '@/i18n/createI18n';

/** French and German count the games needed to win; English and Japanese the most games. */
const PLACEHOLDER_ALIASES: Record<string, string> = { requiredCount: 'bestOf' };

function listEntries(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

/** A singular may spell out its count, and Japanese has none, so only `_other` is compared. */
function listPlaceholdersByKey(translation: object): Record<string, string[]> {
  return Object.fromEntries(
    listEntries(translation)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => {
        const names = [...text.matchAll(/{{(\w+)/g)].map(
          ([, name = '']) => PLACEHOLDER_ALIASES[name] ?? name,
        );
        return [key, [...new Set(names)].sort()];
      }),
  );
}

test.each(['ja', 'fr', 'de'] as const)(
  '%s has the keys and placeholders of English',
  (language) => {
    expect(listPlaceholdersByKey(TRANSLATIONS[language])).toEqual(
      listPlaceholdersByKey(TRANSLATIONS.en),
    );
  },
);

test('no translation is empty', () => {
  expect(listEntries(TRANSLATIONS).filter(([, text]) => text === '')).toEqual([]);
});
