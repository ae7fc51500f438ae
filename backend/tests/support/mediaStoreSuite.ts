import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';

import type { MediaStore } from '../../src/adapters/mediaStore';
import { aMember } from './builders';
import { aPhoto, download, upload } from './files';

/** What every media store must do, alone and behind the test file's server. */
export function testMediaStore(store: () => MediaStore) {
  async function aKeyHolding(bytes: Buffer) {
    const key = randomUUID();
    await store().write(key, Readable.from([bytes]));

    return key;
  }

  test.each([0, 1, 12_000_000])('%i bytes come back as they went in', async size => {
    const bytes = randomBytes(size);

    const stored = await buffer(await store().read(await aKeyHolding(bytes)));

    expect(stored.equals(bytes)).toBe(true);
  });

  test('a range includes both its ends', async () => {
    const key = await aKeyHolding(Buffer.from('0123456789'));

    expect(await text(await store().read(key, { start: 2, end: 5 }))).toBe('2345');
  });

  test('what is removed cannot be read', async () => {
    const key = await aKeyHolding(Buffer.from('notes'));

    await store().remove(key);

    await expect(store().read(key)).rejects.toHaveProperty('code', 'ENOENT');
  });

  test('a copy outlives its original', async () => {
    const [key, copy] = [await aKeyHolding(Buffer.from('notes')), randomUUID()];

    await store().copy(key, copy);
    await store().remove(key);

    expect(await text(await store().read(copy))).toBe('notes');
  });

  test('removing what is not there does nothing', async () => {
    await expect(store().remove(randomUUID())).resolves.toBeUndefined();
  });

  test("a folder's keys are listed from a given one on", async () => {
    const folder = `${randomUUID()}/`;
    for (const name of ['1', '2', '3']) await store().write(folder + name, Readable.from([]));

    const keys = await store().list(folder, `${folder}1`);

    expect(keys.sort()).toEqual([`${folder}2`, `${folder}3`]);
  });

  test('a write fails when its source does', async () => {
    async function* breakOff() {
      yield Buffer.from('half');
      throw new Error('The source broke.');
    }

    await expect(store().write(randomUUID(), Readable.from(breakOff()))).rejects.toThrow('broke');
  });

  test("a member's upload lands in the store", async () => {
    const { id } = await upload(await aMember(), Buffer.from('notes'));

    expect(await text(await store().read(id))).toBe('notes');
  });

  test("a photo's small version is served", async () => {
    const asha = await aMember();
    const { url } = await upload(asha, await aPhoto().toBuffer());

    expect((await download(asha, `${url}?size=small`)).type).toBe('image/webp');
  });

  test('a stranger cannot download a file', async () => {
    const { url } = await upload(await aMember(), Buffer.from('notes'));

    expect((await download(await aMember(), url)).status).toBe(404);
  });
}
