import { screen } from '@testing-library/react-native';

import { ApiError, refusalOfDownload } from '@shared/services/apiError';
import { renderAlone, tap } from '@test/render';
import { aServer } from '@test/server';

import { DownloadDataScreen } from './DownloadDataScreen';

async function showScreen() {
  const server = aServer({ 'GET /me/export/size': { file_count: 2, size_bytes: 4096 } });

  return (await renderAlone(DownloadDataScreen, { server })).device.files;
}

function stopHalfway({ onProgress, signal }) {
  onProgress(2048);

  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new ApiError('offline'))),
  );
}

test('the finished zip opens the share sheet', async () => {
  const files = await showScreen();

  await tap('Download');

  expect(files.share).toHaveBeenCalledWith({
    uri: 'downloaded://export/tapri-data.zip',
    name: 'tapri-data.zip',
    mime: 'application/zip',
  });
});

test('an earlier zip is erased first, so it is never served again', async () => {
  const files = await showScreen();
  const steps = [];
  files.forgetDownloads.mockImplementation(async id => steps.push(`forget ${id}`));
  files.download.mockImplementation(async ({ id }) => steps.push(`download ${id}`));

  await tap('Download');

  expect(steps).toEqual(['forget export', 'download export']);
});

test('it shows how far it has come', async () => {
  const files = await showScreen();
  files.download.mockImplementation(stopHalfway);

  await tap('Download');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

test('Cancel stops it without an error', async () => {
  const files = await showScreen();
  files.download.mockImplementation(stopHalfway);
  await tap('Download');

  await tap('Cancel');

  expect(screen.getByRole('button', { name: 'Download' })).toBeVisible();
  expect(screen.queryByText("You're offline")).toBeNull();
});

test('a broken download says so and shares nothing', async () => {
  const files = await showScreen();
  files.download.mockRejectedValue(new ApiError('offline'));

  await tap('Download');

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(files.share).not.toHaveBeenCalled();
});

test('leaving the screen erases the zip', async () => {
  const files = await showScreen();
  await tap('Download');
  files.forgetDownloads.mockClear();

  screen.unmount();

  expect(files.forgetDownloads).toHaveBeenCalledWith('export');
});

test('one export too many says to try later', async () => {
  const files = await showScreen();
  files.download.mockRejectedValue(refusalOfDownload(429));

  await tap('Download');

  expect(screen.getByText(/Try again in a while/)).toBeVisible();
});
