import { range } from 'es-toolkit';

import { inMemoryStorage } from '@test/device/storage';
import { aReleasedStorage } from '@test/released/phone';

import { createLog } from '../log';
import { createStorage } from '../storage';
import { migrate } from './index';

async function aReleasedPhone() {
  return { storage: await aReleasedStorage(), history: inMemoryStorage() };
}

function launch({ storage, history }) {
  const log = createLog(inMemoryStorage());

  return migrate(createStorage(storage, log), createStorage(history, log));
}

async function savedOn({ storage }) {
  const keys = (await storage.getAllKeys()).sort();

  return Promise.all(keys.map(async key => [key, await storage.getItem(key)]));
}

test.each(range(10))('a migration that is cut off after %i writes ends the same', async writes => {
  const [whole, cut] = [await aReleasedPhone(), await aReleasedPhone()];
  await launch(whole);
  const setItem = jest.fn().mockRejectedValue(new Error('killed'));
  range(writes).forEach(() => setItem.mockImplementationOnce(cut.storage.setItem));
  await expect(launch({ ...cut, storage: { ...cut.storage, setItem } })).rejects.toThrow('killed');

  await launch(cut);

  expect(await savedOn(cut)).toEqual(await savedOn(whole));
});
