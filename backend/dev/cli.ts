import { createProgram } from '../src/cli/program';
import { exitWithReason } from '../src/exit';
import { createDatabaseUnlessExists } from './databases';
import { DEV_CODE_SECRET, devSettings } from './settings';

// The operator's commands, on the database and files that `npm run dev` uses.
const { DATABASE_URL, MEDIA_DIR } = devSettings;

Object.assign(process.env, { DATABASE_URL, MEDIA_DIR, CODE_SECRET: DEV_CODE_SECRET });

createProgram()
  .hook('preAction', () => createDatabaseUnlessExists(DATABASE_URL))
  .parseAsync()
  .catch(exitWithReason);
