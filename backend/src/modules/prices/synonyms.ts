import { uniq } from 'es-toolkit';

/** Everyday words for one thing. A search also tries each word's plural or singular. */
const SYNONYMS = [
  'phone mobile smartphone cellphone फोन फ़ोन मोबाइल',
  'earphones earphone earbuds headphones headphone headset ईयरफोन हेडफोन',
  'watch smartwatch ghadi घड़ी',
  'laptop लैपटॉप',
  'tv television टीवी',
  'fridge refrigerator फ्रिज',
  'cover case कवर',
  'charger adapter चार्जर',
  'shoes sneakers joote जूते',
  'bag backpack बैग',
  'moisturiser moisturizer',
].map(line => line.normalize('NFKC').split(' '));

const BY_WORD = new Map(SYNONYMS.flatMap(words => words.map(word => [word, words])));

export function withSynonyms(words: string[]): string[] {
  return uniq(words.flatMap(word => BY_WORD.get(word) ?? word));
}
