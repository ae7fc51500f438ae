import { handleSchema, type Profile } from '@tapri/contract';
import { Command, InvalidArgumentError } from 'commander';
import { eq } from 'drizzle-orm';

import { profiles } from '../modules/profiles/profiles.tables';
import type { WithOwner } from './withOwner';

export function moderatorsCommand(withOwner: WithOwner): Command {
  const command = new Command('moderators').description('choose who reviews reports');

  function setRole(handle: string, role: Profile['role']): Promise<void> {
    return withOwner(async ({ db }) => {
      const changed = await db.update(profiles).set({ role }).where(eq(profiles.handle, handle));
      if (!changed.rowCount) throw new Error(`There is no member @${handle}.`);
    });
  }

  command
    .command('list')
    .description("show every moderator's handle")
    .action(() =>
      withOwner(async ({ db, print }) => {
        const moderators = await db
          .select({ handle: profiles.handle })
          .from(profiles)
          .where(eq(profiles.role, 'moderator'))
          .orderBy(profiles.handle);

        for (const { handle } of moderators) print(`@${handle}`);
      }),
    );

  command
    .command('grant')
    .description('make a member a moderator')
    .argument('<handle>', "the member's handle", parseHandle)
    .action((handle: string) => setRole(handle, 'moderator'));

  command
    .command('remove')
    .description('take the role away')
    .argument('<handle>', "the member's handle", parseHandle)
    .action((handle: string) => setRole(handle, 'member'));

  return command;
}

function parseHandle(typed: string): string {
  const handle = handleSchema.safeParse(typed);
  if (!handle.success) throw new InvalidArgumentError('Give a handle, such as @meera.');

  return handle.data;
}
