import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@shared/services/apiError';
import { BILAL } from '@test/builders';
import { aPhoneIn } from '@test/device/locale';
import { flip, renderAlone, tap, wait } from '@test/render';
import { aRefusal, aServer } from '@test/server';

import { ReportScreen } from './ReportScreen';

function reportBilal({ answer = {}, device } = {}) {
  const params = { target: { target_type: 'profile', target_id: BILAL.id }, authorId: BILAL.id };
  const server = aServer({ 'POST /reports': answer, [`GET /profiles/${BILAL.id}`]: BILAL });

  return renderAlone(ReportScreen, { params, server, device });
}

test('a reason picked in Hindi is sent in English', async () => {
  const { server } = await reportBilal({ device: aPhoneIn('hi') });

  await tap('स्पैम', 'radio');
  await tap('रिपोर्ट भेजें');

  expect(server.received('POST /reports')).toMatchObject([{ reason: 'Spam' }]);
});

test('a report can block in the same step, and shares no messages unasked', async () => {
  const { server } = await reportBilal();

  await tap('Spam', 'radio');
  await flip(`Also block ${BILAL.display_name}`);
  await tap('Send report');

  expect(server.received('POST /reports')).toMatchObject([{ block: true, include_context: false }]);
});

test('self-harm offers a call to Tele-MANAS', async () => {
  const { device } = await reportBilal();

  await tap('Suicide or self-harm', 'radio');
  await tap('Call 14416');

  expect(device.links.open).toHaveBeenCalledWith('tel:14416');
});

test('a report made offline says that it waits, and goes on reconnect', async () => {
  const { server } = await reportBilal();
  server.goDown();
  await tap('Spam', 'radio');
  await tap('Send report');
  expect(screen.getByText(/as soon as you're online/)).toBeVisible();

  server.comeBack();
  await wait();

  expect(server.received('POST /reports')).toHaveLength(1);
});

test('a refused report is not thanked for', async () => {
  await reportBilal({ answer: aRefusal('not_found') });

  await tap('Spam', 'radio');
  await tap('Send report');

  expect(screen.queryByText('Thanks for telling us')).toBeNull();
});

test('the thanks stay when something else is refused', async () => {
  const { session } = await reportBilal();
  await tap('Spam', 'radio');
  await tap('Send report');

  act(() => session.outbox.discard('a like', new ApiError('not_found')));

  expect(screen.getByText('Thanks for telling us')).toBeVisible();
});
