import { MAX_SUSPENSION_DAYS, newProfileSchema } from '@tapri/contract';
import { Command } from 'commander';
import { and, eq } from 'drizzle-orm';

import type { Queries } from '../db/database';
import { sessions } from '../modules/auth/auth.tables';
import { measureStorage } from '../modules/counts/counts.service';
import { attachments } from '../modules/media/media.tables';
import { actions, isSuspending } from '../modules/moderation/actions.tables';
import { correctProfile } from '../modules/moderation/corrections.service';
import { isOpen, reports } from '../modules/moderation/moderation.tables';
import { suspend } from '../modules/moderation/suspensions.service';
import { parseDaysUpTo, parseWith } from './arguments';
import { toMegabytes } from './counts.command';
import { describeActions, quote } from './describeActions';
import {
  actOnMember,
  byOption,
  findMember,
  MEMBER_HELP,
  reasonOption,
  type FoundMember,
  type Signed,
} from './officially';
import type { WithOwner } from './withOwner';

const parseBirthDate = parseWith(
  newProfileSchema.shape.birth_date,
  'Give a date such as 2004-06-15, of someone who is 13 or older.',
);

export function membersCommand(withOwner: WithOwner): Command {
  const command = new Command('members').description('look a member up, or act on their account');

  function addAction(name: string, description: string): Command {
    return command
      .command(name)
      .description(description)
      .argument('<member>', MEMBER_HELP)
      .addOption(reasonOption())
      .addOption(byOption());
  }

  function shutOut(
    typed: string,
    { by, ...suspension }: Signed & { days?: number },
  ): Promise<void> {
    return withOwner(operator =>
      actOnMember(operator, typed, by, (official, profile_id) =>
        suspend(official, operator.readCodeSecret(), { ...suspension, profile_id }),
      ),
    );
  }

  command
    .command('show')
    .description("show a member's account and record")
    .argument('<member>', MEMBER_HELP)
    .action((typed: string) =>
      withOwner(async ({ db, print }) => {
        for (const line of await describeMember(db, await findMember(db, typed))) print(line);
      }),
    );

  addAction('suspend', 'shut a member out for some days')
    .requiredOption('--days <count>', 'for how long', parseDaysUpTo(MAX_SUSPENSION_DAYS))
    .action(shutOut);

  addAction('ban', 'shut a member out for good').action(shutOut);

  addAction('birth-date', "correct a member's birth date")
    .argument('<date>', 'the right date, as YYYY-MM-DD', parseBirthDate)
    .action((typed: string, birth_date: string, { by, reason }: Signed) =>
      withOwner(operator =>
        actOnMember(operator, typed, by, (official, id) =>
          correctProfile(official, id, { birth_date }, reason),
        ),
      ),
    );

  return command;
}

/** Nothing of Vitals is here, not even whether the member uses it. */
async function describeMember(
  db: Queries,
  { profiles: profile, accounts: account }: FoundMember,
): Promise<string[]> {
  const isAboutThem = eq(actions.profile_id, profile.id);
  const isShutOut = (await db.$count(actions, and(isAboutThem, isSuspending))) > 0;

  const facts = {
    Id: profile.id,
    Handle: `@${profile.handle}`,
    Name: quote(profile.display_name),
    'Signs in with': account.identifier,
    Born: profile.birth_date,
    Role: profile.role,
    Status: isShutOut ? 'suspended or banned' : 'active',
    Joined: profile.created_at,
    'Last seen': profile.last_seen ?? 'never',
    'Terms version': account.terms_version ?? 'none recorded',
    Devices: await db.$count(sessions, eq(sessions.account_id, profile.id)),
    Files: toMegabytes(await measureStorage(db, eq(attachments.owner_id, profile.id))),
    'Open reports': await db.$count(reports, and(eq(reports.target_author_id, profile.id), isOpen)),
  };

  return [
    ...Object.entries(facts).map(([label, value]) => `${label}: ${value}`),
    ...(await describeActions(db, isAboutThem)),
  ];
}
