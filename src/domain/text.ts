const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
};

/** Folds case, accents, character width and katakana, and removes whitespace. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s]/g, '')
    .replace(/[ßæœøłđı’]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .normalize('NFC');
}

export function splitSearchTerms(query: string): string[] {
  return query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
}

/**
 * Returns a function that gives a record's normalized search text. Records are immutable, so
 * each is normalized once instead of on every keystroke.
 */
export function createSearchTextCache<Item extends object>(
  listFields: (record: Item) => readonly (string | undefined)[],
): (record: Item) => string {
  const cache = new WeakMap<Item, string>();
  return (record) => {
    let searchText = cache.get(record);
    if (searchText === undefined) {
      searchText = normalizeSearchText(listFields(record).filter(Boolean).join('\0'));
      cache.set(record, searchText);
    }
    return searchText;
  };
}

/** Keeps the records that contain every term of `query`. An exact name is first, then prefixes. */
export function searchByName<Item extends { name: string }>(
  records: readonly Item[],
  query: string,
  getSearchText: (record: Item) => string,
): readonly Item[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) {
    return records;
  }
  const normalizedQuery = terms.join('');
  const exactMatches: Item[] = [];
  const prefixMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const record of records) {
    const searchText = getSearchText(record);
    if (searchText.startsWith(normalizedQuery)) {
      (hasSameName(record.name, query) ? exactMatches : prefixMatches).push(record);
    } else if (terms.every((term) => searchText.includes(term))) {
      otherMatches.push(record);
    }
  }
  return [...exactMatches, ...prefixMatches, ...otherMatches];
}

export function hasSameName(first: string, second: string): boolean {
  return normalizeSearchText(first) === normalizeSearchText(second);
}

export function collapseSpaces(text: string): string {
  return text.trim().replace(/ +/g, ' ');
}

/** Trims `text`. Blank text becomes `undefined`, which omits the field from the stored record. */
export function toOptionalText(text: string): string | undefined {
  return text.trim() || undefined;
}
