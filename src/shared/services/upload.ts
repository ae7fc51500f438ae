import {
  attachmentSchema,
  MAX_FILE_BYTES,
  UPLOAD_PART_BYTES,
  uploadProgressSchema,
  type Attachment,
} from '@tapri/contract';
import { debounce } from 'es-toolkit';
import { v5 as uuidFrom } from 'uuid';

import type { Files, FormFile, LocalFile } from '../device/media';
import type { Api } from './api';
import { ApiError } from './apiError';

const STALL_MS = 60_000;

interface Upload {
  file: LocalFile;
  poster?: FormFile | null;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  /** The server has one more part of a large file, for good. */
  onPartStored?: () => void;
  /** Abort it to cancel the upload. */
  controller?: AbortController;
}

/** A large file goes in parts, and each call for it sends only those that the server lacks. */
export async function uploadFile(api: Api, files: Files, upload: Upload): Promise<Attachment> {
  const { file, poster, onProgress, controller = new AbortController() } = upload;
  if (file.size_bytes > MAX_FILE_BYTES) throw new ApiError('file_too_large');

  const isLarge = file.size_bytes > UPLOAD_PART_BYTES;
  const upload_id = isLarge && (await sendParts(api, files, { ...upload, controller }));
  const form = await files.toForm({ ...(!isLarge && { file }), ...(poster && { poster }) });

  // React Native percent-encodes a file's own name, so the real one travels beside it.
  const { name, waveform, album_id, isOriginal: original } = file;
  for (const [field, value] of Object.entries({ name, waveform, album_id, original, upload_id })) {
    if (value) form.append(field, String(value));
  }

  const request = { form, controller, onProgress: isLarge ? undefined : onProgress };
  return attachmentSchema.parse(await sendForm(api, 'post', '/media', request));
}

async function sendParts(
  api: Api,
  files: Files,
  { file, controller, onProgress, onPartStored }: Upload & { controller: AbortController },
): Promise<string> {
  const { size_bytes } = file;
  // A file's address is unique and outlasts a restart, so the id needs no saving.
  const id = uuidFrom(file.uri, uuidFrom.URL);
  const begun = await api.put(`/uploads/${id}`, { size_bytes });
  let start = uploadProgressSchema.parse(begun.data).received_bytes;

  while (start < size_bytes) {
    const part = { start, length: Math.min(UPLOAD_PART_BYTES, size_bytes - start) };
    const answer = await sendForm(api, 'put', `/uploads/${id}/${start}`, {
      form: await files.toForm({ file: { ...file, part } }),
      controller,
      onProgress: share => onProgress?.((part.start + share * part.length) / size_bytes),
    });

    start = uploadProgressSchema.parse(answer).received_bytes;
    onPartStored?.();
  }

  return id;
}

async function sendForm(
  api: Api,
  method: 'post' | 'put',
  url: string,
  {
    form,
    controller,
    onProgress,
  }: Pick<Upload, 'onProgress'> & { form: FormData; controller: AbortController },
): Promise<unknown> {
  // It may take any length of time, as long as it keeps moving.
  const abortIfStalled = debounce(() => controller.abort(), STALL_MS);
  abortIfStalled();

  const response = await api[method](url, form, {
    timeout: 0,
    signal: controller.signal,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress({ progress = 0 }) {
      abortIfStalled();
      onProgress?.(progress);
    },
  }).finally(abortIfStalled.cancel);

  return response.data;
}
