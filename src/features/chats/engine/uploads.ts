import { omit } from 'es-toolkit';

import type { LocalFile } from '@shared/device/media';
import { ApiError, isTemporary } from '@shared/services/apiError';
import { uploadFile } from '@shared/services/upload';

import type { EngineContext } from './context';

/** The outbox's uploads, by the id of their entry. */
export interface Uploads {
  /** Resolves with the attachment's id. */
  run(id: string, file: LocalFile): Promise<string>;
  cancel(id: string): void;
}

export function createUploads({ store, api, files, socket, scope }: EngineContext): Uploads {
  const controllers = new Map<string, AbortController>();
  scope.onClose(() => controllers.forEach(controller => controller.abort()));

  function showProgress(id: string, share: number): void {
    store.setState(({ uploads }) => ({ uploads: { ...uploads, [id]: share } }));
  }

  return {
    async run(id, file) {
      if (!socket.isConnected()) throw new ApiError('offline');

      const controller = new AbortController();
      controllers.set(id, controller);
      try {
        const attachment = await uploadFile(api, files, {
          file,
          controller,
          onProgress: share => showProgress(id, share),
        });
        return attachment.id;
      } catch (error) {
        // Sending a large file again and again could use up a data pack, so the member decides.
        throw isTemporary(error) && socket.isConnected() ? new ApiError('upload_failed') : error;
      } finally {
        controllers.delete(id);
        store.setState(({ uploads }) => ({ uploads: omit(uploads, [id]) }));
      }
    },

    cancel: id => controllers.get(id)?.abort(),
  };
}
