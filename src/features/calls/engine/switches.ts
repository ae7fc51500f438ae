import type { CallSwitches } from '@tapri/contract';
import { isEqual } from 'es-toolkit';

import type { CallStream } from '@shared/device/calling';

import { ongoingCallOf } from '../store/selectors';
import { watch, type CallContext } from './context';

/**
 * Makes the tracks follow the switches, and tells the others. Nothing is sent during a hold, and
 * nothing is filmed while the app is out of sight.
 */
export function followSwitches(context: CallContext, microphone: CallStream): void {
  const { store, socket, device, scope, dispatch } = context;
  let told: CallSwitches | null = null;

  function apply(): void {
    const current = ongoingCallOf(store.getState());
    if (!current) return;

    const { call, camera, isMuted, isOnHold } = current;
    const isFilming = current.isCameraOn && !isOnHold && device.lifecycle.getState().isInFront;

    for (const track of microphone.getTracks()) track.enabled = !isMuted && !isOnHold;
    for (const track of camera?.getTracks() ?? []) track.enabled = isFilming;
    if (!call || !current.hasJoined) return;

    tell({
      call_id: call.id,
      is_muted: isMuted,
      is_camera_on: isFilming,
      is_on_hold: isOnHold,
      has_connected: current.connectedAt !== null,
    });
  }

  function tell(switches: CallSwitches): void {
    if (isEqual(switches, told)) return;

    told = switches;
    socket.notify('call.switches', switches);
  }

  watch(context, ongoingCallOf, apply);
  scope.onClose(device.lifecycle.subscribe(apply));
  scope.onClose(socket.onConnect(() => told && socket.notify('call.switches', told)));
  scope.onClose(
    device.callAudio.onInterruption(isOnHold =>
      dispatch({ type: 'switched', switches: { isOnHold } }),
    ),
  );
}
