export const settingsEn = {
  title: 'Settings',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Tapri?',
  signOutMessage:
    "Everything of yours leaves this phone, including messages that haven't been sent yet.",
};
