import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Whether this is a country's two-letter code, such as `IN`. */
export function isCountry(code: string): boolean {
  return isSupportedCountry(code);
}

export function countryOf(phoneNumber: string): string | undefined {
  return parsePhoneNumberFromString(phoneNumber)?.country;
}
