import { listOf } from '@tapri/contract';
import * as z from 'zod';

const inboxItemSchema = z.object({ to: z.string(), text: z.string() });

export type InboxItem = z.infer<typeof inboxItemSchema>;

/** What the dev backend would have sent by SMS and mail, newest first. */
export async function readInbox(serverUrl: string): Promise<InboxItem[]> {
  const response = await fetch(`${serverUrl}/dev/inbox`);

  return listOf(inboxItemSchema).parse(await response.json()).items;
}
