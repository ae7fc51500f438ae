import type { StoreSettings } from '../config/settings';
import { createFolderStore, type MediaStore } from './mediaStore';
import { createS3Store } from './s3Store';

export function createChosenStore(settings: StoreSettings): MediaStore {
  return 'S3_URL' in settings ? createS3Store(settings) : createFolderStore(settings.MEDIA_DIR);
}
