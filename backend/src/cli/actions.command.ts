import { contentTypeSchema } from '@tapri/contract';
import { Command } from 'commander';
import { eq } from 'drizzle-orm';

import { actOfficially, type Official } from '../modules/moderation/actions.service';
import { actions, type Action } from '../modules/moderation/actions.tables';
import { isAppealWaiting, undoAction, upholdAction } from '../modules/moderation/reviews.service';
import { takeDown } from '../modules/moderation/verdicts.service';
import { parseId } from './arguments';
import { describeActions } from './describeActions';
import { act, byOption, reasonOption, type Signed } from './officially';
import { makeChange, type WithOwner } from './withOwner';

export function takeDownCommand(withOwner: WithOwner): Command {
  return new Command('take-down')
    .description('hide a post, comment or message')
    .argument('<id>', 'its id', parseId)
    .addOption(reasonOption())
    .addOption(byOption())
    .action((id: string, { by, reason }: Signed) =>
      withOwner(operator => act(operator, by, official => takeDownById(official, id, reason))),
    );
}

export function actionsCommand(withOwner: WithOwner): Command {
  const command = new Command('actions').description(
    'see or undo what moderators and operators did',
  );

  function addReview(name: string, description: string, review: typeof undoAction): void {
    command
      .command(name)
      .description(description)
      .argument('<id>', "the action's id", parseId)
      .addOption(reasonOption())
      .addOption(byOption())
      .action((id: string, { by, reason }: Signed) =>
        makeChange(withOwner, async operator => {
          const found = await operator.db.$count(actions, eq(actions.id, id));
          if (found === 0) throw new Error(`There is no action ${id}.`);

          await actOfficially(operator, { operator: by }, official => review(official, id, reason));
        }),
      );
  }

  command
    .command('list')
    .description('show the latest 100')
    .option('--appealed', 'only those with an appeal waiting')
    .action(({ appealed }: { appealed?: boolean }) =>
      withOwner(async ({ db, print }) => {
        for (const line of await describeActions(db, appealed ? isAppealWaiting : undefined))
          print(line);
      }),
    );
  addReview('undo', 'reverse an action', undoAction);
  addReview('uphold', 'turn down the appeal against one', upholdAction);

  return command;
}

async function takeDownById(
  official: Official,
  target_id: string,
  reason: string,
): Promise<Action> {
  for (const target_type of contentTypeSchema.options) {
    const action = await takeDown(official, { target_type, target_id, reason });
    if (action) return action;
  }

  throw new Error(`No post, comment or message with the id ${target_id} is showing.`);
}
