import { attachmentSchema, MAX_FILE_BYTES, type Attachment } from '@tapri/contract';
import { debounce } from 'es-toolkit';

import type { Files, LocalFile } from '../device/media';
import type { Api } from './api';
import { ApiError } from './apiError';

const STALL_MS = 60_000;

interface Upload {
  file: LocalFile;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  /** Abort it to cancel the upload. */
  controller?: AbortController;
}

export async function uploadFile(
  api: Api,
  files: Files,
  { file, onProgress, controller = new AbortController() }: Upload,
): Promise<Attachment> {
  if (file.size_bytes > MAX_FILE_BYTES) throw new ApiError('file_too_large');

  // React Native percent-encodes a file's own name, so the real one travels beside it.
  const form = await files.toForm(file);
  form.append('name', file.name);
  if (file.waveform) form.append('waveform', file.waveform.join());

  // A large file may take any length of time, as long as it keeps moving.
  const abortIfStalled = debounce(() => controller.abort(), STALL_MS);
  abortIfStalled();

  const response = await api
    .post('/media', form, {
      timeout: 0,
      signal: controller.signal,
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress({ progress = 0 }) {
        abortIfStalled();
        onProgress?.(progress);
      },
    })
    .finally(abortIfStalled.cancel);

  return attachmentSchema.parse(response.data);
}
