import { normalizeSearchText } from './text';

/** Keeps the first of the spellings that differ only in case, accents, width or spacing. */
export function listDistinctTexts(texts: readonly (string | undefined)[]): string[] {
  const textsBySearchText = new Map<string, string>();
  for (const text of new Set(texts)) {
    const searchText = normalizeSearchText(text ?? '');
    if (text && !textsBySearchText.has(searchText)) {
      textsBySearchText.set(searchText, text);
    }
  }
  return [...textsBySearchText.values()];
}

/** The suggestions that contain `text`, or the other ones once `text` is one of them. */
export function filterSuggestions(suggestions: readonly string[], text: string): string[] {
  if (suggestions.includes(text)) {
    return suggestions.filter((suggestion) => suggestion !== text);
  }
  const searchText = normalizeSearchText(text);
  return suggestions.filter((suggestion) => normalizeSearchText(suggestion).includes(searchText));
}
