/**
 * Parses a non-negative number typed with ASCII or full-width digits and a decimal point or comma.
 * Three decimals are rejected because `1,000` could also be one thousand.
 */
export function parseDecimal(text: string): number | undefined {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.');
  return /^(\d+\.?|\d*\.\d{1,2})$/.test(normalizedText) ? Number(normalizedText) : undefined;
}

export function parseInteger(text: string): number | undefined {
  const value = parseDecimal(text);
  return Number.isSafeInteger(value) ? value : undefined;
}
