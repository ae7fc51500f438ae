import type { Language } from '@tapri/contract';
import { enUS as datesEn } from 'date-fns/locale/en-US';
import { hi as datesHi } from 'date-fns/locale/hi';
import { setDefaultOptions } from 'date-fns/setDefaultOptions';
import { mapValues } from 'es-toolkit';
import { createInstance, type i18n as I18n } from 'i18next';

import { activityEn, activityHi } from '@features/activity';
import { authEn, authHi } from '@features/auth';
import { billsEn, billsHi } from '@features/bills';
import { callsEn, callsHi } from '@features/calls';
import { chatListEn, chatListHi } from '@features/chat-list';
import { clipsEn, clipsHi } from '@features/clips';
import { conversationEn, conversationHi } from '@features/conversation';
import { faithEn, faithHi } from '@features/faith';
import { friendsEn, friendsHi } from '@features/friends';
import { groupsEn, groupsHi } from '@features/groups';
import { homeEn, homeHi } from '@features/home';
import { investingEn, investingHi } from '@features/investing';
import { invitesEn, invitesHi } from '@features/invites';
import { mediaEn, mediaHi } from '@features/media';
import { messagesEn, messagesHi } from '@features/messages';
import { miniAppsEn, miniAppsHi } from '@features/mini-apps';
import { moderationEn, moderationHi } from '@features/moderation';
import { momentsEn, momentsHi } from '@features/moments';
import { notificationsEn, notificationsHi } from '@features/notifications';
import { pinsEn, pinsHi } from '@features/pins';
import { placesEn, placesHi } from '@features/places';
import { postsEn, postsHi } from '@features/posts';
import { pricesEn, pricesHi } from '@features/prices';
import { profileEn, profileHi } from '@features/profile';
import { reactionsEn, reactionsHi } from '@features/reactions';
import { ridesEn, ridesHi } from '@features/rides';
import { settingsEn, settingsHi } from '@features/settings';
import { sharingEn, sharingHi } from '@features/sharing';
import { updatesEn, updatesHi } from '@features/updates';
import { vitalsEn, vitalsHi } from '@features/vitals';
import { weatherEn, weatherHi } from '@features/weather';
import type { Device } from '@shared/device/types';
import { commonEn, errorsEn } from '@shared/i18n/en';
import { commonHi, errorsHi } from '@shared/i18n/hi';

import { CARD_KINDS } from './cards';

type CardWords = { [Kind in keyof typeof CARD_KINDS]: (typeof CARD_KINDS)[Kind]['words']['en'] };

function cardWordsIn(language: Language): CardWords {
  return mapValues(CARD_KINDS, kind => kind.words[language]) as CardWords;
}

const en = {
  common: commonEn,
  errors: errorsEn,
  activity: activityEn,
  auth: authEn,
  bills: billsEn,
  calls: callsEn,
  cards: cardWordsIn('en'),
  chatList: chatListEn,
  clips: clipsEn,
  conversation: conversationEn,
  faith: faithEn,
  friends: friendsEn,
  groups: groupsEn,
  home: homeEn,
  investing: investingEn,
  invites: invitesEn,
  media: mediaEn,
  messages: messagesEn,
  notifications: notificationsEn,
  miniApps: miniAppsEn,
  moderation: moderationEn,
  moments: momentsEn,
  pins: pinsEn,
  places: placesEn,
  posts: postsEn,
  prices: pricesEn,
  profile: profileEn,
  reactions: reactionsEn,
  rides: ridesEn,
  settings: settingsEn,
  sharing: sharingEn,
  updates: updatesEn,
  vitals: vitalsEn,
  weather: weatherEn,
};

const hi: typeof en = {
  common: commonHi,
  errors: errorsHi,
  activity: activityHi,
  auth: authHi,
  bills: billsHi,
  calls: callsHi,
  cards: cardWordsIn('hi'),
  chatList: chatListHi,
  clips: clipsHi,
  conversation: conversationHi,
  faith: faithHi,
  friends: friendsHi,
  groups: groupsHi,
  home: homeHi,
  investing: investingHi,
  invites: invitesHi,
  media: mediaHi,
  messages: messagesHi,
  notifications: notificationsHi,
  miniApps: miniAppsHi,
  moderation: moderationHi,
  moments: momentsHi,
  pins: pinsHi,
  places: placesHi,
  posts: postsHi,
  prices: pricesHi,
  profile: profileHi,
  reactions: reactionsHi,
  rides: ridesHi,
  settings: settingsHi,
  sharing: sharingHi,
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

  return i18n;
}
