import type { LocalFile, Pickers } from '@shared/device/media';

const ACCEPT = { photo: 'image/*', video: 'video/*', mixed: 'image/*,video/*' };

async function measure(file: File, src: string): Promise<Partial<LocalFile>> {
  if (file.type.startsWith('image/')) {
    const { width, height } = await createImageBitmap(file);
    return { width, height };
  }
  if (!file.type.startsWith('video/')) return {};

  const video = document.createElement('video');
  await new Promise((onloadedmetadata, onerror) =>
    Object.assign(video, { src, onloadedmetadata, onerror }),
  );
  const duration_s = Number.isFinite(video.duration) ? video.duration : undefined;

  return { width: video.videoWidth, height: video.videoHeight, duration_s };
}

async function toLocalFile(file: File): Promise<LocalFile> {
  const uri = URL.createObjectURL(file);
  const measures = await measure(file, uri).catch(() => ({}));

  return { uri, name: file.name, mime: file.type, size_bytes: file.size, ...measures };
}

async function choose(accept: string, multiple: boolean): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });

  await new Promise(done => Object.assign(input, { onchange: done, oncancel: done }).click());
  return Promise.all([...(input.files ?? [])].map(toLocalFile));
}

/** The browser's file dialog stands in for all three pickers. */
export const pickers: Pickers = {
  camera: kind => choose(ACCEPT[kind], false),
  gallery: (kind, limit) => choose(ACCEPT[kind], limit > 1),
  documents: () => choose('', true),
};
