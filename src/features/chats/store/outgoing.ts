import { isErrorCode, newMessageSchema, timeSchema, type ErrorCode } from '@tapri/contract';
import * as z from 'zod';

export const outgoingSchema = z.object({
  message: newMessageSchema,
  /** Its place in the outbox. The phone's clock can jump, so it is not a time. */
  position: z.int(),
  writtenAt: timeSchema,
  /** Why it was refused. It then waits for Retry or Delete, and holds up nothing. */
  failure: z.custom<ErrorCode>(isErrorCode).nullable(),
});

export type Outgoing = z.infer<typeof outgoingSchema>;

export function lastOutgoingIn(outbox: Outgoing[], chatId: string): Outgoing | undefined {
  return outbox.findLast(({ message }) => message.conversation_id === chatId);
}
