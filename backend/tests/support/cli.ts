import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { server } from './server';

/** Runs an operator command on the test's database, and returns the lines that it printed. */
export async function runCommand(createCommand, ...words: string[]) {
  const lines = [];
  const operator = {
    ...server,
    db: server.database.asOwner,
    readCodeSecret: () => server.codeSecret,
    print: line => lines.push(line),
  };

  await createCommand(work => work(operator)).parseAsync(words, { from: 'user' });
  return lines;
}

/** Hands `work` the path of a file with that content, which lasts only as long. */
export async function withFile(content: string | Buffer, work) {
  const folder = await mkdtemp(path.join(tmpdir(), 'tapri-import-'));
  const file = path.join(folder, 'file');
  await writeFile(file, content);

  return work(file).finally(() => rm(folder, { recursive: true }));
}
