const RECORDED = {
  uri: 'picked://voice-note.m4a',
  name: 'voice-note.m4a',
  mime: 'audio/mp4',
  size_bytes: 9000,
};

/** A microphone that hears a second of silence, and then shouting. */
export function aRecorder() {
  const recorder = {
    isOn: false,

    async start(onLevel) {
      const startedAt = Date.now();
      const meter = setInterval(() => {
        const seconds = (Date.now() - startedAt) / 1000;
        onLevel({ seconds, decibels: seconds <= 1 ? -160 : 0 });
      }, 100);

      recorder.isOn = true;
      return {
        async stop() {
          clearInterval(meter);
          recorder.isOn = false;
          return RECORDED;
        },
      };
    },
  };

  return recorder;
}
