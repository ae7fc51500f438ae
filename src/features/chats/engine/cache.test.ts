import { range } from 'es-toolkit';

import { BILAL } from '@test/builders';
import { anEngine, settle } from '@test/chatEngine';

const BURST = range(200).map(String);

test('a burst of 200 messages is saved in one write', async () => {
  const { device, chat } = await anEngine();
  const setItem = jest.spyOn(device.storage, 'setItem');

  for (const body of BURST) chat.write(BILAL, body);
  await settle(1000);

  expect(setItem).toHaveBeenCalledTimes(1);
});

test('the newest 60 messages show after a restart without a network', async () => {
  const phone = await anEngine();
  for (const body of BURST) phone.chat.write(BILAL, body);
  await phone.kill();
  phone.server.goDown();

  const { shown } = await anEngine(phone);

  expect(shown()).toEqual(BURST.slice(-60));
});
