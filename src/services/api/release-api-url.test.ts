import { parseReleaseApiUrl } from './release-api-url';

test('an HTTPS URL is accepted', () => {
  expect(parseReleaseApiUrl('https://kula.example')).toBe('https://kula.example');
});

test.each(['http://kula.example', '', undefined])('%j is refused', (apiUrl) => {
  expect(() => parseReleaseApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});
