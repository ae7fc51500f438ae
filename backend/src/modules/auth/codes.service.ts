import { createHmac, randomInt } from 'node:crypto';

import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  isEmail,
  type CodeAttempt,
  type ErrorCode,
} from '@tapri/contract';
import { eq, sql } from 'drizzle-orm';

import { describeError } from '../../config/logger';
import type { Context } from '../../context';
import { minutesFromNow } from '../../db/columns';
import type { Queries } from '../../db/database';
import { Refusal } from '../../errors';
import { signInCodes } from './auth.tables';

const MAX_WRONG_TRIES = 5;
const LOCK_MINUTES = 10;

/** A new code replaces the last one, and leaves the count of wrong tries and any lock alone. */
export async function issueCode(context: Context, identifier: string): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = {
    code_hash: hashCode(context.codeSecret, { identifier, code }),
    expires_at: minutesFromNow(CODE_LIFETIME_MINUTES),
  };

  // A code that could not be sent must not replace one that was.
  await deliverCode(context, identifier, code);
  await context.database.asOwner
    .insert(signInCodes)
    .values({ identifier, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.identifier, set: fresh });
}

export async function redeemCode(context: Context, attempt: CodeAttempt): Promise<void> {
  const hash = hashCode(context.codeSecret, attempt);

  // The refusal leaves the transaction as a value, because throwing would undo the wrong try.
  const refusal = await context.database.withConnection(owner =>
    owner.transaction(db => checkCode(db, attempt.identifier, hash)),
  );
  if (refusal) throw new Refusal(refusal);
}

async function checkCode(db: Queries, identifier: string, hash: string): Promise<ErrorCode | null> {
  const thisCode = eq(signInCodes.identifier, identifier);
  const [stored] = await db
    .select({
      wrong_tries: signInCodes.wrong_tries,
      isLocked: sql<boolean | null>`${signInCodes.locked_until} > now()`,
      isExpired: sql<boolean>`${signInCodes.expires_at} <= now()`,
      matches: sql<boolean>`${signInCodes.code_hash} = ${hash}`,
    })
    .from(signInCodes)
    .where(thisCode)
    .for('update');

  if (!stored) return 'wrong_code';
  if (stored.isLocked) return 'identifier_locked';
  if (stored.isExpired) return 'code_expired';

  if (stored.matches) {
    await db.delete(signInCodes).where(thisCode);
    return null;
  }

  const wrong_tries = stored.wrong_tries + 1;
  if (wrong_tries < MAX_WRONG_TRIES) {
    await db.update(signInCodes).set({ wrong_tries }).where(thisCode);
    return 'wrong_code';
  }

  const lock = { wrong_tries: 0, locked_until: minutesFromNow(LOCK_MINUTES) };
  await db.update(signInCodes).set(lock).where(thisCode);
  return 'identifier_locked';
}

async function deliverCode(
  { mail, sms, logger, rateLimits }: Context,
  to: string,
  code: string,
): Promise<void> {
  const text = `${code} is your Tapri code. It works for ${CODE_LIFETIME_MINUTES} minutes. Never share it.`;

  try {
    if (isEmail(to)) await mail.send({ to, subject: 'Your Tapri code', text });
    else await sms.send({ to, text });
  } catch (error) {
    logger.error('sign-in code not sent', describeError(error));
    await rateLimits.codesPerIdentifier.reward(to);
    throw new Refusal('code_not_sent');
  }
}

function hashCode(secret: string, { identifier, code }: CodeAttempt): string {
  return createHmac('sha256', secret).update(`${identifier}:${code}`).digest('hex');
}
