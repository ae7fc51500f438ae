import { isForwardable, type MessageForward } from '@tapri/contract';

import type { AsMember } from '../../actor';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { copyFile } from '../media/copy.service';
import { assertHasContent, findSentId, getMessage } from '../messages/messages.service';
import type { Draft } from './send.service';

/** Reads the original as the forwarder, and gives them a copy of its file for their own. */
export async function draftForward(
  asMember: AsMember,
  context: Context,
  { message_id, body: bodyAsSeen, ...address }: MessageForward,
): Promise<Draft> {
  // A repeat needs only its first acknowledgement, even if the original has gone since.
  if (await asMember(me => findSentId(me, address.client_id))) return address;

  const original = await asMember(me => getMessage(me, message_id));
  const { post_id, card, attachment } = original;
  assertHasContent(original);
  if (!isForwardable(original)) throw new Refusal('not_forwardable');

  const body = bodyAsSeen === undefined ? original.body : bodyAsSeen;
  if (!body && !post_id && !card && !attachment) throw new Refusal('empty_message');

  const copy = attachment && (await copyFile(asMember, context, attachment));
  return { ...address, body, post_id, card, attachment_id: copy?.id, forwarded: true };
}
