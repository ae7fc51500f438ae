import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import {
  CachesDirectoryPath,
  copyFile,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { screen } from '@testing-library/react-native';

import { LONG_AGO } from '@test/builders';
import { anEngine, settle } from '@test/chatEngine';
import { aDevice } from '@test/device';
import { aLocalPhoto } from '@test/device/media';
import { renderSignedIn, tap } from '@test/render';

import { files } from './files';

// The phone's folders are real ones here, under a temporary folder.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  const root = fs.mkdtempSync(`${require('node:os').tmpdir()}/tapri-phone-`);

  return {
    CachesDirectoryPath: `${root}/caches`,
    DocumentDirectoryPath: `${root}/documents`,
    TemporaryDirectoryPath: `${root}/temporary`,
    copyFile: jest.fn(async (from, to) => fs.copyFileSync(from, to)),
    exists: async path => fs.existsSync(path),
    mkdir: async path => fs.mkdirSync(path, { recursive: true }),
    moveFile: async (from, to) => fs.renameSync(from, to),
    readDir: async path => fs.readdirSync(path).map(name => ({ name, path: `${path}/${name}` })),
    unlink: jest.fn(async path => fs.rmSync(path, { recursive: true })),
  };
});
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('react-native-share', () => ({}));

const ROOT = dirname(CachesDirectoryPath);

beforeAll(() => [CachesDirectoryPath, TemporaryDirectoryPath].forEach(path => mkdirSync(path)));
afterAll(() => rmSync(ROOT, { recursive: true }));

function aPickedFile(name) {
  writeFileSync(`${TemporaryDirectoryPath}/${name}`, 'pixels');

  return aLocalPhoto({ name, uri: `file://${TemporaryDirectoryPath}/${name}` });
}

function filesOnThePhone() {
  return readdirSync(ROOT, { recursive: true, withFileTypes: true }).filter(entry =>
    entry.isFile(),
  );
}

test('signing out erases what was picked, kept and downloaded', async () => {
  await renderSignedIn({ device: { ...aDevice(), files } });
  await files.keep(aPickedFile('unsent.jpg'));
  await files.copyToDownloads(aPickedFile('picked.jpg'), { id: 'photo', name: 'full.jpg' });
  expect(filesOnThePhone()).toHaveLength(3);

  await tap('Settings');
  await tap('Sign out');
  await tap('Sign out');

  expect(filesOnThePhone()).toEqual([]);
});

test('a copy that fills the phone leaves no part of itself behind', async () => {
  const before = filesOnThePhone();
  copyFile.mockImplementationOnce(async (_from, to) => {
    writeFileSync(to, 'pix');
    throw new Error('ENOSPC');
  });

  await expect(files.keep(aLocalPhoto({ uri: 'content://photos/1' }))).rejects.toThrow('ENOSPC');

  expect(filesOnThePhone()).toEqual(before);
});

test('a file that is kept during a slow sweep outlasts it', async () => {
  await files.keep(aPickedFile('left-behind.jpg'));
  unlink.mockImplementationOnce(async path => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    rmSync(path, { recursive: true });
  });

  const [, kept] = await Promise.all([
    files.discardAllKept(),
    files.keep(aPickedFile('new.jpg')),
    settle(1000),
  ]);

  expect(existsSync(new URL(kept.uri))).toBe(true);
});

test('launch does not wait for the sweep', async () => {
  const device = aDevice();
  device.files.discardAllKept = () => new Promise(() => {});

  await renderSignedIn({ device });

  expect(screen.getByRole('tab', { name: /Chats/ })).toBeVisible();
});

describe('at launch, a kept file', () => {
  const anEntry = fields => ({
    id: 'waiting',
    kind: 'send',
    payload: { chatId: 'chat', content: { body: 'look' } },
    position: 1,
    writtenAt: LONG_AGO,
    failure: 'upload_failed',
    files: [],
    uploadIds: [],
    ...fields,
  });

  async function isThereAfterLaunchWith(entryFor) {
    const device = { ...aDevice(), files };
    const kept = await files.keep(aPickedFile('kept.jpg'));
    await device.storage.setItem('outbox:waiting', JSON.stringify(entryFor(kept)));

    await anEngine({ device });

    return existsSync(new URL(kept.uri));
  }

  test('that no entry names is erased', async () => {
    expect(await isThereAfterLaunchWith(() => anEntry())).toBe(false);
  });

  test.each([
    ['an entry', file => anEntry({ files: [file] })],
    ['an entry of an unknown kind', file => anEntry({ kind: 'newer', payload: { file } })],
    ['an entry that cannot be read', file => ({ file })],
  ])('stays for %s', async (_what, entryFor) => {
    expect(await isThereAfterLaunchWith(entryFor)).toBe(true);
  });
});
