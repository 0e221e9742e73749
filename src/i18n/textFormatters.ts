/** Joins the parts of a caption, such as "19:00 · Northside hall", and skips the absent ones. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** For a heading that starts with a French weekday or month, which are lower case. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
