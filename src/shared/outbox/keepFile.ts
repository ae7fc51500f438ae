import type { LocalFile } from '../device/media';
import { ApiError } from '../services/apiError';
import type { Connection } from '../session/connection';

/** Has the phone keep a file for an outbox entry. A full phone rejects with `not_saved`. */
export async function keepFile({ device, log }: Connection, file: LocalFile): Promise<LocalFile> {
  try {
    return await device.files.keep(file);
  } catch (error) {
    log.record('keeping a file', error);
    throw new ApiError('not_saved');
  }
}
