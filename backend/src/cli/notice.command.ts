import { textSchema } from '@tapri/contract';
import { Command } from 'commander';

import { postBulletin } from '../modules/bulletins/bulletins.service';
import { parseDaysUpTo, parseWith } from './arguments';
import { act, byOption } from './officially';
import type { WithOwner } from './withOwner';

const MAX_LENGTH = 500;
const MAX_DAYS = 90;
const DEFAULT_DAYS = 7;

const parseText = parseWith(
  textSchema.min(1).max(MAX_LENGTH),
  `Give 1 to ${MAX_LENGTH} characters.`,
);

export function noticeCommand(withOwner: WithOwner): Command {
  return new Command('notice')
    .description("post a notice to every member's Home")
    .argument('<text>', 'what it says', parseText)
    .option('--hindi <text>', 'what it says in Hindi', parseText)
    .option('--days <count>', 'how long it shows', parseDaysUpTo(MAX_DAYS), DEFAULT_DAYS)
    .addOption(byOption())
    .action((en: string, { hindi, days, by }: { hindi?: string; days: number; by: string }) =>
      withOwner(operator =>
        act(operator, by, official => postBulletin(official, { en, hi: hindi ?? en }, days)),
      ),
    );
}
