import { DELETED_NAME, ERRORS } from '@tapri/contract';
import { mapValues } from 'es-toolkit';

export const commonEn = {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  connecting: 'Connecting…',
  delete: 'Delete',
  deletedUser: DELETED_NAME,
  discard: {
    title: 'Leave without saving?',
    message: "What you've changed here isn't saved yet.",
    confirm: 'Discard',
  },
  done: 'Done',
  retry: 'Retry',
  showMore: 'Show more',
  loading: 'Loading',
  online: 'online',
  openSettings: 'Open settings',
  today: 'Today',
  yesterday: 'Yesterday',
  failed: "That didn't load",
  wait: {
    rate_limited: "That's a lot at once. Try again in {{minutes}} min.",
    identifier_locked: 'Too many wrong codes. Try again in {{minutes}} min.',
  },
  gone: 'This is no longer here',
  goneHint: 'It may have been deleted.',
  offlineHint: 'Check your connection and try again.',
};

export const errorsEn = {
  ...mapValues(ERRORS, (error): string => error.message),
  offline: "You're offline",
};
