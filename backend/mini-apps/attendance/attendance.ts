// Shares are counted in hundredths of a percent, so that every step is exact.
const WHOLE = 10_000;

interface Attendance {
  held: number;
  attended: number;
  /** A percentage. */
  needed: number;
}

export type Judgement = Record<'verdict' | 'detail', string>;

export function judgeAttendance({ held, attended, needed }: Attendance): Judgement {
  if (attended > held) {
    return { verdict: 'Check your numbers', detail: "You can't attend more than were held." };
  }

  const target = Math.round(needed * 100);
  const surplus = attended * WHOLE - held * target;
  const standing = `You're at ${Math.floor((attended * WHOLE) / held) / 100}%.`;

  if (surplus >= target) {
    return {
      verdict: `You can miss ${classes(Math.floor(surplus / target))}`,
      detail: `${standing} After that you'll still have at least ${needed}%.`,
    };
  }
  if (surplus >= 0) {
    return {
      verdict: "Don't miss the next one",
      detail: `${standing} One absence takes you under ${needed}%.`,
    };
  }
  if (target === WHOLE) {
    return { verdict: '100% is out of reach', detail: `${standing} A missed class stays missed.` };
  }
  return {
    verdict: `Attend ${classes(Math.ceil(-surplus / (WHOLE - target)))} in a row`,
    detail: `${standing} That brings you back to ${needed}%.`,
  };
}

function classes(count: number): string {
  return count === 1 ? '1 class' : `${count} classes`;
}
