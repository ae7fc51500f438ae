import { CachesDirectoryPath, stat } from '@dr.pogodin/react-native-fs';
import { createSound, type AudioSet } from 'react-native-nitro-sound';
import { v4 as randomUuid } from 'uuid';

import type { Recorder } from '@shared/device/recorder';

// Both platforms write AAC in an MP4 container. At this rate a minute is 360 KB.
const SPEECH: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 48_000,
};
const SECONDS_PER_LEVEL = 0.1;

export const recorder: Recorder = {
  async start(onLevel) {
    const sound = createSound();
    // Left to itself, the library writes to a folder that signing out does not erase.
    const path = `${CachesDirectoryPath}/${randomUuid()}.m4a`;

    sound.setSubscriptionDuration(SECONDS_PER_LEVEL);
    sound.addRecordBackListener(({ currentPosition, currentMetering = -Infinity }) =>
      onLevel({ seconds: currentPosition / 1000, decibels: currentMetering }),
    );
    await sound.startRecorder(path, SPEECH, true);

    return {
      async stop() {
        sound.removeRecordBackListener();
        const uri = await sound.stopRecorder();
        const { size } = await stat(path);

        return { uri, name: 'voice-note.m4a', mime: 'audio/mp4', size_bytes: size };
      },
    };
  },
};
