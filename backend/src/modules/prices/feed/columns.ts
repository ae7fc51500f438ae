import type { Column } from '../../../csv/header';

const SALE_PRICES = [
  'sale_price',
  'selling_price',
  'current_price',
  'offer_price',
  'deal_price',
  'special_price',
  'final_price',
  'discounted_price',
];

/** Google Merchant's name for each comes first. An MRP is never read, because few pay it. */
export const FEED_COLUMNS: Column[] = [
  {
    name: 'title',
    headings: ['title', 'product_title', 'product_name', 'item_name', 'name', 'product'],
    isNeeded: true,
  },
  {
    name: 'link',
    headings: ['link', 'product_link', 'product_url', 'url', 'deep_link', 'deeplink', 'links'],
    isNeeded: true,
  },
  {
    name: 'price',
    headings: ['price', 'prices', 'price_inr', 'product_price', ...SALE_PRICES, 'discount_price'],
    isNeeded: true,
  },
  { name: 'sale_price', headings: SALE_PRICES },
  { name: 'sale_price_effective_date', headings: ['sale_price_effective_date'] },
  { name: 'availability', headings: ['availability', 'stock_status', 'in_stock'] },
  { name: 'gtin', headings: ['gtin', 'ean', 'upc', 'barcode'] },
  { name: 'description', headings: ['description', 'specifications', 'specs', 'features', 'desc'] },
];

/** The file's heading for a column, by the column's name. */
export type NamedColumns = Partial<Record<string, string>>;

/** A column that the operator has named must be there, under that heading alone. */
export function feedColumns(named: NamedColumns): Column[] {
  return FEED_COLUMNS.map(column => {
    const heading = named[column.name];

    return heading ? { name: column.name, headings: [heading], isNeeded: true } : column;
  });
}
