import { FACT_HEADINGS, FACTS } from '@tapri/contract';

export const settingsEn = {
  title: 'Settings',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Tapri?',
  signOutMessage: 'Everything of yours leaves this phone.',
  signOutLoses:
    "Everything of yours leaves this phone. You will lose what hasn't been sent: {{waiting}}.",
  unsent: {
    message_one: '1 message',
    message_other: '{{count}} messages',
    post_one: '1 post',
    post_other: '{{count}} posts',
    comment_one: '1 comment',
    comment_other: '{{count}} comments',
    checkIn_one: '1 check-in',
    checkIn_other: '{{count}} check-ins',
    change_one: '1 other change',
    change_other: '{{count}} other changes',
    draft_one: '1 draft',
    draft_other: '{{count}} drafts',
  },

  language: {
    title: 'Language',
    phone: 'Same as my phone',
    hint: 'A language model wrote the Hindi translation.',
  },

  privacy: {
    title: 'Privacy',
    lastSeen: 'Show my last seen',
    lastSeenHint: "Friends see when you were last here. They always see when you're online.",
    findable: 'Find me by my number',
    findableHint: 'People who have your number can find you from their contacts.',
    blocked: 'Blocked members',
  },

  devices: {
    title: 'Signed-in devices',
    current: 'This device',
    unnamed: 'Unknown device',
    since: 'Since {{date}}, {{time}}',
    signOut: 'Sign out {{name}}',
    askTitle: 'Sign out {{name}}?',
    askMessage: "It loses your account now, and erases what it has saved when it's next online.",
    hint: "Lost a phone, or see one you don't know? Sign it out here.",
  },

  export: {
    title: 'Download my data',
    intro_zero: 'Get a copy of your data as one zip.',
    intro_one: 'Get a copy of your data as one zip, with your 1 file ({{size}}).',
    intro_other: 'Get a copy of your data as one zip, with your {{count}} files ({{size}}).',
    hint: 'Stay on this screen until you have saved the zip. Anyone who has it can read it.',
    start: 'Download',
    downloading: 'Downloading',
    received: '{{size}} downloaded',
    share: 'Save or share',
  },

  deletion: {
    title: 'Delete account',
    unsettled: '{{standing}}. Settle up first, because deleting your account clears no debt.',
    downloadFirst: 'Download my data first',
    start: 'Delete my account',
    askTitle: 'Delete @{{handle}}?',
    askMessage: "This can't be undone. If you sign up again, you start with nothing.",
    confirm: 'Delete for good',
    done: 'Your account has been deleted',
  },

  help: {
    title: 'Help',
    pages: {
      help: 'Questions and contact',
      safety: 'Safety and helplines',
      terms: 'Terms',
      privacy: 'Privacy policy',
    },
    shareLog: "Share this phone's log",
    logHint: 'The log lists when something failed. It holds none of your messages or health data.',
    emptyLog: 'Nothing has failed.',
  },

  suspended: {
    title: 'Your account is suspended',
    hint: "You can't chat, call or post, and your posts are hidden.",
  },

  about: {
    title: 'About',
    appName: 'Tapri',
    version: 'Version {{version}}',
    credits: 'Credits',
    sources: {
      weather: 'Weather · CC BY 4.0',
      towns: 'Towns, some renamed · CC BY 4.0',
      airports: 'Airports',
      festivals: 'Festival dates',
      typeface: 'Typeface · SIL Open Font License',
      stickers: 'Stickers · © Microsoft, MIT License',
      icons: 'Icons · Apache License 2.0',
    },
    modelWritten:
      'A language model wrote the verses in Faith and the places within cities. No scholar has checked the verses, and the positions are approximate.',
  },

  stored: {
    title: 'What Tapri stores',
    intro: 'Tapri has no ads and no analytics. You can download or delete your data in Settings.',
  },

  facts: FACTS.en,
  factHeadings: FACT_HEADINGS.en,
};
