import { watch, type CallContext } from './context';
import { cameraRequest } from './video';

/** Opens the front camera for the rest of the call. */
export async function openCamera({ device, scope, dispatch, t }: CallContext): Promise<void> {
  const camera = await device.calling.openCamera(cameraRequest(true));

  scope.onClose(() => device.calling.closeStream(camera));
  if (scope.isClosed()) return;

  scope.onClose(device.foregroundService.hold('video', t('calls.ongoing')));
  dispatch({ type: 'cameraOpened', camera });
}

/** Opens the camera when an audio call first turns it on, and flips it. */
export function followCamera(context: CallContext): void {
  const { store, device, dispatch, scope, log } = context;
  let isOpening = false;
  let facesFront = true;

  async function openIfNeeded(isCameraOn = false): Promise<void> {
    if (!isCameraOn || isOpening || store.getState().current?.camera) return;

    isOpening = true;
    try {
      await openCamera(context);
      if (!scope.isClosed()) leaveEarpiece();
    } catch (error) {
      log.record('opening the camera', error);
      dispatch({ type: 'switched', switches: { isCameraOn: false } });
    }
    isOpening = false;
  }

  /** Someone on camera holds the phone in front of them. */
  function leaveEarpiece(): void {
    if (device.callAudio.routes.getState().selected === 'earpiece')
      device.callAudio.chooseRoute('speaker');
  }

  function turn(isFront = facesFront): void {
    const [track] = store.getState().current?.camera?.getTracks() ?? [];
    if (!track || isFront === facesFront) return;

    facesFront = isFront;
    track.applyConstraints(cameraRequest(isFront)).catch(() => {
      facesFront = !isFront;
      dispatch({ type: 'switched', switches: { isFrontCamera: facesFront } });
    });
  }

  watch(
    context,
    state => state.current?.isCameraOn,
    isOn => void openIfNeeded(isOn),
  );
  watch(context, state => state.current?.isFrontCamera, turn);
}
