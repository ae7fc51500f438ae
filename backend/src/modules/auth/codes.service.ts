import { createHmac, randomInt } from 'node:crypto';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES, isEmail, type CodeAttempt } from '@tapri/contract';
import { eq, sql } from 'drizzle-orm';

import { describeError } from '../../config/logger';
import { CODE_TEXT } from '../../config/smsSettings';
import type { Context } from '../../context';
import { minutesFromNow } from '../../db/columns';
import type { Queries } from '../../db/database';
import { Refusal, Wait } from '../../errors';
import { signInCodes } from './auth.tables';
import { textCode, type CodeDelivery } from './sms.service';

const MAX_WRONG_TRIES = 5;
const LOCK_MINUTES = 10;

/** Seconds, or 0 without a lock. */
const lockedFor = sql<number>`greatest(ceil(extract(epoch from ${signInCodes.locked_until} - now())), 0)::int`;

/** A new code replaces the last one, and leaves the count of wrong tries alone. */
export async function issueCode(
  context: Context,
  identifier: string,
  address: string,
): Promise<void> {
  await refuseWhileLocked(context.database.asOwner, identifier);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = {
    code_hash: hashCode(context.codeSecret, { identifier, code }),
    expires_at: minutesFromNow(CODE_LIFETIME_MINUTES),
  };

  // A code that could not be sent must not replace one that was.
  await deliverCode(context, { to: identifier, code, address });
  await context.database.asOwner
    .insert(signInCodes)
    .values({ identifier, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.identifier, set: fresh });
}

export async function redeemCode(context: Context, attempt: CodeAttempt): Promise<void> {
  const hash = hashCode(context.codeSecret, attempt);

  // The refusal leaves the transaction as a value, because throwing would undo the wrong try.
  const refusal = await context.database.inTransaction(db =>
    checkCode(db, attempt.identifier, hash),
  );
  if (refusal) throw refusal;
}

async function refuseWhileLocked(db: Queries, identifier: string): Promise<void> {
  const [stored] = await db
    .select({ lockedFor })
    .from(signInCodes)
    .where(eq(signInCodes.identifier, identifier));

  if (stored?.lockedFor) throw new Wait('identifier_locked', stored.lockedFor);
}

async function checkCode(db: Queries, identifier: string, hash: string): Promise<Refusal | null> {
  const thisCode = eq(signInCodes.identifier, identifier);
  const [stored] = await db
    .select({
      wrong_tries: signInCodes.wrong_tries,
      lockedFor,
      isExpired: sql<boolean>`${signInCodes.expires_at} <= now()`,
      matches: sql<boolean>`${signInCodes.code_hash} = ${hash}`,
    })
    .from(signInCodes)
    .where(thisCode)
    .for('update');

  if (!stored) return new Refusal('wrong_code');
  if (stored.lockedFor) return new Wait('identifier_locked', stored.lockedFor);
  if (stored.isExpired) return new Refusal('code_expired');

  if (stored.matches) {
    await db.delete(signInCodes).where(thisCode);
    return null;
  }

  const wrong_tries = stored.wrong_tries + 1;
  if (wrong_tries < MAX_WRONG_TRIES) {
    await db.update(signInCodes).set({ wrong_tries }).where(thisCode);
    return new Refusal('wrong_code');
  }

  const lock = { wrong_tries: 0, locked_until: minutesFromNow(LOCK_MINUTES) };
  await db.update(signInCodes).set(lock).where(thisCode);
  return new Wait('identifier_locked', LOCK_MINUTES * 60);
}

async function deliverCode(context: Context, delivery: CodeDelivery): Promise<void> {
  const { mail, logger, rateLimits } = context;
  const { to, code } = delivery;
  const text = CODE_TEXT.replace('{code}', code);

  try {
    if (isEmail(to)) await mail.send({ to, subject: 'Your Tapri code', text });
    else await textCode(context, delivery);
  } catch (error) {
    await rateLimits.codesPerIdentifier.reward(to);
    if (error instanceof Refusal) throw error;

    logger.error('sign-in code not sent', describeError(error));
    throw new Refusal('code_not_sent');
  }
}

function hashCode(secret: string, { identifier, code }: CodeAttempt): string {
  return createHmac('sha256', secret).update(`${identifier}:${code}`).digest('hex');
}
