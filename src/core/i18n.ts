import { createInstance, type i18n as I18n } from 'i18next';

import { authEn } from '@features/auth';
import { callsEn } from '@features/calls';
import { chatsEn, sharingEn } from '@features/chats';
import { clipsEn } from '@features/clips';
import { faithEn } from '@features/faith';
import { friendsEn } from '@features/friends';
import { homeEn } from '@features/home';
import { investingEn } from '@features/investing';
import { invitesEn } from '@features/invites';
import { mediaEn } from '@features/media';
import { miniAppsEn } from '@features/mini-apps';
import { moderationEn } from '@features/moderation';
import { momentsEn } from '@features/moments';
import { notificationsEn } from '@features/notifications';
import { placesEn } from '@features/places';
import { postsEn } from '@features/posts';
import { pricesEn } from '@features/prices';
import { profileEn } from '@features/profile';
import { ridesEn } from '@features/rides';
import { settingsEn } from '@features/settings';
import { updatesEn } from '@features/updates';
import { vitalsEn } from '@features/vitals';
import { weatherEn } from '@features/weather';
import { commonEn, errorsEn } from '@shared/i18n/en';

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
  sharing: sharingEn,
  updates: updatesEn,
  vitals: vitalsEn,
  weather: weatherEn,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): I18n {
  const i18n = createInstance();

  void i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native draws text as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });

  return i18n;
}
