import {
  PAISE_PER_RUPEE,
  splitByWeight,
  splitEvenly,
  totalOf,
  withPlainDigits,
  type Share,
} from '@tapri/contract';
import { difference } from 'es-toolkit';

import { typedAmountSchema } from './amounts';

export const WAYS = ['equal', 'exact', 'shares'] as const;

/** How a bill is divided. What was entered for one way stays while another is tried. */
export interface Division {
  way: (typeof WAYS)[number];
  leftOutIds: string[];
  /** What is typed for each person, by their id. */
  exact: Record<string, string>;
  shares: Record<string, string>;
}

export type Problem =
  | { kind: 'short' | 'over'; paise: number }
  | { kind: 'badAmount' | 'badShares' | 'tooSmall' | 'nobody'; paise?: undefined };

export interface Outcome {
  shares: Share[];
  problem?: Problem;
}

export const EQUALLY: Division = { way: 'equal', leftOutIds: [], exact: {}, shares: {} };

const UNTYPED = { exact: '', shares: '1' };
const NOTHING = /^0*\.?0*$/;
const WEIGHT = /^\d{1,2}$/;

export function typedFor(division: Division, way: 'exact' | 'shares', id: string): string {
  return division[way][id] ?? UNTYPED[way];
}

/** A `draw` from 0 up to 1 picks who is first, so the odd rupees do not always fall on the same people. */
export function inTurnFrom(draw: number, ids: string[]): string[] {
  const first = Math.floor(draw * ids.length);

  return [...ids.slice(first), ...ids.slice(0, first)];
}

/** The odd rupees go to the first of `ids`. */
export function divide(total: number, ids: string[], payerId: string, division: Division): Outcome {
  const { shares, problem } = shareOut(total, ids, division);

  if (problem) return { shares, problem };
  if (shares.every(share => share.profile_id === payerId))
    return { shares, problem: { kind: 'nobody' } };
  if (shares.some(share => share.paise < PAISE_PER_RUPEE))
    return { shares, problem: { kind: 'tooSmall' } };
  return { shares };
}

function shareOut(total: number, ids: string[], division: Division): Outcome {
  const { way, leftOutIds } = division;
  if (way === 'equal') return { shares: splitEvenly(total, difference(ids, leftOutIds)) };

  const entries = ids
    .map(profile_id => ({
      profile_id,
      typed: withPlainDigits(typedFor(division, way, profile_id)).trim(),
    }))
    .filter(({ typed }) => !NOTHING.test(typed));
  return way === 'exact' ? byAmounts(total, entries) : byShares(total, entries);
}

type Typed = { profile_id: string; typed: string }[];

function byAmounts(total: number, entries: Typed): Outcome {
  const shares = entries.map(({ profile_id, typed }) => ({
    profile_id,
    paise: typedAmountSchema.safeParse(typed).data ?? 0,
  }));
  const missing = total - totalOf(shares);

  if (shares.some(share => share.paise === 0)) return { shares, problem: { kind: 'badAmount' } };
  if (missing === 0) return { shares };
  return { shares, problem: { kind: missing > 0 ? 'short' : 'over', paise: Math.abs(missing) } };
}

function byShares(total: number, entries: Typed): Outcome {
  if (!entries.every(({ typed }) => WEIGHT.test(typed)))
    return { shares: [], problem: { kind: 'badShares' } };

  const people = entries.map(({ profile_id, typed }) => ({ profile_id, weight: Number(typed) }));
  return { shares: splitByWeight(total, people) };
}
