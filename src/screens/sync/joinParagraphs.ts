/** Joins the paragraphs of a dialog's message, and skips the absent ones. */
export function joinParagraphs(...paragraphs: (string | false | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}
