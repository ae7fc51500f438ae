import type { Words } from './words';

// Shares are counted in hundredths of a percent, so that every step is exact.
const WHOLE = 10_000;

interface Attendance {
  held: number;
  attended: number;
  /** A percentage. */
  needed: number;
}

export type Judgement = Record<'verdict' | 'detail', string>;

export function judgeAttendance({ held, attended, needed }: Attendance, words: Words): Judgement {
  if (attended > held) {
    return { verdict: words.check, detail: words.tooMany };
  }

  const target = Math.round(needed * 100);
  const surplus = attended * WHOLE - held * target;
  const standing = words.standing(Math.floor((attended * WHOLE) / held) / 100);

  if (surplus >= target) {
    return {
      verdict: words.canMiss(Math.floor(surplus / target)),
      detail: `${standing} ${words.staysAbove(needed)}`,
    };
  }
  if (surplus >= 0) {
    return {
      verdict: words.missNone,
      detail: `${standing} ${words.fallsUnder(needed)}`,
    };
  }
  if (target === WHOLE) {
    return { verdict: words.outOfReach, detail: `${standing} ${words.staysMissed}` };
  }
  return {
    verdict: words.attend(Math.ceil(-surplus / (WHOLE - target))),
    detail: `${standing} ${words.bringsBack(needed)}`,
  };
}
