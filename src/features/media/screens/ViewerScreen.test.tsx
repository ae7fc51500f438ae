import { screen } from '@testing-library/react-native';

import { ApiError } from '@shared/services/apiError';
import { anAttachment, BILAL } from '@test/builders';
import { aDevice } from '@test/device';
import { renderAlone, tap, wait } from '@test/render';
import { aServer } from '@test/server';

import { ViewerScreen } from './ViewerScreen';

const PHOTO = anAttachment();
const params = { files: [PHOTO], index: 0 };

test('a photo that fails to load shows after Retry', async () => {
  const device = aDevice();
  device.files.download.mockRejectedValue(new ApiError('offline'));
  await renderAlone(ViewerScreen, { device, params });
  await wait(2000);
  device.files.download.mockResolvedValue('downloaded://sunset.jpg');

  await tap('Retry');

  expect(screen.getByRole('img', { name: 'sunset.jpg' })).toBeVisible();
});

test('a photo that is still downloading is saved after the member moves on to the next', async () => {
  const device = aDevice();
  device.files.download.mockImplementation(
    ({ id }) => new Promise(resolve => setTimeout(resolve, 5000, `downloaded://${id}`)),
  );
  await renderAlone(ViewerScreen, { device, params: { files: [PHOTO, anAttachment()], index: 0 } });

  await tap('Save to gallery');
  await tap('Next');
  await wait(5000);

  expect(device.files.saveToGallery.mock.calls).toMatchObject([
    [{ uri: `downloaded://${PHOTO.id}` }],
  ]);
});

test('a photo that is deleted for everyone leaves the open viewer', async () => {
  const server = aServer();
  const chat = server.addChat(BILAL);
  const message = chat.write(BILAL, null, { attachment: PHOTO });
  const { device } = await renderAlone(ViewerScreen, { server, params });
  device.files.download.mockRejectedValue(new ApiError('not_found'));

  chat.change(message, { attachment: null, deleted_for_all: true });
  await wait();

  expect(screen.getByText('This is no longer here')).toBeVisible();
});
