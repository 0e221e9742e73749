/** Release builds block cleartext HTTP, so any other address would break sync for every user. */
export function assertReleaseApiUrl(url: string | undefined): void {
  if (!url?.startsWith('https://') || /[\s?#]/.test(url) || !URL.canParse(url)) {
    throw new Error(
      'EXPO_PUBLIC_API_URL must be an https:// URL without a query or fragment in a release ' +
        `build; received ${JSON.stringify(url)}. See docs/phone.md.`,
    );
  }
}

/** The stores require an integer that grows with each upload: 1.2.3 becomes 1002003. */
export function computeVersionCode(version: string): number {
  if (!/^\d{1,3}\.\d{1,3}\.\d{1,3}$/.test(version)) {
    throw new Error(`version must be major.minor.patch, each at most 999; received "${version}"`);
  }
  return version.split('.').reduce((code, part) => code * 1000 + Number(part), 0);
}
