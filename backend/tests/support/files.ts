import sharp from 'sharp';

export { aFillerVideo as aVideo, VIDEO_LOCATION as LOCATION } from '../../dev/fillerVideo';

export function aPhoto(width = 1200, height = 800) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } }).jpeg();
}

export async function upload(member, bytes: Buffer, name = 'file') {
  const { body } = await member.http.post('/media').attach('file', bytes, name);

  return body;
}

export function download(member, url: string) {
  return member.http.get(url).responseType('blob');
}
