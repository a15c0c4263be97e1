import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/**
 * Returns `text` in E.164 format, or null when it cannot be a phone number.
 * Only the length is checked: operators open new prefixes before the library's metadata lists them.
 */
export function normalizePhoneNumber(text: string, country: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, {
    defaultCountry: isSupportedCountry(country) ? country : undefined,
    extract: false,
  });
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Returns an E.164 number as it is dialled in `country`: in national format if it is domestic. */
export function formatPhoneNumber(e164Phone: string, country: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164Phone);
  if (!phoneNumber) return e164Phone;
  return phoneNumber.country === country
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
