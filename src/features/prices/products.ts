import { MAX_PRICE_SEARCH_LENGTH, type PriceCard, type PriceResult } from '@tapri/contract';
import { uniqBy } from 'es-toolkit';

export interface Product {
  id: string;
  title: string;
  offers: PriceResult[];
  lowestPrice: number;
  /** How far the lowest price is under the highest. */
  saving: number;
}

/** Keeps the server's order: the best match first, and its cheapest offer first. */
export function toProducts(results: PriceResult[]): Product[] {
  return uniqBy(results, result => result.product_id).map(({ product_id, product_title }) => {
    const offers = results.filter(result => result.product_id === product_id);
    const prices = offers.map(offer => offer.price_inr);
    const lowestPrice = Math.min(...prices);

    return {
      id: product_id,
      title: product_title,
      offers,
      lowestPrice,
      saving: Math.max(...prices) - lowestPrice,
    };
  });
}

export function toCard({ product_title, store, price_inr, checked_at }: PriceResult): PriceCard {
  return { kind: 'price', title: product_title, store, price_inr, checked_at };
}

/** As many whole words of a title as a search holds. */
export function searchFor(title: string): string {
  if (title.length <= MAX_PRICE_SEARCH_LENGTH) return title;

  return title.slice(0, MAX_PRICE_SEARCH_LENGTH).replace(/\s\S*$/, '');
}
