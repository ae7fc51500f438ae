import { groupBy, median, partition, uniq } from 'es-toolkit';

import { isNumber } from '../words';
import type { Model } from './model';

const SHORTEST_SERIES = 4;

// Cheaper phones often come as a 4G and a 5G model under one name.
const ALWAYS_5G_RUPEES = 30_000;

const LEAST_SHARE_IF_UNSURE = 0.9;
const LEAST_SHARE_OF_USUAL_PRICE = 0.5;

export interface Listing {
  store: string;
  price_inr: number;
  model: Model;
}

/**
 * Groups the listings of each product. A listing that leaves out its brand, network or RAM joins
 * the others only if they leave no doubt about it.
 */
export function groupByModel<Each extends Listing>(listings: Each[]): Each[][] {
  const nameOf = createNaming(listings.map(({ model }) => model));

  return splitBy(listings, ({ model }) => [nameOf(model), model.isUsed].join())
    .flatMap(splitByNetwork)
    .flatMap(group => splitBy(group, ({ model }) => model.variant))
    .flatMap(splitByRam)
    .flatMap(splitOffTooCheap);
}

export function splitBy<Each>(items: Each[], keyOf: (item: Each) => unknown): Each[][] {
  return Object.values(groupBy(items, item => `=${String(keyOf(item))}`));
}

/** "Nova 5" is "Acme Nova 5" when no other brand has a Nova 5. Spacing makes no difference. */
function createNaming(models: Model[]): (model: Model) => string {
  const brands = new Map<string, Set<string>>();

  for (const { words } of models) {
    const [brand = '', series = '', ...rest] = words;
    if (series.length < SHORTEST_SERIES || !rest.some(isNumber)) continue;

    const unbranded = series + rest.join('');
    brands.set(unbranded, (brands.get(unbranded) ?? new Set<string>()).add(brand));
  }

  return ({ words }) => {
    const name = words.join('');
    const [brand = '', otherBrand] = brands.get(name) ?? [];

    return otherBrand ? name : brand + name;
  };
}

function splitByNetwork<Each extends Listing>(listings: Each[]): Each[][] {
  const with5G = listings.filter(({ model }) => model.network === '5');
  if (with5G.length === 0) return [listings];

  const has4G = listings.some(({ model }) => model.network === '4');

  function isSurely5G(listing: Listing): boolean {
    return !has4G && (listing.price_inr >= ALWAYS_5G_RUPEES || costsAsMuch(listing, with5G));
  }

  return splitBy(listings, each => each.model.network ?? (isSurely5G(each) ? '5' : 'unknown'));
}

function splitByRam<Each extends Listing>(listings: Each[]): Each[][] {
  const withRam = listings.filter(({ model }) => model.ram);
  const [onlyRam, another] = uniq(withRam.map(({ model }) => model.ram));

  return splitBy(
    listings,
    each => each.model.ram ?? (!another && costsAsMuch(each, withRam) ? onlyRam : 'unknown'),
  );
}

/** A listing that leaves out a detail and costs clearly less may well be a lesser model. */
function costsAsMuch({ model, price_inr }: Listing, others: Listing[]): boolean {
  return others.some(
    other =>
      other.model.variant === model.variant && price_inr >= other.price_inr * LEAST_SHARE_IF_UNSURE,
  );
}

/** What costs a fraction of the rest is a part, a copy or an accessory that its title hides. */
function splitOffTooCheap<Each extends Listing>(listings: Each[]): Each[][] {
  const least = median(listings.map(each => each.price_inr)) * LEAST_SHARE_OF_USUAL_PRICE;

  return partition(listings, each => each.price_inr >= least).filter(group => group.length > 0);
}
