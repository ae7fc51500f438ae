import { aPhoneIn } from '@test/device/locale';
import { renderAlone, tap } from '@test/render';

import { HelpScreen } from './HelpScreen';

test("a page opens in the app's language", async () => {
  const { device } = await renderAlone(HelpScreen, { device: aPhoneIn('hi') });

  await tap('शर्तें');

  expect(device.links.open).toHaveBeenCalledWith('https://tapri.test/terms?lang=hi');
});

test("the phone's log can be shared, with the app's version", async () => {
  const { device } = await renderAlone(HelpScreen);
  await device.storage.setItem('log', 'sending: TypeError');

  await tap("Share this phone's log");

  expect(device.links.shareText).toHaveBeenCalledWith('Tapri 1.0 (1)\nsending: TypeError');
});
