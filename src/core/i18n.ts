import type { Language } from '@tapri/contract';
import { enUS as datesEn } from 'date-fns/locale/en-US';
import { hi as datesHi } from 'date-fns/locale/hi';
import { setDefaultOptions } from 'date-fns/setDefaultOptions';
import { createInstance, type i18n as I18n } from 'i18next';

import { authEn, authHi } from '@features/auth';
import { callsEn, callsHi } from '@features/calls';
import { chatsEn, chatsHi } from '@features/chats';
import { clipsEn, clipsHi } from '@features/clips';
import { faithEn, faithHi } from '@features/faith';
import { friendsEn, friendsHi } from '@features/friends';
import { homeEn, homeHi } from '@features/home';
import { investingEn, investingHi } from '@features/investing';
import { invitesEn, invitesHi } from '@features/invites';
import { mediaEn, mediaHi } from '@features/media';
import { miniAppsEn, miniAppsHi } from '@features/mini-apps';
import { moderationEn, moderationHi } from '@features/moderation';
import { momentsEn, momentsHi } from '@features/moments';
import { notificationsEn, notificationsHi } from '@features/notifications';
import { placesEn, placesHi } from '@features/places';
import { postsEn, postsHi } from '@features/posts';
import { pricesEn, pricesHi } from '@features/prices';
import { profileEn, profileHi } from '@features/profile';
import { ridesEn, ridesHi } from '@features/rides';
import { settingsEn, settingsHi } from '@features/settings';
import { updatesEn, updatesHi } from '@features/updates';
import { vitalsEn, vitalsHi } from '@features/vitals';
import { weatherEn, weatherHi } from '@features/weather';
import type { Device } from '@shared/device/types';
import { commonEn, errorsEn } from '@shared/i18n/en';
import { commonHi, errorsHi } from '@shared/i18n/hi';
import { refreshLanguage } from '@shared/i18n/language';

const en = {
  common: commonEn,
  errors: errorsEn,
  auth: authEn,
  calls: callsEn,
  chats: chatsEn,
  clips: clipsEn,
  faith: faithEn,
  friends: friendsEn,
  home: homeEn,
  investing: investingEn,
  invites: invitesEn,
  media: mediaEn,
  notifications: notificationsEn,
  miniApps: miniAppsEn,
  moderation: moderationEn,
  moments: momentsEn,
  places: placesEn,
  posts: postsEn,
  prices: pricesEn,
  profile: profileEn,
  rides: ridesEn,
  settings: settingsEn,
  updates: updatesEn,
  vitals: vitalsEn,
  weather: weatherEn,
};

const hi: typeof en = {
  common: commonHi,
  errors: errorsHi,
  auth: authHi,
  calls: callsHi,
  chats: chatsHi,
  clips: clipsHi,
  faith: faithHi,
  friends: friendsHi,
  home: homeHi,
  investing: investingHi,
  invites: invitesHi,
  media: mediaHi,
  notifications: notificationsHi,
  miniApps: miniAppsHi,
  moderation: moderationHi,
  moments: momentsHi,
  places: placesHi,
  posts: postsHi,
  prices: pricesHi,
  profile: profileHi,
  rides: ridesHi,
  settings: settingsHi,
  updates: updatesHi,
  vitals: vitalsHi,
  weather: weatherHi,
};

const DATE_LOCALES = { en: datesEn, hi: datesHi };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The screens and the notifications share one, so that they always speak the same language. */
export function createI18n(device: Device): I18n {
  const i18n = createInstance();

  i18n.on('languageChanged', (language: Language) => {
    setDefaultOptions({ locale: DATE_LOCALES[language] });
  });

  void i18n.init({
    lng: device.locale.language(),
    resources: { en: { translation: en }, hi: { translation: hi } },
    initAsync: false,
    // React Native draws text as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });

  void refreshLanguage(i18n, device);
  // The phone's language can change while the app is away.
  device.lifecycle.subscribe(() => void refreshLanguage(i18n, device));

  return i18n;
}
