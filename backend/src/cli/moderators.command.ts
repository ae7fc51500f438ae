import type { Profile } from '@tapri/contract';
import { Command } from 'commander';
import { eq } from 'drizzle-orm';

import { correctProfile } from '../modules/moderation/corrections.service';
import { profiles } from '../modules/profiles/profiles.tables';
import { actOnMember, byOption, MEMBER_HELP, reasonOption, type Signed } from './officially';
import type { WithOwner } from './withOwner';

export function moderatorsCommand(withOwner: WithOwner): Command {
  const command = new Command('moderators').description('choose who reviews reports');

  function addRoleChange(name: string, description: string, role: Profile['role']): void {
    command
      .command(name)
      .description(description)
      .argument('<member>', MEMBER_HELP)
      .addOption(reasonOption().default(`Made a ${role}`))
      .addOption(byOption())
      .action((typed: string, { by, reason }: Signed) =>
        withOwner(operator =>
          actOnMember(operator, typed, by, (official, id) =>
            correctProfile(official, id, { role }, reason),
          ),
        ),
      );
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
  addRoleChange('grant', 'make a member a moderator', 'moderator');
  addRoleChange('remove', 'take the role away', 'member');

  return command;
}
