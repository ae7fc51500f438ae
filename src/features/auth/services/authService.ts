import { signInSchema, type CodeAttempt, type SignIn } from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const authService = {
  async requestCode(api: Api, identifier: string): Promise<void> {
    await api.post('/auth/request', { identifier });
  },

  async verifyCode(api: Api, attempt: CodeAttempt): Promise<SignIn> {
    const response = await api.post('/auth/verify', attempt);
    return signInSchema.parse(response.data);
  },
};
