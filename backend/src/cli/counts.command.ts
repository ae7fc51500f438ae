import { Command } from 'commander';

import { measureStorage, noteActiveMembers, readFigures } from '../modules/counts/counts.service';
import { parseDaysUpTo } from './arguments';
import type { WithOwner } from './withOwner';

const MAX_DAYS = 366;
const DEFAULT_DAYS = 7;
const COLUMN_WIDTH = 12;

export function countsCommand(withOwner: WithOwner): Command {
  return new Command('counts')
    .description("show sign-ups, active members, texts and storage, by India's days")
    .option('--days <count>', 'how many days', parseDaysUpTo(MAX_DAYS), DEFAULT_DAYS)
    .action(({ days }: { days: number }) =>
      withOwner(async ({ db, print }) => {
        await noteActiveMembers(db);
        const figures = await readFigures(db, days);

        print(toRow('Day', 'Sign-ups', 'Active', 'Texts', 'Files added'));
        for (const { day, signUps, activeMembers, texts, bytesAdded } of figures) {
          print(toRow(day, signUps, activeMembers, texts, toMegabytes(bytesAdded)));
        }
        print(`Files in all: ${toMegabytes(await measureStorage(db))}`);
      }),
    );
}

export function toMegabytes(bytes: number): string {
  return `${(bytes / 2 ** 20).toFixed(1)} MB`;
}

function toRow(...cells: (string | number)[]): string {
  return cells
    .map(cell => String(cell).padEnd(COLUMN_WIDTH))
    .join('')
    .trimEnd();
}
