import type { CallStream } from '@shared/device/calling';

import { ongoingCallOf } from '../store/selectors';
import { watch, type CallContext } from './context';
import { cameraRequest } from './video';

/** Makes the tracks follow the mute, camera and flip switches, and tells the others. */
export function followSwitches(context: CallContext, stream: CallStream): void {
  const { store, socket, scope, dispatch } = context;
  const microphone = stream.getTracks().find(track => track.kind === 'audio');
  const camera = stream.getTracks().find(track => track.kind === 'video');
  let facesFront = true;

  function apply(): void {
    const current = ongoingCallOf(store.getState());
    if (!current) return;

    const { call, isMuted, isCameraOn } = current;
    if (microphone) microphone.enabled = !isMuted;
    if (camera) camera.enabled = isCameraOn;

    if (call && current.hasJoined) {
      socket.notify('call.switches', {
        call_id: call.id,
        is_muted: isMuted,
        is_camera_on: isCameraOn,
      });
    }
  }

  function turnCamera(isFront = facesFront): void {
    if (isFront === facesFront) return;

    facesFront = isFront;
    camera?.applyConstraints(cameraRequest(isFront)).catch(() => {
      facesFront = !isFront;
      dispatch({ type: 'switched', switches: { isFrontCamera: facesFront } });
    });
  }

  watch(context, state => state.current?.isMuted, apply);
  watch(context, state => state.current?.isCameraOn, apply);
  watch(context, state => state.current?.hasJoined, apply);
  watch(context, state => state.current?.isFrontCamera, turnCamera);
  scope.onClose(socket.onConnect(apply));
}
