import { screen } from '@testing-library/react-native';

import { BILAL } from '@test/builders';
import { renderAlone, tap } from '@test/render';
import { aList, aServer } from '@test/server';

import { ContactsScreen } from './ContactsScreen';

async function checkContacts(numbers) {
  const server = aServer({ 'POST /contacts/match': aList([BILAL]) });
  const { device } = await renderAlone(ContactsScreen, { server });

  device.contacts.readPhoneNumbers.mockResolvedValue(numbers);
  await tap('Check my contacts');
  return server;
}

test('nothing is asked for before the member agrees', async () => {
  const { device } = await renderAlone(ContactsScreen);

  expect(device.permissions.request).not.toHaveBeenCalledWith('contacts');
});

test('each real number is sent once', async () => {
  const server = await checkContacts(['98765 43210', '+919876543210', '*121#']);

  expect(server.received('POST /contacts/match')).toEqual([{ numbers: ['+919876543210'] }]);
});

test('the people found are listed', async () => {
  await checkContacts(['98765 43210']);

  expect(screen.getByText('Bilal Khan')).toBeVisible();
});

test('without the permission the screen leads to settings, and reads nothing', async () => {
  const { device } = await renderAlone(ContactsScreen);
  device.permissions.request.mockResolvedValue(false);

  await tap('Check my contacts');
  await tap('Open settings');

  expect(device.permissions.openSettings).toHaveBeenCalled();
  expect(device.contacts.readPhoneNumbers).not.toHaveBeenCalled();
});
