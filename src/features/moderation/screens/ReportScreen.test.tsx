import { BILAL } from '@test/builders';
import { aPhoneIn } from '@test/device/locale';
import { renderAlone, tap } from '@test/render';

import { ReportScreen } from './ReportScreen';

test('a reason picked in Hindi is sent in English', async () => {
  const params = { target: { target_type: 'post', target_id: 'post' }, authorId: BILAL.id };
  const { server } = await renderAlone(ReportScreen, { params, device: aPhoneIn('hi') });

  await tap('स्पैम', 'radio');
  await tap('रिपोर्ट भेजें');

  expect(server.received('POST /reports')).toMatchObject([{ reason: 'Spam' }]);
});
