import * as z from 'zod';

import { listOf, textSchema, timeSchema } from './common';

export const MAX_PRICE_SEARCH_LENGTH = 100;

export const priceSearchSchema = z.object({ q: textSchema.max(MAX_PRICE_SEARCH_LENGTH) });

export const storeLinkSchema = z.url({ protocol: /^https?$/, normalize: true });

/** One store's offer. Offers for the same product share a `product_id` and come cheapest first. */
export const priceResultSchema = z.object({
  product_id: z.string(),
  product_title: z.string(),
  store: z.string(),
  title: z.string(),
  /** As the store's title gives it. */
  colour: z.string().optional(),
  price_inr: z.int(),
  url: storeLinkSchema,
  checked_at: timeSchema,
});

export type PriceResult = z.infer<typeof priceResultSchema>;

export const priceComparisonSchema = listOf(priceResultSchema).extend({
  /** No store's offers have been imported, so no search can find any. */
  is_catalogue_empty: z.boolean().optional(),
});

export type PriceComparison = z.infer<typeof priceComparisonSchema>;

/** A store's own search page. `{q}` in the address stands for the words. */
export const storeSearchSchema = z.object({ store: z.string(), url_template: z.string() });

export type StoreSearch = z.infer<typeof storeSearchSchema>;
