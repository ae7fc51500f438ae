import { wordsOf } from '../words';

export type Kind = 'accessory' | 'laptop' | 'tablet' | 'watch' | 'earphones' | 'phone' | 'other';

/** Sellers put a thing's name first, and then what it comes with, works with or can do. */
const END_OF_NAME = /[|:;,[]|\((?!\w{0,4}\d\w{0,2}\))|\s[-–]\s|\s(?:with|w\/)\s/i;
const LEADING_TAG = /^\s*[([][^)\]]*[)\]]|^(?:renewed|refurbished)\b/i;
const ENDS_AS_COVER = /\) (?!with)[\w ]{0,30}\b(?:case|cover|tempered glass|protector)$/i;

/** The first match wins: a watch's strap is no watch. */
const NAMED_KINDS: [Kind, RegExp][] = [
  [
    'accessory',
    /\b(case|cover|tempered|protector|screen guard|skin|sticker|pouch|sleeve|bag|backpack|strap|charger|adapt[eo]r|cable|stand|holder|mount|eartip|compatible|replacement)s?\b/,
  ],
  [
    'other',
    /\b(pen ?drive|flash drive|hard (disk|drive)|card|micro ?sd\w*|power ?bank|tv|speaker)s?\b/,
  ],
  ['laptop', /\b(laptop|(mac|chrome|vivo|zen|prime|galaxy )book|(idea|think)pad)s?\b/],
  ['tablet', /\b(tablet|tab|i?pad)s?\b/],
  ['watch', /\b(smart)?watch(es)?\b/],
  ['earphones', /\b((ear|head)phone|(ear)?bud|headset|neckband|airpod|airdope|rockerz|tw)s?\b/],
  ['phone', /\b((smart|i)?phone|mobile)s?\b/],
];

/** For a name that does not say what the thing is. */
const DESCRIBED_KINDS: [Kind, RegExp][] = [
  ['laptop', /\b(intel|ryzen|celeron|core i \d|macos)\b/],
  ['watch', /\bsmart ?watch\b/],
  ['other', /\b(ssd|hdd|(pen|flash) ?drive|memory card|tablet|laptop|console|speaker|ddr \d)\b/],
  ['phone', /\d [gt]b\b/],
  ['earphones', /\b(true wireless|(in|on|over) (the )?ear|earbuds|earphones|headphones)\b/],
  ['earphones', /\b(anc|enc|noise cancel\w+|spatial audio)\b/],
];

/** "Nova 5 (Blue) | 50MP" is named "Nova 5". The brackets of "Phone (3a)" are part of a name. */
export function nameIn(title: string): string {
  const [name = ''] = title.replace(LEADING_TAG, '').split(END_OF_NAME);

  return name.trim();
}

export function kindNamed(name: string): Kind | undefined {
  return firstMatch(NAMED_KINDS, name);
}

export function kindOf(title: string): Kind {
  if (ENDS_AS_COVER.test(title)) return 'accessory';

  return kindNamed(nameIn(title)) ?? firstMatch(DESCRIBED_KINDS, title) ?? 'other';
}

function firstMatch(kinds: [Kind, RegExp][], text: string): Kind | undefined {
  const words = wordsOf(text).join(' ');

  return kinds.find(([, pattern]) => pattern.test(words))?.[0];
}
