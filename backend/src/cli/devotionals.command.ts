import { idSchema, TRADITIONS, type Tradition } from '@tapri/contract';
import { Command, InvalidArgumentError, Option } from 'commander';
import { eq } from 'drizzle-orm';

import { addDevotional, listDevotionals } from '../modules/faith/devotionals.service';
import { devotionals } from '../modules/faith/faith.tables';
import { parseName, parsePath } from './arguments';
import { makeChange, type WithOwner } from './withOwner';

export function devotionalsCommand(withOwner: WithOwner): Command {
  const command = new Command('devotionals').description("change the Faith hub's recordings");

  command
    .command('list')
    .description('show every recording')
    .action(() =>
      withOwner(async operator => {
        for (const { id, tradition, title } of await listDevotionals(operator)) {
          operator.print([id, tradition ?? 'all', title].join('\t'));
        }
      }),
    );

  command
    .command('add')
    .description('add a recording')
    .argument('<file>', 'MP3, M4A, WAV or FLAC, up to 100 MB', parsePath)
    .requiredOption('--title <title>', 'what members see', parseName)
    .addOption(new Option('--tradition <name>', 'leave it out to suit all').choices(TRADITIONS))
    .action((path: string, fields: { title: string; tradition?: Tradition }) =>
      makeChange(withOwner, ({ db, mediaStore }) =>
        addDevotional(db, mediaStore, { path, ...fields }),
      ),
    );

  command
    .command('remove')
    .description('remove a recording and its file')
    .argument('<id>', 'as `list` shows it', parseId)
    .action((id: string) =>
      makeChange(withOwner, async ({ db }) => {
        const removed = await db.delete(devotionals).where(eq(devotionals.id, id));
        if (!removed.rowCount) throw new Error(`There is no recording "${id}".`);
      }),
    );

  return command;
}

function parseId(typed: string): string {
  const id = idSchema.safeParse(typed.trim());
  if (!id.success) throw new InvalidArgumentError('Give an id from `devotionals list`.');

  return id.data;
}
