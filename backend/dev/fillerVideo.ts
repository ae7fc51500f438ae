import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Output,
} from 'mediabunny';

export const VIDEO_LOCATION = '+12.9716+077.5946/';

const FRAMES_PER_SECOND = 10;
const KEY_FRAME_HEADER = Buffer.from([0x82, 0x49, 0x83, 0x42]);

/** A phone's portrait video, tagged with where it was shot. Its frames cannot be played. */
export async function aFillerVideo(seconds = 2, frameBytes = 8): Promise<Buffer<ArrayBuffer>> {
  const output = new Output({
    format: new MovOutputFormat({ fastStart: false }),
    target: new BufferTarget(),
  });
  const frames = new EncodedVideoPacketSource('vp9');
  const frame = Buffer.concat([KEY_FRAME_HEADER], frameBytes);
  const decoderConfig = { codec: 'vp09.00.10.08', codedWidth: 640, codedHeight: 360 };

  output.addVideoTrack(frames, { rotation: 90 });
  output.setMetadataTags({ raw: { '©xyz': VIDEO_LOCATION } });
  await output.start();
  for (let number = 0; number < seconds * FRAMES_PER_SECOND; number++) {
    const packet = new EncodedPacket(
      frame,
      'key',
      number / FRAMES_PER_SECOND,
      1 / FRAMES_PER_SECOND,
    );
    await frames.add(packet, { decoderConfig });
  }
  await output.finalize();

  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}
