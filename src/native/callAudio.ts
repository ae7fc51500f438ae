import { RING_SECONDS, type CallMedia } from '@tapri/contract';
import { invert, range } from 'es-toolkit';
import { NativeEventEmitter, NativeModules, Platform, type NativeModule } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import * as z from 'zod';
import { createStore } from 'zustand';

import type { AudioRoutes, CallAudio } from '@shared/device/calling';

const { BLUETOOTH_CONNECT } = PERMISSIONS.ANDROID;

const ANDROID_DEVICES = {
  earpiece: 'EARPIECE',
  speaker: 'SPEAKER_PHONE',
  bluetooth: 'BLUETOOTH',
  wired: 'WIRED_HEADSET',
} as const;

const routeSchema = z.enum(ANDROID_DEVICES).transform(device => invert(ANDROID_DEVICES)[device]);

// The library plays a pattern once, so this one buzzes every other second for a whole ring.
const VIBRATION = [0, ...range(RING_SECONDS).map(() => 1000)];

// iOS has no tone generator, so it plays incallmanager_ringback.mp3.
const RINGBACK = Platform.OS === 'ios' ? '_BUNDLE_' : '_DTMF_';

interface AndroidDevices {
  /** A JSON array. */
  availableAudioDeviceList: string;
  selectedAudioDevice: string;
}

export function createCallAudio(): CallAudio {
  // iOS reports no routes. It has a speaker switch, and picks a headset by itself.
  const routes = createStore<AudioRoutes>(() => ({
    available: ['earpiece', 'speaker'],
    selected: 'earpiece',
  }));
  // Only iOS's module has to be told that someone listens.
  const events = new NativeEventEmitter(
    Platform.select({ ios: NativeModules.InCallManager as NativeModule }),
  );
  let sessionMedia: CallMedia | null = null;

  events.addListener('onAudioDeviceChanged', (devices: AndroidDevices) =>
    routes.setState({
      available: z.array(routeSchema).parse(JSON.parse(devices.availableAudioDeviceList)).sort(),
      selected: routeSchema.catch('earpiece').parse(devices.selectedAudioDevice),
    }),
  );

  async function checkBluetoothAccess(): Promise<void> {
    routes.setState({ lacksBluetoothAccess: (await check(BLUETOOTH_CONNECT)) === RESULTS.DENIED });
  }

  return {
    routes,

    chooseRoute(route) {
      if (Platform.OS === 'ios') InCallManager.setForceSpeakerphoneOn(route === 'speaker');
      else void InCallManager.chooseAudioRoute(ANDROID_DEVICES[route]);

      routes.setState({ selected: route });
    },

    async askForHeadsets() {
      if ((await request(BLUETOOTH_CONNECT)) !== RESULTS.GRANTED) return;

      routes.setState({ lacksBluetoothAccess: false });
      if (!sessionMedia) return;

      // The library looks at the permission only when a session starts.
      InCallManager.stop();
      InCallManager.start({ media: sessionMedia });
    },

    startSession(media) {
      sessionMedia = media;
      routes.setState({ selected: media === 'video' ? 'speaker' : 'earpiece' });
      InCallManager.start({ media });

      if (Platform.OS === 'android') void checkBluetoothAccess();
    },

    stopSession() {
      sessionMedia = null;
      InCallManager.stop();
    },

    onInterruption(listener) {
      // On iOS, our patch sends these.
      const subscription = events.addListener(
        'onAudioFocusChange',
        ({ eventText }: { eventText: string }) => {
          if (eventText === 'AUDIOFOCUS_LOSS_TRANSIENT') listener(true);
          if (eventText === 'AUDIOFOCUS_GAIN') listener(false);
        },
      );

      return () => subscription.remove();
    },

    setRingtone(isOn) {
      if (isOn) InCallManager.startRingtone('_DEFAULT_', VIBRATION, 'default', RING_SECONDS);
      else InCallManager.stopRingtone();
    },

    setRingback(isOn) {
      if (isOn) InCallManager.startRingback(RINGBACK);
      else InCallManager.stopRingback();
    },
  };
}
