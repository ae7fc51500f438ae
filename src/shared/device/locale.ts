import type { Language } from '@tapri/contract';

export interface Locale {
  /** The first of the phone's languages that Tapri has, or else English. */
  language(): Language;
  uses24HourClock(): boolean;
}
