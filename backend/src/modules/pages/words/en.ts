import type { ErrorCode } from '@tapri/contract';

import { passage } from './passage';
import { policiesEn } from './policiesEn';

// An error that is not worded here has the contract's own English.
const errors: Partial<Record<ErrorCode, string>> = {
  invalid_phone: 'Enter a valid mobile number or email address.',
  sms_country: "We can't text numbers in that country. Write to us from the Help page.",
  sms_unavailable: "We can't send any more texts today. Try again tomorrow.",
  sms_limit: "That's too many texts for one day. Try again tomorrow.",
};

export const wordsEn = {
  titles: {
    terms: 'Terms',
    privacy: 'Privacy',
    safety: 'Safety',
    help: 'Help',
    deletion: 'Delete account',
  },
  version: 'Version',
  policies: policiesEn,
  errors,

  home: {
    title: 'Where your people hang out',
    pitch: 'Chats, calls, moments and the small tools of your day, in English and Hindi.',
    features: [
      passage(
        'Chats and calls',
        'Message one friend or the whole hostel, and call up to eight people. What you write offline goes when the network is back.',
      ),
      passage(
        'Just for friends',
        'Moments, Updates and Clips reach the friends you have accepted, and nobody else.',
      ),
      passage(
        'Your day, sorted',
        'Split a bill, compare ride fares and prices, check the weather, and keep a private health diary.',
      ),
      passage(
        'No ads',
        'There are no ads or trackers. Download your data, or delete it, whenever you like.',
      ),
    ],
  },

  stores: { play: 'Get it on Google Play', apple: 'Get it on the App Store' },

  invite: {
    friend: 'A friend wants to chat on Tapri',
    group: "You're invited to a group on Tapri",
    open: 'Open in Tapri',
    install: 'New here? Install Tapri, then open this link again.',
    damaged: 'This link is incomplete',
    askAgain: 'Ask your friend to send it again.',
  },

  helplines: {
    heading: 'If you need help now',
    emergency: 'Police, fire or ambulance',
    mentalHealth: 'Tele-MANAS, for free mental health support at any hour',
    child: 'Child Helpline',
  },

  contact: {
    heading: 'Contact',
    operator: 'Tapri is run by',
    support: 'Support',
    officer: 'Grievance officer and child-safety contact',
    unpublished: 'Not published yet.',
  },

  deletion: {
    intro:
      "You can delete your Tapri account here, without the app. We'll send a code to check that it's yours.",
    identifier: 'Mobile number or email',
    sendCode: 'Send code',
    codeFor: (identifier: string): string => `Enter the 6-digit code sent to ${identifier}`,
    warning: "This can't be undone.",
    confirm: 'Delete my account',
    startOver: 'Get a new code',
    done: passage('Your account has been deleted', 'Every device has been signed out.'),
    nobody: passage('There is nothing to delete', 'No Tapri account uses that number or email.'),
  },
};
