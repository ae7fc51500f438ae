export const miniAppsEn = {
  title: 'Mini-apps',
  empty: 'No mini-apps right now',
  emptyHint: 'Look in again later.',
  privacy:
    "A mini-app can't see your account or chats. Tapri's own remember what you enter, on this phone until you sign out. Others start afresh.",
  previousPage: 'Previous page',
  reload: 'Reload',
  failed: "This mini-app didn't load",
  leave: 'Leave {{title}}?',
  leaveForSite: 'This link opens {{host}} in your browser.',
  leaveForApp: 'This link opens another app on your phone.',
  openLink: 'Open link',
};
