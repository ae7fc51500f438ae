import { createDatabaseUnlessExists } from '../dev/databases';

test.each(['pass#word', 'pass/word', 'pass?word'])(
  'the bare password %s is refused, with the way to write it',
  async password => {
    const url = `postgres://you:${password}@localhost:5432/tapri`;

    await expect(createDatabaseUnlessExists(url)).rejects.toThrow('write # as %23');
  },
);
