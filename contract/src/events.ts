import * as z from 'zod';

import { callClientEvents, callServerEvents } from './calls';
import { chatArrangementSchema, conversationRevisionSchema, receiptSchema } from './chats';
import { clientIdSchema, emptySchema, idParamsSchema, idSchema } from './common';
import { otherMemberSchema } from './friends';
import {
  messageDeletionSchema,
  messageEditSchema,
  messageForwardSchema,
  messageIdSchema,
  messageMarkSchema,
  messagePinSchema,
  newMessageSchema,
  responseChangeSchema,
  responseEventSchema,
  sentMessageSchema,
} from './messages';
import { heardMessageSchema } from './newerServer';
import { pushSchema, pushWishSchema, testPushSchema } from './notifications';
import { postEventSchema } from './posts';
import { presenceSchema } from './presence';

/** A delivered or read mark covers all before it, so a phone reports no more often than this. */
export const REPORT_EVERY_MS = 1000;
/**
 * When a phone that lost the server refreshes what can wait, in about ten requests. The start leaves
 * the server to every phone's chats and calls first.
 */
export const REFRESH_AFTER_MS = { least: 10_000, most: 60_000 };

const sentSchema = sentMessageSchema.extend({ message: heardMessageSchema.optional() });

const clientEvents = {
  ...callClientEvents,
  'message.send': { input: newMessageSchema, result: sentSchema },
  'message.forward': { input: messageForwardSchema, result: sentSchema },
  'message.respond': { input: responseChangeSchema, result: heardMessageSchema },
  'message.close': { input: messageIdSchema, result: heardMessageSchema },
  'message.edit': { input: messageEditSchema, result: heardMessageSchema },
  'message.delete': { input: messageDeletionSchema, result: emptySchema },
  'message.pin': { input: messagePinSchema, result: emptySchema },
  'message.withdraw': { input: clientIdSchema, result: emptySchema },
  delivered: { input: messageMarkSchema, result: emptySchema },
  read: { input: messageMarkSchema, result: emptySchema },
  typing: { input: z.object({ conversation_id: idSchema }), result: emptySchema },
  'conversation.arrange': { input: chatArrangementSchema, result: emptySchema },
  'presence.ping': { input: emptySchema.nullish(), result: emptySchema },
  'push.test': { input: testPushSchema, result: emptySchema },
  'push.listen': { input: pushWishSchema, result: emptySchema },
};

const serverEvents = {
  ...callServerEvents,
  'message.new': heardMessageSchema,
  'message.updated': heardMessageSchema,
  'message.responded': responseEventSchema.loose(),
  'balances.changed': z.object({ conversation_id: idSchema }),
  'star.changed': messageIdSchema,
  receipt: receiptSchema,
  'conversation.changed': conversationRevisionSchema,
  typing: z.object({ conversation_id: idSchema, profile_id: idSchema }),
  presence: presenceSchema,
  push: pushSchema,
  'friendship.changed': otherMemberSchema,
  'profile.changed': otherMemberSchema,
  'standing.changed': emptySchema,
  'moderation.changed': emptySchema,
  'notifications.changed': emptySchema,
  'bulletins.changed': emptySchema,
  'health.cleared': emptySchema,
  'post.new': postEventSchema,
  'post.changed': idParamsSchema,
  'activity.changed': emptySchema,
  'close_friends.changed': emptySchema,
};

export type ClientEvent = keyof typeof clientEvents;
export type EventInput<Event extends ClientEvent> = z.infer<(typeof clientEvents)[Event]['input']>;
export type EventResult<Event extends ClientEvent> = z.infer<
  (typeof clientEvents)[Event]['result']
>;

export type ServerEvent = keyof typeof serverEvents;
export type EventPayload<Event extends ServerEvent> = z.infer<(typeof serverEvents)[Event]>;

// The mapped types let code that is generic over an event look up its schema without a cast.
export const CLIENT_EVENTS: {
  [Event in ClientEvent]: {
    input: z.ZodType<EventInput<Event>>;
    result: z.ZodType<EventResult<Event>>;
  };
} = clientEvents;

export const SERVER_EVENTS: { [Event in ServerEvent]: z.ZodType<EventPayload<Event>> } =
  serverEvents;
