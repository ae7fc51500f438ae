import * as z from 'zod';

import { findHeader, type Column } from '../../csv/header';
import { forEachRow, parseRow } from '../../csv/rows';
import type { NewVerse } from './verses.service';

const MAX_VERSES = 50_000;
const MAX_LABEL_LENGTH = 200;
const MAX_TEXT_LENGTH = 2000;

// What a spreadsheet leaves of a script that its encoding cannot hold.
const LOST_LETTERS = /\?{3}/;

const COLUMNS: Column[] = [
  { name: 'reference', headings: ['reference'], isNeeded: true },
  { name: 'meaning', headings: ['meaning', 'translation'], isNeeded: true },
  { name: 'original', headings: ['original'] },
  { name: 'transliteration', headings: ['transliteration'] },
  { name: 'reference_hi', headings: ['reference_hi'] },
  { name: 'meaning_hi', headings: ['meaning_hi', 'translation_hi'] },
];

function cellSchema(maxLength: number): z.ZodString {
  return z
    .string('is empty')
    .max(maxLength, `is over ${maxLength} characters`)
    .refine(text => !LOST_LETTERS.test(text), 'has lost its letters. Save the file as "CSV UTF-8"');
}

const rowSchema = z.object({
  reference: cellSchema(MAX_LABEL_LENGTH),
  reference_hi: cellSchema(MAX_LABEL_LENGTH).optional(),
  original: cellSchema(MAX_TEXT_LENGTH).optional(),
  transliteration: cellSchema(MAX_TEXT_LENGTH).optional(),
  meaning: cellSchema(MAX_TEXT_LENGTH),
  meaning_hi: cellSchema(MAX_TEXT_LENGTH).optional(),
  credit: cellSchema(MAX_LABEL_LENGTH),
});

/** Throws at the first bad row. `credit` is for the rows that have none of their own. */
export function readVerses(file: Buffer, credit?: string): NewVerse[] {
  const creditColumn = { name: 'credit', headings: ['credit'], isNeeded: !credit };
  const verses: NewVerse[] = [];

  forEachRow(file, findHeader(file, [...COLUMNS, creditColumn]), row => {
    const cells = { ...row.cells, credit: row.cells.credit ?? credit };
    const outcome = parseRow(rowSchema, { ...row, cells });
    if ('problem' in outcome) throw new Error(outcome.problem);
    if (verses.length === MAX_VERSES) throw new Error(`The file has over ${MAX_VERSES} verses`);

    verses.push(outcome.value);
  });

  if (verses.length === 0) throw new Error('The file has no rows under its header');
  return verses;
}
