import { inMemoryStorage } from '@test/device/storage';

import { ApiError } from '../services/apiError';
import { createLog } from './log';

test("a line names the place and the kind of failure, and not the error's message", async () => {
  const log = createLog(inMemoryStorage());

  log.record('reading chat', new SyntaxError('Unexpected "my secret"'));

  expect(await log.read()).toMatch(/^\S+ reading chat: SyntaxError$/);
});

test('being offline is not logged', async () => {
  const log = createLog(inMemoryStorage());

  log.record('sending', new ApiError('offline'));

  expect(await log.read()).toBe('');
});

test('only the last 200 lines are kept', async () => {
  const log = createLog(inMemoryStorage());

  for (let count = 0; count < 250; count++) log.record('sending', new ApiError('not_found'));

  expect((await log.read()).split('\n')).toHaveLength(200);
});
