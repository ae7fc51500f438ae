import { MAX_FILE_BYTES } from '@tapri/contract';
import { omit } from 'es-toolkit';

import type { LocalFile } from '../device/media';
import { ApiError, codeOf, isTemporary } from '../services/apiError';
import { placeOf } from '../services/downloads';
import { shrink } from '../services/shrink';
import { uploadFile } from '../services/upload';
import type { Connection } from '../session/connection';
import { createTurns } from '../utils/turns';
import type { Entry } from './entry';
import type { SavedEntries } from './savedEntries';

// Trying for ever could use up a data pack, so after these the member decides.
const TRIES_WITHOUT_PROGRESS = 4;

interface Uploads {
  /** Takes the entry's next file one step on: makes it smaller or, once it is, uploads it. */
  uploadNext(entry: Entry): Promise<void>;
  cancel(entryId: string): void;
}

interface Step {
  entry: Entry;
  file: LocalFile;
  controller: AbortController;
  onProgress: (share: number) => void;
}

export function createUploads(connection: Connection, saved: SavedEntries): Uploads {
  const { api, socket, device, scope, log } = connection;
  const controllers = new Map<string, AbortController>();
  /** In a row, by the file's address. */
  const failures = new Map<string, number>();
  // A cheap phone has one encoder, and memory for one photo.
  const inTurn = createTurns();
  scope.onClose(() => controllers.forEach(controller => controller.abort()));

  function showProgress({ id, files, uploadIds }: Entry, shareOfFile: number): void {
    const share = (uploadIds.length + shareOfFile) / files.length;

    saved.store.setState(({ progress }) => ({ progress: { ...progress, [id]: share } }));
  }

  function countFailure({ uri }: LocalFile): number {
    const count = (failures.get(uri) ?? 0) + 1;

    failures.set(uri, count);
    return count;
  }

  async function smallerVersionOf({ file, controller, onProgress }: Step): Promise<LocalFile> {
    try {
      const work = { signal: controller.signal, onProgress };
      const smaller = await inTurn(() => shrink(device.shrinker, file, work));

      return smaller.uri === file.uri ? smaller : await device.files.keep(smaller);
    } catch (error) {
      log.record('shrinking a file', error);
      if (countFailure(file) === 1) throw new ApiError('not_converted');
      if (file.size_bytes > MAX_FILE_BYTES) throw new ApiError('file_too_large');

      failures.delete(file.uri);
      return { ...file, shrinkTo: undefined, isOriginal: true };
    }
  }

  async function makeSmaller(step: Step): Promise<void> {
    const { entry, file } = step;
    const smaller = await smallerVersionOf(step);
    // A closed session saves nothing, so the entry on disk goes on needing the original.
    if (scope.isClosed()) return;

    saved.update(entry.id, { files: entry.files.map(held => (held === file ? smaller : held)) });

    const updated = saved.find(entry.id);
    if (!updated) return device.files.discard(smaller);

    // The original goes only once the entry on disk no longer points at it.
    if (smaller.uri !== file.uri && (await saved.isSaved(updated)))
      await device.files.discard(file);
  }

  async function upload({ entry, ...step }: Step): Promise<void> {
    const { file } = step;
    if (!socket.isConnected()) throw new ApiError('offline');

    const poster = file.mime.startsWith('video/') ? await device.shrinker.poster(file) : null;
    const onPartStored = (): void => void failures.delete(file.uri);
    const attachment = await uploadFile(api, device.files, { ...step, poster, onPartStored })
      .catch((error: unknown) => giveUpOrRetry(file, error))
      .finally(
        () => poster && device.files.discard(poster).catch(log.failureOf('erasing a poster')),
      );

    // The sender need not fetch their own recording. Any other copy here may still hold a location.
    if (attachment.duration_s !== null && !file.isOriginal)
      await device.files
        .copyToDownloads(file, placeOf(attachment, 'full'))
        .catch(log.failureOf('keeping an upload'));

    saved.update(entry.id, { uploadIds: [...entry.uploadIds, attachment.id] });
  }

  function giveUpOrRetry(file: LocalFile, error: unknown): never {
    const mayRepeat =
      isTemporary(error) && codeOf(error) !== 'rate_limited' && socket.isConnected();
    if (!mayRepeat || countFailure(file) < TRIES_WITHOUT_PROGRESS) throw error;

    failures.delete(file.uri);
    throw new ApiError('upload_failed');
  }

  return {
    async uploadNext(entry) {
      const { id, files, uploadIds } = entry;
      const file = files[uploadIds.length];
      if (!file) return;

      const controller = new AbortController();
      const step: Step = {
        entry,
        file,
        controller,
        onProgress: share => showProgress(entry, share),
      };
      controllers.set(id, controller);
      try {
        await (file.shrinkTo ? makeSmaller(step) : upload(step));
      } catch (error) {
        // Cancelling is no failure, and the next file goes at once.
        if (saved.find(id) && !scope.isClosed()) throw error;
      } finally {
        controllers.delete(id);
        saved.store.setState(({ progress }) => ({ progress: omit(progress, [id]) }));
      }
    },

    cancel: id => controllers.get(id)?.abort(),
  };
}
