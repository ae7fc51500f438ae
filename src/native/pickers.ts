import { CachesDirectoryPath, readDir } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { difference } from 'es-toolkit';
import {
  launchCamera,
  launchImageLibrary,
  type ImageLibraryOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import type { LocalFile, Pickers } from '@shared/device/media';

import { remove } from './paths';

const UNKNOWN_TYPE = 'application/octet-stream';
const UNKNOWN_NAME = 'file';

// "Compatible" gives JPEG in place of HEIC. Asking for a size or a quality would flatten a GIF.
const PHOTO_OPTIONS = { assetRepresentationMode: 'compatible' } as const;

async function pickerCopies(): Promise<string[]> {
  const cached = await readDir(CachesDirectoryPath);

  return cached
    .filter(file => file.name.startsWith('rn_image_picker_lib_temp_'))
    .map(file => file.name);
}

/** On Android the library copies each file two or three times, and hands over only one. */
async function fromGallery(options: ImageLibraryOptions): Promise<LocalFile[]> {
  const before = await pickerCopies();
  const picked = filesIn(await launchImageLibrary({ ...PHOTO_OPTIONS, ...options }));
  const made = difference(await pickerCopies(), before);
  const spare = made.filter(name => !picked.some(file => file.uri.endsWith(name)));

  await Promise.all(spare.map(name => remove(`${CachesDirectoryPath}/${name}`)));
  return picked;
}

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

  gallery: (mediaType, selectionLimit) => fromGallery({ mediaType, selectionLimit }),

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
