export { InviteButton } from './components/InviteButton';
export { InvitesProvider } from './components/InvitesProvider';
export { useOpenInvites } from './hooks/useOpenInvites';
export { invitesEn } from './locales/en';
export { invitesHi } from './locales/hi';
