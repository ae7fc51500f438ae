import { createApi } from '../services/api';
import { isTemporary } from '../services/apiError';
import { createChore } from '../utils/chore';
import { createScope } from '../utils/scope';
import type { Process } from './connection';

/**
 * Returns the function that ends a session on the server. Its token waits in the keychain, for no
 * other use, until the server has been told, also across restarts.
 */
export function prepareFarewell({
  device,
  server,
  log,
}: Process): (token: string) => Promise<void> {
  const { farewellStore, info, network, lifecycle } = device;

  const tellServer = createChore('signing out', { scope: createScope(), log }, async () => {
    const token = await farewellStore.readToken();
    if (!token) return;

    try {
      await createApi(server, { token, appVersion: info.appVersion }).post('/auth/sign-out');
    } catch (error) {
      if (isTemporary(error)) throw error;
    }
    await farewellStore.clear();
  });

  network.subscribe(tellServer.nudge);
  lifecycle.subscribe(tellServer.nudge);
  tellServer.nudge();

  return async token => {
    await farewellStore.saveToken(token).catch(log.failureOf('signing out'));
    tellServer.nudge();
  };
}
