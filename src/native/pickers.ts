import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import type { LocalFile, Pickers } from '@shared/device/media';

const UNKNOWN_TYPE = 'application/octet-stream';
const UNKNOWN_NAME = 'file';

// "Compatible" gives JPEG in place of HEIC, which the server cannot read.
const PHOTO_OPTIONS = {
  maxWidth: 2560,
  maxHeight: 2560,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
} as const;

function filesIn({ assets = [], errorCode }: ImagePickerResponse): LocalFile[] {
  if (errorCode) throw new Error(`The picker failed: ${errorCode}`);

  return assets.map(asset => ({
    uri: asset.uri ?? '',
    name: asset.fileName ?? UNKNOWN_NAME,
    mime: asset.type ?? UNKNOWN_TYPE,
    size_bytes: asset.fileSize ?? 0,
    width: asset.width,
    height: asset.height,
    duration_s: asset.duration,
  }));
}

/** A picked document is only on loan, and may be in the cloud, until it is copied. */
async function copyOf({ uri, name, type, size }: DocumentPickerResponse): Promise<LocalFile> {
  const fileName = name ?? UNKNOWN_NAME;
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);

  return { uri: copy.localUri, name: fileName, mime: type ?? UNKNOWN_TYPE, size_bytes: size ?? 0 };
}

export const pickers: Pickers = {
  camera: (mediaType, durationLimit) =>
    launchCamera({ ...PHOTO_OPTIONS, mediaType, durationLimit: durationLimit ?? 0 }).then(filesIn),

  gallery: (mediaType, selectionLimit) =>
    launchImageLibrary({ ...PHOTO_OPTIONS, mediaType, selectionLimit }).then(filesIn),

  async documents() {
    try {
      const picked = await pick({ allowMultiSelection: true });
      return await Promise.all(picked.map(copyOf));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
