const MINUTE_MS = 60_000;
const BREAK_MINUTES = 5;
const LONG_BREAK_MINUTES = 15;
const ROUNDS_PER_LONG_BREAK = 4;

interface Phase {
  focusMinutes: number;
  round: number;
  isBreak: boolean;
}

/** A running timer holds the moment when it ends, because a locked phone stops a page's ticks. */
export interface Timer extends Phase {
  leftMs: number;
  endsAt: number | null;
}

export function atStartOf(phase: Phase): Timer {
  return { ...phase, leftMs: lengthOf(phase), endsAt: null };
}

export function lengthOf({ focusMinutes, round, isBreak }: Phase): number {
  const breakMinutes = round % ROUNDS_PER_LONG_BREAK === 0 ? LONG_BREAK_MINUTES : BREAK_MINUTES;

  return (isBreak ? breakMinutes : focusMinutes) * MINUTE_MS;
}

export function nextAfter({ focusMinutes, round, isBreak }: Phase): Timer {
  return atStartOf({ focusMinutes, round: isBreak ? round + 1 : round, isBreak: !isBreak });
}

export function timeLeft({ leftMs, endsAt }: Timer, now: number): number {
  return endsAt === null ? leftMs : Math.max(0, endsAt - now);
}

export function startOrPause(timer: Timer, now: number): Timer {
  const leftMs = timeLeft(timer, now);

  return { ...timer, leftMs, endsAt: timer.endsAt === null ? now + leftMs : null };
}

/** A new length restarts a round of focus. A break, or a round of that length, runs on. */
export function withLength(timer: Timer, focusMinutes: number): Timer {
  const chosen = { ...timer, focusMinutes };

  return lengthOf(chosen) === lengthOf(timer) ? chosen : atStartOf(chosen);
}
