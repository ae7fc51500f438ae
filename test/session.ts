import { createSavedAccount } from '@shared/session/savedAccount';
import { openSession } from '@shared/session/session';
import { createLog } from '@shared/storage/log';

import { ME } from './builders';

/** A member's open session with only these engines, and no screen. */
export function aSession({ device, server }, engines, member = ME) {
  const plan = { device, server, engines, log: createLog(device.storage), t: key => key };

  return openSession(plan, { token: member.token ?? 'token', appVersion: '1.0' }, member);
}

/** Leaves `ME` signed in on a device, for its next launch. */
export function saveSignIn(device) {
  const log = createLog(device.storage);

  return createSavedAccount({ device, log }).write({ token: 'token', profile: ME });
}
