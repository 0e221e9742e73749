export const LANGUAGES = ['en', 'ja', 'fr', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = Language | 'system';

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function resolveLanguage(
  setting: LanguageSetting,
  deviceLanguageCodes: readonly string[],
): Language {
  return setting === 'system' ? (deviceLanguageCodes.find(isLanguage) ?? 'en') : setting;
}
