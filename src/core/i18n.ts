import { createInstance, type i18n as I18n } from 'i18next';

import { authEn } from '@features/auth';
import { callsEn } from '@features/calls';
import { chatsEn } from '@features/chats';
import { friendsEn } from '@features/friends';
import { homeEn } from '@features/home';
import { investingEn } from '@features/investing';
import { mediaEn } from '@features/media';
import { notificationsEn } from '@features/notifications';
import { profileEn } from '@features/profile';
import { settingsEn } from '@features/settings';
import { commonEn, errorsEn } from '@shared/i18n/en';

const en = {
  common: commonEn,
  errors: errorsEn,
  auth: authEn,
  calls: callsEn,
  chats: chatsEn,
  friends: friendsEn,
  home: homeEn,
  investing: investingEn,
  media: mediaEn,
  notifications: notificationsEn,
  profile: profileEn,
  settings: settingsEn,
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
