import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { Command } from 'commander';

import { readStorageSettings } from '../config/settings';
import { withBackupLock } from '../db/locks';

export function backupCommand(): Command {
  return new Command('backup')
    .description('Run the steps of a backup, and keep every file until they have finished.')
    .argument('<steps>', 'a shell command that dumps the database and then copies the files')
    .action((steps: string) =>
      withBackupLock(readStorageSettings(process.env).DATABASE_URL, () => run(steps)),
    );
}

async function run(steps: string): Promise<void> {
  // npm moves into the workspace, and names the operator's own folder in INIT_CWD.
  const shell = spawn(steps, { shell: true, stdio: 'inherit', cwd: process.env.INIT_CWD });

  await once(shell, 'exit');
  if (shell.exitCode !== 0) throw new Error('The backup failed, because one of its steps did.');
}
