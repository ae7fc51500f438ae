import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';

export const LOCATION = '+12.9716+077.5946/';

export function aPhoto(width = 1200, height = 800) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } }).jpeg();
}

/** A phone's portrait video, tagged with where it was shot. Its frames are filler. */
export async function aVideo(seconds = 2) {
  const output = new Output({
    format: new MovOutputFormat({ fastStart: false }),
    target: new BufferTarget(),
  });
  const frames = new EncodedVideoPacketSource('vp9');
  const decoderConfig = { codec: 'vp09.00.10.08', codedWidth: 640, codedHeight: 360 };

  output.addVideoTrack(frames, { rotation: 90 });
  output.setMetadataTags({ raw: { '©xyz': LOCATION } });
  await output.start();
  for (let frame = 0; frame < seconds * 10; frame++) {
    const bytes = new Uint8Array([0x82, 0x49, 0x83, 0x42, 0, 0, 0, 0]);
    await frames.add(new EncodedPacket(bytes, 'key', frame / 10, 0.1), { decoderConfig });
  }
  await output.finalize();

  return Buffer.from(output.target.buffer);
}

export async function upload(member, bytes: Buffer, name = 'file') {
  const { body } = await member.http.post('/media').attach('file', bytes, name);

  return body;
}

export function download(member, url: string) {
  return member.http.get(url).responseType('blob');
}
