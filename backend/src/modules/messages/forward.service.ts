import type { MessageForward } from '@tapri/contract';
import { and, eq } from 'drizzle-orm';

import type { Actor, AsMember } from '../../actor';
import type { MediaStore } from '../../adapters/mediaStore';
import { Refusal } from '../../errors';
import { copyFile } from '../media/copy.service';
import { assertHasContent, getMessage } from './messages.service';
import { messages } from './messages.tables';
import type { Draft } from './send.service';

/** Reads the original as the forwarder, and gives them a copy of its file for their own. */
export async function draftForward(
  asMember: AsMember,
  store: MediaStore,
  { message_id, ...address }: MessageForward,
): Promise<Omit<Draft, 'sender_id'>> {
  // A repeat needs only its first acknowledgement, even if the original has gone since.
  if (await asMember(me => hasSent(me, address.client_id))) return address;

  const original = await asMember(me => getMessage(me, message_id));
  const { body, post_id, card, attachment } = original;
  assertHasContent(original);
  if (original.notice || card?.kind === 'split') throw new Refusal('not_forwardable');

  const copy = attachment && (await copyFile(asMember, store, attachment));
  return { ...address, body, post_id, card, attachment_id: copy?.id, forwarded: true };
}

async function hasSent(me: Actor, clientId: string): Promise<boolean> {
  const isThatSend = and(eq(messages.sender_id, me.id), eq(messages.client_id, clientId));

  return (await me.db.$count(messages, isThatSend)) > 0;
}
