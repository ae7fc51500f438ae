import { profileSchema, type Profile, type SignIn } from '@tapri/contract';
import * as z from 'zod';

import type { HistoryKey } from '../storage/keys';
import { FORMAT, migrate } from '../storage/migrations';
import { createStorage } from '../storage/storage';
import type { Process } from './connection';

/** Stands in for any field that the saved profile lacks, until the server's has been fetched. */
const BLANK_PROFILE: Omit<Profile, 'id'> = {
  handle: '',
  display_name: '',
  avatar_url: null,
  last_seen: null,
  bio: '',
  birth_date: '1970-01-01',
  role: 'member',
  show_last_seen: false,
  findable_by_number: false,
  cycle_tracking: false,
  health_cleared_at: null,
  created_at: '1970-01-01T00:00:00.000Z',
};

const accountSchema = z.object({
  profile: z
    .looseObject({})
    .transform((saved): unknown => ({ ...BLANK_PROFILE, ...saved }))
    .pipe(profileSchema)
    .nullable(),
});

/** The account as the keychain and the disk have it. */
export interface SavedAccount {
  /** Brings the disk up to date first. The profile is undefined if it cannot be read. */
  read(): Promise<{ token: string; profile?: Profile | null } | null>;
  write(signIn: SignIn): Promise<void>;
  erase(): Promise<void>;
}

export function createSavedAccount({ device, log }: Process): SavedAccount {
  const storage = createStorage(device.storage, log);

  // The account goes last, so that a phone that is killed halfway still knows whose data it holds.
  async function eraseData(): Promise<void> {
    await device.files.eraseAll().catch(log.failureOf('erasing files'));
    await device.historyStorage.clear();
    await device.storage.clear();
  }

  async function erase(): Promise<void> {
    await eraseData().catch(log.failureOf('erasing the account'));
    await device.secureStore.clear().catch(log.failureOf('clearing the keychain'));
  }

  async function holdsAnothersData(memberId: string | undefined): Promise<boolean> {
    const [hasAccount] = await storage.keys('account');
    const owner = (await storage.read('account', accountSchema))?.profile;

    return owner ? owner.id !== memberId : Boolean(hasAccount) && owner === undefined;
  }

  return {
    erase,

    async read() {
      const [token, keys] = await Promise.all([device.secureStore.readToken(), storage.keys('')]);
      // On iOS the keychain outlives the app, so a token alone is left from an earlier install.
      if (keys.every(key => key === 'log' || key === 'invite')) {
        if (token) await erase();
        return null;
      }

      await migrate(storage, createStorage<HistoryKey>(device.historyStorage, log));
      if (!token) return null;

      return { token, profile: (await storage.read('account', accountSchema))?.profile };
    },

    async write({ token, profile }) {
      // A phone whose keychain was lost keeps its data, but only for the same member.
      const isNewToken = token !== (await device.secureStore.readToken());
      if (isNewToken && (await holdsAnothersData(profile?.id))) await eraseData();

      await storage.write('format', FORMAT);
      await storage.write('account', { profile });
      await device.secureStore.saveToken(token);
    },
  };
}
