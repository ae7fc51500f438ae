import { randomUUID } from 'node:crypto';

import { UPLOAD_PART_BYTES } from '@tapri/contract';
import sharp from 'sharp';

export { aFillerVideo as aVideo, VIDEO_LOCATION as LOCATION } from '../../dev/fillerVideo';

export function aPhoto(width = 1200, height = 800) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } }).jpeg();
}

export async function upload(member, bytes: Buffer, name = 'file', fields = {}) {
  const { body } = await member.http.post('/media').attach('file', bytes, name).field(fields);

  return body;
}

/** An upload in parts, of which none has been sent. */
export async function beginUpload(member, bytes: Buffer) {
  const id = randomUUID();
  const ask = (asker = member) =>
    asker.http.put(`/uploads/${id}`).send({ size_bytes: bytes.length });
  await ask();

  return {
    id,
    ask,
    sendPart(number: number, sender = member) {
      const offset = number * UPLOAD_PART_BYTES;
      const part = bytes.subarray(offset, offset + UPLOAD_PART_BYTES);

      return sender.http.put(`/uploads/${id}/${offset}`).attach('file', part, 'part');
    },
    finish: (sender = member) => sender.http.post('/media').field({ upload_id: id, name: 'notes' }),
  };
}

export function download(member, url: string) {
  return member.http.get(url).responseType('blob');
}
