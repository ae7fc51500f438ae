import type { i18n as I18n } from 'i18next';

import { createActivityEngine } from '@features/activity';
import { createAnswerEngine } from '@features/answers';
import { createBillEngine } from '@features/bills';
import { createCallEngine } from '@features/calls';
import { createFriendEngine } from '@features/friends';
import { createGroupEngine } from '@features/groups';
import { createCacheEngine } from '@features/media';
import { createMessageEngine } from '@features/messages';
import { createReportEngine } from '@features/moderation';
import {
  createNotifier,
  createPushEngine,
  createReachability,
  followSystemEvents,
} from '@features/notifications';
import { createPinEngine } from '@features/pins';
import { createPlanReminders } from '@features/plans';
import { createPostEngine } from '@features/posts';
import { createRideEngine } from '@features/rides';
import { createHealthEngine } from '@features/vitals';
import { refreshLanguage } from '@shared/i18n/language';
import { createAccount, type Account } from '@shared/session/account';
import type { Surroundings } from '@shared/session/connection';
import { createLog } from '@shared/storage/log';

import { createI18n } from './i18n';
import { createInvalidations } from './invalidations';

export interface RunningApp extends Pick<Surroundings, 'device'> {
  account: Account;
  i18n: I18n;
}

/** Starts all that lives outside React. On Android it goes on after the screens are destroyed. */
export function startApp({ device, server }: Surroundings): RunningApp {
  const i18n = createI18n(device);
  const process = { device, server, log: createLog(device.storage), t: i18n.t };
  const account = createAccount({
    ...process,
    engines: [
      createMessageEngine,
      createGroupEngine,
      createPinEngine,
      createAnswerEngine,
      createPlanReminders,
      createBillEngine,
      createCallEngine,
      createFriendEngine,
      createHealthEngine,
      createPostEngine,
      createCacheEngine,
      createRideEngine,
      createActivityEngine,
      createPushEngine,
      createNotifier,
      createReachability,
      createReportEngine,
      createInvalidations,
    ],
  });

  // The phone's language can change while the app is away, and signing out erases the chosen one.
  const followLanguage = (): void => void refreshLanguage(i18n, process);
  followLanguage();
  device.lifecycle.subscribe(followLanguage);

  account.store.subscribe(({ status }) => {
    if (status === 'signedOut') followLanguage();
  });
  followSystemEvents(process, account, i18n);
  void account.restore();

  return { device, account, i18n };
}
