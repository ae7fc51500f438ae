import { listOf, readableItemsOf, type List } from '@tapri/contract';
import * as z from 'zod';

const anyListSchema = listOf(z.unknown());

/** Reads a list from the server, without any item that this build does not understand. */
export function readList<Item>(item: z.ZodType<Item>, answer: unknown): List<Item> {
  const { items, next_cursor } = anyListSchema.parse(answer);

  return { items: readableItemsOf(item).parse(items), next_cursor };
}
