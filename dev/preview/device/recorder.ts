import type { Recorder } from '@shared/device/recorder';

const MS_PER_LEVEL = 100;

export const recorder: Recorder = {
  async start(onLevel) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const media = new MediaRecorder(stream);
    const audio = new AudioContext();
    const analyser = audio.createAnalyser();
    const samples = new Float32Array(analyser.fftSize);
    const startedAt = performance.now();

    audio.createMediaStreamSource(stream).connect(analyser);
    media.start();

    const meter = setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      onLevel({
        seconds: (performance.now() - startedAt) / 1000,
        decibels: 20 * Math.log10(Math.max(0, ...samples)),
      });
    }, MS_PER_LEVEL);

    return {
      async stop() {
        clearInterval(meter);
        const { data } = await new Promise<BlobEvent>(ondataavailable =>
          Object.assign(media, { ondataavailable }).stop(),
        );
        stream.getTracks().forEach(track => track.stop());
        await audio.close();

        return {
          uri: URL.createObjectURL(data),
          name: 'voice-note.webm',
          mime: data.type,
          size_bytes: data.size,
        };
      },
    };
  },
};
