import { Command } from 'commander';

import { exitWithReason } from '../exit';
import { backupCommand } from './backup.command';
import { devotionalsCommand } from './devotionals.command';
import { moderatorsCommand } from './moderators.command';
import { pricesCommand } from './prices.command';
import { tilesCommand } from './tiles.command';
import { versesCommand } from './verses.command';
import { withOwner } from './withOwner';

new Command('tapri')
  .description('Operator commands. They need DATABASE_URL, and MEDIA_DIR or the S3 settings.')
  .addCommand(backupCommand())
  .addCommand(moderatorsCommand(withOwner))
  .addCommand(tilesCommand(withOwner))
  .addCommand(pricesCommand(withOwner))
  .addCommand(devotionalsCommand(withOwner))
  .addCommand(versesCommand(withOwner))
  .parseAsync()
  .catch(exitWithReason);
