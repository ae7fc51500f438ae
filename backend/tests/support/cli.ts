import { server } from './server';

/** Runs an operator command on the test's database, and returns the lines that it printed. */
export async function runCommand(createCommand, ...words: string[]) {
  const lines = [];
  const operator = {
    db: server.database.asOwner,
    mediaStore: server.mediaStore,
    print: line => lines.push(line),
  };

  await createCommand(work => work(operator)).parseAsync(words, { from: 'user' });
  return lines;
}
