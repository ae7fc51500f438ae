import type { PushPayload } from '@tapri/contract';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';

import { callService } from '@features/calls';
import type { NoticePress } from '@shared/device/notifications';
import type { Api } from '@shared/services/api';
import { backgroundApi } from '@shared/services/backgroundApi';
import type { Process } from '@shared/session/connection';

import { createPresenter } from './presenter';

/**
 * Turns pushes into notifications. It starts with the process and lives outside React, because
 * Android destroys the screens while "Stay connected" keeps the process running.
 */
export interface Notifier {
  /** Holds a press until there is a screen to act on it. */
  store: StoreApi<{ press: NoticePress | null }>;
  setChatOnScreen(conversationId: string | null): void;
  stopRinging(callId: string): void;
  stayConnected(isOn: boolean): void;
  /** Leaves nothing of the member who has signed out. */
  reset(): void;
}

export function startNotifier({ device, server, log }: Process, i18n: I18n): Notifier {
  const { t } = i18n;
  const { notifications, push, lifecycle, foregroundService } = device;
  const store = createStore<{ press: NoticePress | null }>(() => ({ press: null }));
  const presenter = createPresenter(device, t);

  let steps = nameChannels().catch(log.failureOf('naming channels'));
  let chatOnScreen: string | null = null;
  let releaseService: (() => void) | null = null;

  function nameChannels(): Promise<void> {
    return notifications.createChannels(t('notifications.channels', { returnObjects: true }));
  }

  /** In order, so that a removal never overtakes what it removes. */
  function inTurn(step: () => Promise<void>): void {
    steps = steps.then(step).catch(log.failureOf('showing a notification'));
  }

  function present(payload: PushPayload): void {
    inTurn(() => presenter.present(payload, chatOnScreen));
  }

  function stopRinging(call_id: string): void {
    present({ kind: 'ring_over', call_id });
  }

  /** Offline there is nobody to tell, and the call rings out by itself. */
  function tellServer(request: (api: Api) => Promise<void>): Promise<void> {
    return backgroundApi(server, device).then(request).catch(log.failureOf('answering a ring'));
  }

  push.onIncoming(payload => {
    present(payload);

    if (payload.kind === 'ring' && !lifecycle.getState().isInFront) {
      void tellServer(api => callService.reportRinging(api, payload.call.id));
    }
  });

  notifications.onPress(async press => {
    if (press.kind === 'ring') stopRinging(press.id);

    if (press.action === 'decline') await tellServer(api => callService.decline(api, press.id));
    else store.setState({ press });
  });

  lifecycle.subscribe(() => inTurn(presenter.refreshRings));

  function holdService(): () => void {
    return foregroundService.hold('messages', t('notifications.connected'));
  }

  i18n.on('languageChanged', () => {
    inTurn(nameChannels);
    if (!releaseService) return;

    // The new hold comes first, so that the service is retitled without stopping.
    const releaseOld = releaseService;
    releaseService = holdService();
    releaseOld();
  });

  function stayConnected(isOn: boolean): void {
    if (isOn) {
      releaseService ??= holdService();
    } else {
      releaseService?.();
      releaseService = null;
    }
  }

  return {
    store,
    stopRinging,
    stayConnected,

    setChatOnScreen(id) {
      chatOnScreen = id;
      if (id) inTurn(() => notifications.dismiss({ kind: 'chat', id }));
    },

    reset() {
      push.unregister();
      stayConnected(false);
      store.setState({ press: null });
      inTurn(presenter.clear);
    },
  };
}
