import { wordsOf } from './words';

const MULTIPLES = new Map([
  ['k', 1000],
  ['thousand', 1000],
  ['hazar', 1000],
  ['lakh', 100_000],
]);

const RUPEES = '(?:rs|inr|rupees)';
const UNITS = '(?:gb|tb|mah|w|kg|g|l|ml|inch|cm|mm|m|h|hrs?|hours|days|years|db|ms)';
const AMOUNT = `(?:${RUPEES} )?([\\d.]+(?: (?:${[...MULTIPLES.keys()].join('|')}))?)(?: ${RUPEES})?`;
const END = `(?= )(?! ${UNITS} )`;

const BETWEEN = new RegExp(` (?:between|from) ${AMOUNT} (?:and |to )?${AMOUNT}${END}`);
const AT_LEAST = new RegExp(` (?:above|over|more than) ${AMOUNT}${END}`);
const AT_MOST = new RegExp(
  ` (?:under|below|less than|within|up ?to) ${AMOUNT}${END}` +
    `| ${AMOUNT} (?:se kam|ke andar|tak|से कम|के अंदर|तक)${END}`,
);

export interface Budget {
  least?: number;
  most?: number;
}

/** Takes "under ₹20,000", "20k se kam" or "between 10k and 15k" out of a search. */
export function readBudget(search: string): { budget: Budget; words: string[] } {
  const text = ` ${wordsOf(search).join(' ')} `;

  const [, from, to] = BETWEEN.exec(text) ?? [];
  const [, above] = AT_LEAST.exec(text) ?? [];
  const [, below, belowInHindi] = AT_MOST.exec(text) ?? [];

  return {
    budget: {
      least: toRupees(inFull(from, to) ?? above),
      most: toRupees(to ?? below ?? belowInHindi),
    },
    words: wordsOf(text.replace(BETWEEN, '').replace(AT_LEAST, '').replace(AT_MOST, '')),
  };
}

/** "10 to 15k" starts at 10k, and "500 to 2k" at 500. */
function inFull(from?: string, to = ''): string | undefined {
  const [figure, multiple] = to.split(' ');

  return multiple && Number(from) <= Number(figure) ? `${from} ${multiple}` : from;
}

function toRupees(amount?: string): number | undefined {
  const [figure, multiple = ''] = amount?.split(' ') ?? [];

  return figure === undefined ? undefined : Number(figure) * (MULTIPLES.get(multiple) ?? 1);
}
