export const invitesEn = {
  share: 'Share my invite link',
  message: "I'm @{{handle}} on Tapri. Add me: {{link}}",
};
