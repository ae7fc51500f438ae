import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  moveFile,
  read,
  readDir,
  TemporaryDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import { v4 as randomUuid } from 'uuid';

import type { Files, FormFile } from '@shared/device/media';
import { createTurns } from '@shared/utils/turns';

import { createDownloads } from './downloads';
import { currentUriOf, KEPT, pathOf, remove, uriOf } from './paths';

// The folder of kept files is made again only once its removal has ended.
const inTurn = createTurns();

function partPathOf(uri: string): string {
  return `${CachesDirectoryPath}/${pathOf(uri).split('/').at(-1)}.part`;
}

/** A form takes only whole files, and a Blob would hold all of a large one in memory. */
async function uriToSend({ uri, part }: FormFile): Promise<string> {
  if (!part) return currentUriOf(uri);

  const bytes = await read(pathOf(uri), part.length, part.start, 'base64');
  // On some Androids writing over a longer file leaves its end behind.
  await remove(partPathOf(uri));
  await writeFile(partPathOf(uri), bytes, 'base64');
  return uriOf(partPathOf(uri));
}

export const files: Files = {
  ...createDownloads(),

  async keep(file) {
    const extension = /\.\w{1,8}$/.exec(file.name)?.[0] ?? '';
    const path = `${KEPT}/${randomUuid()}${extension}`;

    await inTurn(() => mkdir(KEPT, { NSURLIsExcludedFromBackupKey: true }));
    try {
      // A picked file is the app's own copy already, and a move works on a full phone.
      await (file.uri.startsWith('file:') ? moveFile : copyFile)(pathOf(file.uri), path);
    } catch (error) {
      // The library leaves as much as it had copied.
      await remove(path);
      throw error;
    }
    return { ...file, uri: uriOf(path) };
  },

  async discard({ uri }) {
    await Promise.all([pathOf(uri), partPathOf(uri)].map(remove));
  },

  discardAllKept: () => inTurn(() => remove(KEPT)),

  async toForm(fields) {
    const form = new FormData();

    for (const [name, file] of Object.entries(fields))
      form.append(name, { uri: await uriToSend(file), type: file.mime, name });
    return form;
  },

  async open(file) {
    try {
      await viewDocument({ uri: file.uri, mimeType: file.mime, headerTitle: file.name });
    } catch (error) {
      if (!isErrorWithCode(error) || error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE)
        throw error;
      await files.share(file);
    }
  },

  async share({ uri, mime }) {
    await Share.open({ url: uri, type: mime, showAppsToView: true, failOnCancel: false });
  },

  async saveToGallery({ uri, mime }) {
    await CameraRoll.saveAsset(uri, { type: mime.startsWith('video/') ? 'video' : 'photo' });
  },

  async eraseAll() {
    // The pickers leave their own copies in these two folders.
    const folders = await Promise.all([CachesDirectoryPath, TemporaryDirectoryPath].map(readDir));
    const paths = [KEPT, ...folders.flat().map(entry => entry.path)];

    await Promise.allSettled(paths.map(remove));
  },
};
