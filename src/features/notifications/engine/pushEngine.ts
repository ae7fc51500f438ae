import type { Engine, Session } from '@shared/session/session';
import { createChore } from '@shared/utils/chore';

/** Has the member's pushes sent to this phone. */
export function createPushEngine(session: Session): Engine {
  const { device, socket, scope } = session;
  const register = createChore('registering for pushes', session, device.push.registerToken);

  return {
    start() {
      scope.onClose(socket.onConnect(register.nudge));
      register.nudge();
    },
  };
}
