/** A release build sends tokens and children's records, so it accepts only HTTPS. */
export function parseReleaseApiUrl(apiUrl: string | undefined): string {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is "${apiUrl ?? ''}"`);
  }
  return apiUrl;
}
