/** Recorded with each sign-up. Change it whenever the terms or the privacy policy change. */
export const TERMS_VERSION = '2027-01-10';
