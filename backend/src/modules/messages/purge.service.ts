import { withoutMentionsOf } from '@tapri/contract';
import { and, eq, inArray, isNotNull, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import type { Queries } from '../../db/database';
import { balances } from '../bills/bills.tables';
import { raiseRevision } from '../revisions/revisions.service';
import { mentionsMember } from './mentions.service';
import { messages } from './messages.tables';
import { messageResponses } from './responses.tables';
import { fillInWords } from './words.service';

type Change = (db: Queries, matches: SQL | undefined, revision: number) => Promise<unknown>;

export function eraseMessage(db: Queries, id: string): Promise<void> {
  return changeInEachChat(db, eq(messages.id, id), erase);
}

/** A caption stays. */
export async function takeFilesOutOfMessages(db: Queries, memberId: string): Promise<void> {
  const holdsTheirFile = and(eq(messages.sender_id, memberId), isNotNull(messages.attachment_id));

  await changeInEachChat(db, and(holdsTheirFile, isNull(messages.body)), erase);
  await changeInEachChat(db, holdsTheirFile, (transaction, matches, revision) =>
    transaction
      .update(messages)
      .set({ attachment_id: null, words: null, long_words: null, revision })
      .where(matches),
  );
  // The words held the file's name.
  await fillInWords(db);
}

/** The amounts stay, so that nobody's balance changes. */
export async function removeUpiIds(db: Queries, memberId: string): Promise<void> {
  const holdsTheirId = and(eq(messages.sender_id, memberId), sql`${messages.card} ? 'upi_id'`);

  await db.update(balances).set({ upi_id: null }).where(eq(balances.profile_id, memberId));
  await changeInEachChat(db, holdsTheirId, (transaction, matches, revision) =>
    transaction
      .update(messages)
      .set({ card: sql`${messages.card} - 'upi_id'`, revision })
      .where(matches),
  );
}

/** A paid mark stays, so that a settled share does not look owed again. */
export function removeReactionsAndAnswers(db: Queries, memberId: string): Promise<void> {
  const { message_id, profile_id, emoji, choices, paid } = messageResponses;
  const isMoreThanPaid = or(isNotNull(emoji), isNotNull(choices), not(paid));
  const respondedTo = db
    .select({ message_id })
    .from(messageResponses)
    .where(and(eq(profile_id, memberId), isMoreThanPaid));

  return changeInEachChat(db, inArray(messages.id, respondedTo), async (transaction, matches) => {
    const inThisChat = transaction.select({ id: messages.id }).from(messages).where(matches);
    const isTheirs = and(eq(profile_id, memberId), inArray(message_id, inThisChat));

    await transaction.update(messageResponses).set({ emoji: null, choices: null }).where(isTheirs);
    await transaction.delete(messageResponses).where(and(isTheirs, not(paid)));
  });
}

/** Their handle does not stay in other people's messages. */
export async function eraseMessageMentions(db: Queries, memberId: string): Promise<void> {
  await changeInEachChat(db, mentionsMember(memberId), async (transaction, matches, revision) => {
    for (const message of await transaction.select().from(messages).where(matches)) {
      const [theirs, others] = partition(
        message.mentions ?? [],
        one => one.profile_id === memberId,
      );
      const body = withoutMentionsOf(message.body ?? '', theirs);
      const mentions = others.length > 0 ? others : null;

      await transaction
        .update(messages)
        .set({ body, mentions, words: null, long_words: null, revision })
        .where(eq(messages.id, message.id));
    }
  });
  await fillInWords(db);
}

const erase: Change = (db, matches, revision) =>
  db.update(messages).set({ deleted_for_all: true, revision }).where(matches);

/** Changes each chat's matching messages under a new revision, so that other phones follow. */
async function changeInEachChat(
  db: Queries,
  filter: SQL | undefined,
  change: Change,
): Promise<void> {
  const chats = await db
    .selectDistinct({ id: messages.conversation_id })
    .from(messages)
    .where(filter);

  for (const chat of chats) {
    await db.transaction(async transaction => {
      const { revision } = await raiseRevision({ db: transaction }, chat.id);

      await change(transaction, and(filter, eq(messages.conversation_id, chat.id)), revision);
    });
  }
}
