import { screen } from '@testing-library/react-native';

import { BILAL } from '@test/builders';
import { openGroup } from '@test/chats';
import { tap } from '@test/render';

async function pickMyLocation() {
  const { chat, device } = await openGroup(({ write }) => write(BILAL, 'where are you?'));
  device.locator.readPosition.mockResolvedValue({ lat: 12.9715987, lng: 77.5945627 });

  await tap('Attach');
  await tap('Place or my location');
  await tap(/Use my location/);
  return chat;
}

test('a location is shown before anything is sent', async () => {
  const chat = await pickMyLocation();

  expect(screen.getByText('12.9716, 77.5946')).toBeVisible();
  expect(chat.messages).toHaveLength(1);
});

test('what is sent is no more exact than what was shown', async () => {
  const chat = await pickMyLocation();

  await tap('Send place');

  expect(chat.messages[0].card).toEqual({
    kind: 'place',
    name: 'My location',
    lat: 12.9716,
    lng: 77.5946,
  });
});
