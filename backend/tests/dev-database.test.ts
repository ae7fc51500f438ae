import { sql } from 'drizzle-orm';

import { createDatabaseUnlessExists } from '../dev/databases';
import { startScratchServer } from '../dev/devServer';
import { captureLogs } from './support/logs';

test('a scratch server that fails to start leaves no database', async () => {
  let database;
  async function prepare(options) {
    ({ database } = options);
    throw new Error('broken');
  }

  await expect(startScratchServer({ prepare, logger: captureLogs().logger })).rejects.toThrow(
    'broken',
  );

  await expect(database.asOwner.execute(sql`select 1`)).rejects.toMatchObject({
    cause: { message: expect.stringMatching(/^database .* does not exist/) },
  });
});

test.each(['pass#word', 'pass/word', 'pass?word'])(
  'the bare password %s is refused, with the way to write it',
  async password => {
    const url = `postgres://you:${password}@localhost:5432/tapri`;

    await expect(createDatabaseUnlessExists(url)).rejects.toThrow('write # as %23');
  },
);
