import { Command } from 'commander';

import { exitWithReason } from '../exit';
import { tilesCommand } from './tiles.command';
import { withOwner } from './withOwner';

new Command('tapri')
  .description('Operator commands. They need the settings DATABASE_URL and MEDIA_DIR.')
  .addCommand(tilesCommand(withOwner))
  .parseAsync()
  .catch(exitWithReason);
