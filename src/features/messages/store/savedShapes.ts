import { heardMessageSchema, type Message } from '@tapri/contract';
import { isPlainObject } from 'es-toolkit';
import * as z from 'zod';

import type { Chat } from './chat';

// What is saved was parsed when it came, and parsing it all again would slow the launch. Only a
// message that an older build could not read is tried again.

function readAgain(message: Message): Message {
  return message.unreadable ? heardMessageSchema.parse(message) : message;
}

export const savedMessagesSchema = z
  .custom<Message[]>(Array.isArray)
  .transform(messages => messages.map(readAgain));

export const savedChatSchema = z
  .custom<Chat>(saved => isPlainObject(saved) && 'epoch' in saved)
  .transform(chat => ({
    ...chat,
    last_message: chat.last_message && readAgain(chat.last_message),
  }));
