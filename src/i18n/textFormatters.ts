/** Joins the parts of a caption, such as "19:00 · Northside hall", and skips the absent ones. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  // The no-break space keeps the dot from starting a line.
  return parts.filter(Boolean).join('\u00a0· ');
}

/** For a heading that starts with a French weekday or month, which are lower case. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
