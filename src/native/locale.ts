import { LANGUAGES } from '@tapri/contract';
import { findBestLanguageTag, uses24HourClock } from 'react-native-localize';

import type { Locale } from '@shared/device/locale';

export const locale: Locale = {
  language: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  uses24HourClock,
};
