import { remove as removeLookalikes } from 'confusables';

const DIGITS_AS_LETTERS: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  '@': 'a',
  $: 's',
};

const BRAND = anyOf('tapri टपरी टापरी');
const TITLE = anyOf(
  'admin administrator moderator moderation support helpdesk staff official customercare ' +
    'grievanceofficer एडमिन मॉडरेटर सपोर्ट ऑफिशियल आधिकारिक',
);
const DESK = anyOf(
  'team help safety security care mod bot app hq verified verification alert टीम सहायता मदद सुरक्षा',
);
const FILLER = anyOf('the real from of india customer center centre');
const DELETED = anyOf('deleteduser deletedaccount userdeleted पूर्वसदस्य');

const ONLY_OFFICIAL_WORDS = new RegExp(`^((${BRAND}|${TITLE}|${DELETED}|${DESK}|${FILLER})s?)+$`);
const A_CLAIM = new RegExp(`${BRAND}|${TITLE}|${DELETED}`);
const ROLE = `(${TITLE}|${DESK})s?`;
const BRAND_BESIDE_ROLE = new RegExp(
  `(^| )(${BRAND} ?${ROLE}|${ROLE} ?((of|at|from) )?${BRAND})( |$)`,
);

/** Whether a name or a handle poses as Tapri, its staff or a deleted member. */
export function isReservedName(name: string): boolean {
  return readingsOf(name).some(words => {
    const letters = words.replaceAll(' ', '');

    return (
      BRAND_BESIDE_ROLE.test(words) || (A_CLAIM.test(letters) && ONLY_OFFICIAL_WORDS.test(letters))
    );
  });
}

/** As written, with lookalike letters read as Latin ones, and with digits read as letters too. */
function readingsOf(name: string): string[] {
  const latin = removeLookalikes(name.normalize('NFKC'));
  const spelt = latin.replace(/\d{2,}$/, '').replace(/./g, sign => DIGITS_AS_LETTERS[sign] ?? sign);

  return [name, latin, spelt].map(toWords);
}

/** An `l` passes for a capital `I`, so both are read as `i`. */
function toWords(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Default_Ignorable_Code_Point}|\u093c/gu, '')
    .replace(/[^\p{L}\p{M}]+/gu, ' ')
    .replaceAll('l', 'i')
    .trim();
}

function anyOf(words: string): string {
  return `(${toWords(words).replaceAll(' ', '|')})`;
}
