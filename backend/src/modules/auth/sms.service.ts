import { countryOf } from '@tapri/contract';

import { describeError } from '../../config/logger';
import type { Context } from '../../context';
import type { Queries } from '../../db/database';
import { Refusal } from '../../errors';
import { addTexts } from '../counts/counts.service';
import { findAccountId } from './accounts.service';
import { keyedHash } from './keyedHash';

const RESERVED_SHARE = 0.25;
const WARNING_SHARE = 0.5;

export interface CodeDelivery {
  to: string;
  code: string;
  /** The network address that asked for it. */
  address: string;
}

interface Claim {
  /** Only the part of the budget that is kept for existing accounts is left. */
  isOnReserve: boolean;
  isGranted: boolean;
}

/** Texts a code within the day's limits, which the database counts so that a restart keeps them. */
export async function textCode(context: Context, text: CodeDelivery): Promise<void> {
  const { database, logger, smsRules } = context;

  if (!smsRules.SMS_COUNTRIES.includes(countryOf(text.to) ?? '')) {
    throw new Refusal('sms_country', { identifier: 'sms_country' });
  }

  const { isOnReserve, isGranted } = await database.inTransaction(db => claim(db, context, text));
  if (!isOnReserve) return send(context, text);
  if (!isGranted) return;

  // Nobody waits for this text, or the answer's delay would show who has an account.
  send(context, text).catch((error: unknown) =>
    logger.error('sign-in code not sent', describeError(error)),
  );
}

async function claim(db: Queries, context: Context, { to, address }: CodeDelivery): Promise<Claim> {
  const { smsRules, codeSecret, logger } = context;
  const budget = smsRules.SMS_DAILY_BUDGET;
  const openToAll = budget - Math.floor(budget * RESERVED_SHARE);
  const hasAccount = (await findAccountId(db, to)) !== undefined;

  const toNumber = await addTexts(db, 1, keyedHash(codeSecret, to));
  const fromAddress = await addTexts(db, 1, keyedHash(codeSecret, address));
  if (toNumber > smsRules.SMS_DAILY_PER_NUMBER || fromAddress > smsRules.SMS_DAILY_PER_ADDRESS) {
    throw new Refusal('sms_limit');
  }

  const sentBefore = await addTexts(db, 0);
  if (sentBefore >= budget) throw new Refusal('sms_unavailable');

  const isOnReserve = sentBefore >= openToAll;
  const isGranted = hasAccount || !isOnReserve;
  const sent = await addTexts(db, isGranted ? 1 : 0);

  const warning = {
    [Math.ceil(budget * WARNING_SHARE)]: 'half of the SMS budget is spent',
    [openToAll]: 'the rest of the SMS budget is kept for existing accounts',
    [budget]: 'the SMS budget is spent',
  }[sent];
  if (isGranted && warning) logger.warn(warning, { sent, budget });

  return { isOnReserve, isGranted };
}

async function send(context: Context, { to, code, address }: CodeDelivery): Promise<void> {
  const { sms, smsRules, database, codeSecret } = context;

  try {
    await sms.send({ to, code, text: smsRules.SMS_TEXT.replaceAll('{code}', code) });
  } catch (error) {
    // A gateway that was only slow may still send the text, and bill for it.
    if (error instanceof DOMException && error.name === 'TimeoutError') throw error;

    for (const whose of [to, address])
      await addTexts(database.asOwner, -1, keyedHash(codeSecret, whose));
    await addTexts(database.asOwner, -1);
    throw error;
  }
}
