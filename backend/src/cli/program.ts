import { Command } from 'commander';

import { actionsCommand, takeDownCommand } from './actions.command';
import { backupCommand } from './backup.command';
import { countsCommand } from './counts.command';
import { devotionalsCommand } from './devotionals.command';
import { membersCommand } from './members.command';
import { moderatorsCommand } from './moderators.command';
import { noticeCommand } from './notice.command';
import { pricesCommand } from './prices.command';
import { tilesCommand } from './tiles.command';
import { versesCommand } from './verses.command';
import { withOwner } from './withOwner';

export function createProgram(): Command {
  return new Command('tapri')
    .description('Operator commands. They need DATABASE_URL, and MEDIA_DIR or the S3 settings.')
    .addCommand(backupCommand())
    .addCommand(membersCommand(withOwner))
    .addCommand(moderatorsCommand(withOwner))
    .addCommand(takeDownCommand(withOwner))
    .addCommand(actionsCommand(withOwner))
    .addCommand(noticeCommand(withOwner))
    .addCommand(countsCommand(withOwner))
    .addCommand(tilesCommand(withOwner))
    .addCommand(pricesCommand(withOwner))
    .addCommand(devotionalsCommand(withOwner))
    .addCommand(versesCommand(withOwner));
}
