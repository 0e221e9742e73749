const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

// Hermes implements TextEncoder, but React Native's types do not declare it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Whether `text` takes more than `maxBytes` in UTF-8. Text well below the limit is not encoded. */
export function exceedsByteLength(text: string, maxBytes: number): boolean {
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > maxBytes &&
    new TextEncoder().encode(text).length > maxBytes
  );
}

/** Whether objects and arrays in `value` nest more than `maxDepth` levels deep. */
export function exceedsDepth(value: unknown, maxDepth: number): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    (maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1)))
  );
}
