import { storeLinkSchema } from '@tapri/contract';
import * as z from 'zod';

import type { NewOffer } from '../catalogue.service';
import { memoryIn } from '../matching/details';
import { wordsOf } from '../words';
import { parseRupees } from './rupees';

const MAX_TITLE_LENGTH = 500;
const MAX_LINK_LENGTH = 2000;
const MAX_RUPEES = 100_000_000;

const ON_SALE = ['', 'instock', 'limitedavailability', 'preorder', 'backorder', 'true', 'yes', '1'];
const NOT_ON_SALE = ['outofstock', 'soldout', 'discontinued', 'false', 'no', '0'];

const STATED_RAM = /\b\d{1,2} ?GB RAM/gi;

const NOT_A_PRICE = 'is not a price in rupees, such as 1299.00 INR';
const NOT_A_PERIOD = 'is not two ISO 8601 times with a slash between them';

const priceSchema = z
  .string('is empty')
  .transform(parseRupees)
  .pipe(z.number(NOT_A_PRICE).min(1, 'is under ₹1').max(MAX_RUPEES, 'is over ₹10 crore'));

const momentSchema = z.coerce.date<string>(NOT_A_PERIOD);
const LAST_DAY_WITHOUT_TIME = /\d{4}-\d\d-\d\d$/;

/** The columns of a Google Merchant feed that Price Scout reads. An empty cell is left out. */
export const feedRowSchema = z.object({
  title: z
    .string('is empty')
    .max(MAX_TITLE_LENGTH, `is over ${MAX_TITLE_LENGTH} characters`)
    .refine(title => wordsOf(title).length > 0, 'has no words'),
  link: z
    .string('is empty')
    .max(MAX_LINK_LENGTH, `is over ${MAX_LINK_LENGTH} characters`)
    .transform(link => storeLinkSchema.safeParse(link).data)
    .pipe(z.string('is not an http or https address')),
  price: priceSchema,
  sale_price: priceSchema.optional(),
  sale_price_effective_date: z
    .string()
    .regex(/^\d{4}-[^/]+\/ ?\d{4}-[^/]+$/, NOT_A_PERIOD)
    .transform(period => period.replace(LAST_DAY_WITHOUT_TIME, '$&T23:59:59Z').split(/ ?\/ ?/))
    .pipe(z.tuple([momentSchema, momentSchema]))
    .optional(),
  availability: z
    .string()
    .refine(text => ON_SALE.includes(lettersOf(text)), 'is not in_stock or out_of_stock')
    .optional(),
  gtin: z.string().optional(),
  description: z.string().optional(),
});

type FeedRow = z.infer<typeof feedRowSchema>;

export function isOutOfStock(availability = ''): boolean {
  return NOT_ON_SALE.includes(lettersOf(availability));
}

export function toOffer(row: FeedRow): NewOffer {
  return {
    title: titleOf(row),
    url: row.link,
    price_inr: priceNow(row),
    gtin: toBarcode(row.gtin),
  };
}

/** Some stores give every variant of a phone one title, and state its RAM only beside it. */
function titleOf({ title, description = '' }: FeedRow): string {
  const [stated, another] = description.match(STATED_RAM) ?? [];
  if (!stated || another) return title;

  const { ram, storage } = memoryIn(title);
  const fuller = `${title} (${stated})`;

  return storage && !ram && fuller.length <= MAX_TITLE_LENGTH ? fuller : title;
}

function lettersOf(text: string): string {
  return text.toLowerCase().replace(/[ _-]/g, '');
}

function priceNow({ price, sale_price = price, sale_price_effective_date }: FeedRow): number {
  const now = new Date();
  const [start, end] = sale_price_effective_date ?? [now, now];

  return start <= now && now <= end ? Math.min(price, sale_price) : price;
}

/**
 * A spreadsheet drops a barcode's leading zeros, which padding puts back. It also rounds one to
 * 8.90123E+12 or 8901230000000, which would make many products one, so those count as no barcode.
 */
function toBarcode(gtin = ''): string | null {
  const digits = gtin.replace(/\.0+$|[ '="-]/g, '');

  return /^\d{8,14}$/.test(digits) && !digits.endsWith('000000') ? digits.padStart(14, '0') : null;
}
