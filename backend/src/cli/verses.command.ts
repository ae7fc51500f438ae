import { TRADITIONS, type Tradition } from '@tapri/contract';
import { Argument, Command, Option } from 'commander';
import { eq } from 'drizzle-orm';

import { verses } from '../modules/faith/faith.tables';
import { readVerses } from '../modules/faith/verseFile';
import { replaceVerses } from '../modules/faith/verses.service';
import { parseName, parsePath } from './arguments';
import { readImport } from './readImport';
import { makeChange, type WithOwner } from './withOwner';

const MAX_FILE_MEGABYTES = 50;

export function versesCommand(withOwner: WithOwner): Command {
  const command = new Command('verses').description("change the Faith hub's verses");

  command
    .command('import')
    .description("replace a tradition's verses with those in a file")
    .argument(
      '<file>',
      'CSV or TSV: reference, original, transliteration, meaning, credit',
      parsePath,
    )
    .addOption(new Option('--tradition <name>').choices(TRADITIONS).makeOptionMandatory())
    .option('--credit <text>', 'the credit of each row that has none', parseName)
    .action((file: string, { tradition, credit }: { tradition: Tradition; credit?: string }) =>
      withOwner(async ({ db, print }) => {
        const read = await readImport(file, MAX_FILE_MEGABYTES, bytes => readVerses(bytes, credit));

        await replaceVerses(db, tradition, read);
        print(`${tradition}: ${read.length} imported.`);
      }),
    );

  command
    .command('list')
    .description("show each tradition's number of imported verses")
    .action(() =>
      withOwner(async ({ db, print }) => {
        for (const tradition of TRADITIONS) {
          print([tradition, await db.$count(verses, eq(verses.tradition, tradition))].join('\t'));
        }
      }),
    );

  command
    .command('remove')
    .description("remove a tradition's imported verses, which brings back the bundled ones")
    .addArgument(new Argument('<tradition>').choices(TRADITIONS))
    .action((tradition: Tradition) =>
      makeChange(withOwner, ({ db }) => replaceVerses(db, tradition, [])),
    );

  return command;
}
