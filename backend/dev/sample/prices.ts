import type { ServerOptions } from '../../src/context';
import { replaceOffers } from '../../src/modules/prices/catalogue.service';
import { STORE_SEARCHES } from '../../src/modules/prices/prices.data';

/** Made-up prices, by product and store. */
const PRICES: Record<string, Record<string, number>> = {
  'Wireless earbuds, 40 h, black': { Flipkart: 1199, Amazon: 1299, Croma: 1499 },
  'Noise-cancelling wireless earbuds': { Amazon: 2699, 'Reliance Digital': 2999 },
  'Over-ear Bluetooth headphones': { Amazon: 1799, Flipkart: 1799, Croma: 2190 },
  'Apple iPhone 15 phone, 128 GB, blue': { Flipkart: 54_999, Amazon: 55_900, Croma: 57_490 },
  'Samsung Galaxy S24 Ultra phone, 512 GB': { Amazon: 119_999, 'Reliance Digital': 124_900 },
  'Redmi Note 14 5G phone, 128 GB': { Amazon: 16_499, Flipkart: 16_999, JioMart: 17_299 },
  'Thin laptop, 14 inch, 16 GB, 512 GB SSD': { Croma: 52_990, Amazon: 53_490, Flipkart: 54_990 },
  'Power bank, 20,000 mAh': { Amazon: 1599, Flipkart: 1649, Croma: 1899, JioMart: 1749 },
  'USB-C charger, 33 W': { Flipkart: 649, Amazon: 699 },
  'Smart watch with calling': { Flipkart: 1499, Amazon: 1699, 'Reliance Digital': 1999 },
  "Men's running shoes": { Ajio: 1349, Flipkart: 1499, Amazon: 1599 },
  "Women's running shoes": { Amazon: 1399, Ajio: 1549 },
  'Oversized cotton T-shirt': { Ajio: 449, Flipkart: 499 },
  'Laptop backpack, 30 L': { Amazon: 899, Flipkart: 949, Ajio: 1099 },
  'Sunscreen gel, SPF 50, 50 g': { JioMart: 359, Amazon: 379 },
  'Electric kettle, 1.5 L': { JioMart: 599, Amazon: 649, Croma: 799 },
  'Masala chai, 500 g': { JioMart: 265 },
};

/** Each offer links to its store's own search for the product. */
export async function loadSamplePrices({ database }: ServerOptions): Promise<void> {
  for (const { store, url_template } of STORE_SEARCHES) {
    const offers = Object.entries(PRICES).flatMap(([title, { [store]: price_inr }]) => {
      const url = url_template.replaceAll('{q}', encodeURIComponent(title));

      return price_inr ? [{ title, price_inr, url, gtin: null }] : [];
    });

    if (offers.length > 0) await replaceOffers(database.asOwner, store, offers);
  }
}
