import type { invitesEn } from './en';

export const invitesHi: typeof invitesEn = {
  share: 'इनवाइट लिंक शेयर करें',
  message: 'मैं Tapri पर @{{handle}} हूँ। मुझे ऐड करो: {{link}}',
};
