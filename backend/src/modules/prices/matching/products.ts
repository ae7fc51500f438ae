import { hash } from 'node:crypto';

import { compact, maxBy, minBy, uniq } from 'es-toolkit';

import type { offers, products } from '../prices.tables';
import { withSynonyms } from '../synonyms';
import { wordsOf } from '../words';
import { describeSize } from './details';
import { kindOf, nameIn, type Kind } from './kinds';
import { modelOf, type Model } from './model';
import { groupByModel, splitBy } from './sameModel';

type Offer = Omit<typeof offers.$inferSelect, 'url' | 'checked_at'>;
type Product = typeof products.$inferSelect;

interface ReadOffer extends Offer {
  kind: Kind;
  model?: Model;
}

/** Offers are one product by their model, or else by their barcode, or else by their whole title. */
export function groupIntoProducts(all: Offer[]): Product[] {
  const read = splitByBarcode(all).map(readAsOne);
  const withModels = read.flat().filter(hasModel);
  const others = read.filter(group => !group.some(hasModel));

  return [...splitBy(withModels, offer => offer.kind).flatMap(groupByModel), ...others].flatMap(
    toProduct,
  );
}

/** An offer without a barcode goes by its title, and joins that title's only barcode. */
function splitByBarcode(all: Offer[]): Offer[][] {
  const completed = splitBy(all, offer => offer.words).flatMap(sameTitle => {
    const [gtin, another] = uniq(compact(sameTitle.map(offer => offer.gtin)));

    return gtin && !another ? sameTitle.map(offer => ({ ...offer, gtin })) : sameTitle;
  });

  return splitBy(completed, offer => offer.gtin ?? offer.words);
}

/** The offers are known to be the same thing, so the title that says the most speaks for all. */
function readAsOne(same: Offer[]): ReadOffer[] {
  const readings = uniq(same.map(offer => offer.title)).map(title => {
    const kind = kindOf(title);

    return { kind, model: modelOf(title, kind) };
  });
  const fullest = maxBy(readings, ({ model }) => detailCountOf(model));

  return same.map(offer => ({ ...offer, kind: 'other', ...fullest }));
}

function hasModel(offer: ReadOffer): offer is Required<ReadOffer> {
  return offer.model !== undefined;
}

function detailCountOf(model?: Model): number {
  return model ? compact([...model.words, model.ram, model.network]).length : 0;
}

function toProduct(group: ReadOffer[]): Product[] {
  const mostDetails = Math.max(...uniq(group.map(({ model }) => detailCountOf(model))));
  const plainest = minBy(
    group.filter(({ model }) => detailCountOf(model) === mostDetails),
    ({ model, title }) => (model?.name ?? title).length,
  );
  const cheapest = minBy(group, offer => offer.price_inr);
  if (!plainest || !cheapest) return [];

  const { kind, model } = plainest;
  const title = model && group.length > 1 ? titleOf(model) : plainest.title;
  const name = withSynonyms([...wordsOf(nameIn(title)), ...(kind === 'other' ? [] : [kind])]);
  const rest = uniq([...wordsOf(title), ...group.flatMap(offer => offer.words.split(' '))]);

  return [
    {
      id: hash('md5', [cheapest.gtin, cheapest.words, model && cheapest.price_inr].join()),
      title,
      kind,
      // A word without a position would match a search for any weight.
      words: [...name.map(word => `${word}:1A`), ...rest.map(word => `${word}:2`)].join(' '),
      lowest_price_inr: cheapest.price_inr,
      store_count: uniq(group.map(offer => offer.store)).length,
      offer_ids: group.map(offer => offer.id),
    },
  ];
}

function titleOf({ name, ram, storage, isUsed }: Model): string {
  const details = compact([
    ram && `${ram} GB RAM`,
    storage && describeSize(storage),
    isUsed && 'renewed',
  ]);

  return details.length > 0 ? `${name} (${details.join(', ')})` : name;
}
