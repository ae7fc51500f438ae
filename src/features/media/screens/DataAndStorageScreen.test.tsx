import { act, fireEvent, screen } from '@testing-library/react-native';

import { anAttachment, BILAL } from '@test/builders';
import { aDevice } from '@test/device';
import { aPost, aServerWithPosts } from '@test/posts';
import { renderAlone, renderSignedIn, tap, wait } from '@test/render';

import { MAX_CACHE_BYTES, TRIM_DELAY_MS } from '../engine/cacheEngine';
import { DataAndStorageScreen } from './DataAndStorageScreen';

const MOMENT = aPost();
const WITH_PHOTO = { attachment: anAttachment() };

async function openChat(device, content) {
  const server = aServerWithPosts([MOMENT]);
  server.addChat(BILAL).write(BILAL, null, content);

  await renderSignedIn({ server, device });
  await tap(/Chats/, 'tab');
  await tap(/Bilal Khan/);
  await wait();
}

test.each([
  ['a photo', WITH_PHOTO],
  ["a shared Moment's photo", { post_id: MOMENT.id }],
])('with photos off for mobile data, %s waits for Wi-Fi after a restart', async (_, content) => {
  const { device } = await renderAlone(DataAndStorageScreen);
  fireEvent(screen.getAllByLabelText('Photos')[0], 'valueChange', false);
  await wait();
  screen.unmount();
  device.network.setState({ kind: 'cellular' });
  await openChat(device, content);
  expect(device.files.download).not.toHaveBeenCalled();

  act(() => device.network.setState({ kind: 'wifi' }));
  await wait();

  expect(device.files.download).toHaveBeenCalledTimes(1);
});

test('Clear frees the space that downloads used', async () => {
  const device = aDevice();
  await device.files.download({ id: 'photo', name: 'small.webp' });
  await renderAlone(DataAndStorageScreen, { device });
  expect(screen.getByText('1 KB')).toBeVisible();

  await tap('Clear');
  await tap('Clear downloads');
  await wait();

  expect(screen.getByText('0 KB')).toBeVisible();
});

test('a cache that outgrows its cap loses what was used longest ago', async () => {
  const device = aDevice();
  const bytes = MAX_CACHE_BYTES / 2;
  device.files.listDownloads.mockResolvedValue(
    [2, 1, 3].map(usedAt => ({ id: `day ${usedAt}`, bytes, usedAt })),
  );

  await openChat(device, WITH_PHOTO);
  await wait(TRIM_DELAY_MS);

  expect(device.files.forgetDownloads.mock.calls).toEqual([['day 1']]);
});
