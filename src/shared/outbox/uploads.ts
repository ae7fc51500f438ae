import { omit } from 'es-toolkit';

import type { Device } from '../device/types';
import type { Api } from '../services/api';
import { ApiError, isTemporary } from '../services/apiError';
import type { Socket } from '../services/socket';
import { uploadFile } from '../services/upload';
import type { Scope } from '../utils/scope';
import type { Entry } from './entry';
import type { SavedEntries } from './savedEntries';

interface Uploads {
  /** Uploads the entry's next file, and notes the server's id for it on the entry. */
  uploadNext(entry: Entry): Promise<void>;
  cancel(entryId: string): void;
}

interface Parts {
  api: Api;
  socket: Socket;
  device: Pick<Device, 'files'>;
  scope: Scope;
}

export function createUploads({ api, socket, device, scope }: Parts, saved: SavedEntries): Uploads {
  const controllers = new Map<string, AbortController>();
  scope.onClose(() => controllers.forEach(controller => controller.abort()));

  function showProgress({ id, files, uploadIds }: Entry, shareOfFile: number): void {
    const share = (uploadIds.length + shareOfFile) / files.length;

    saved.store.setState(({ progress }) => ({ progress: { ...progress, [id]: share } }));
  }

  return {
    async uploadNext(entry) {
      const { id, files, uploadIds } = entry;
      const file = files[uploadIds.length];
      if (!file) return;
      if (!socket.isConnected()) throw new ApiError('offline');

      const controller = new AbortController();
      controllers.set(id, controller);
      try {
        const onProgress = (share: number): void => showProgress(entry, share);
        const attachment = await uploadFile(api, device.files, { file, controller, onProgress });

        saved.update(id, { uploadIds: [...uploadIds, attachment.id] });
      } catch (error) {
        // Sending a large file again and again could use up a data pack, so the member decides.
        throw isTemporary(error) && socket.isConnected() ? new ApiError('upload_failed') : error;
      } finally {
        controllers.delete(id);
        saved.store.setState(({ progress }) => ({ progress: omit(progress, [id]) }));
      }
    },

    cancel: id => controllers.get(id)?.abort(),
  };
}
