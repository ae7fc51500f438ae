const MINUTE_MS = 60_000;
const BREAK_MINUTES = 5;
const LONG_BREAK_MINUTES = 15;
const ROUNDS_PER_LONG_BREAK = 4;

/**
 * A running timer holds the moment when it ends, because a locked phone stops a page's ticks.
 *
 * @typedef {{ focusMinutes: number, round: number, isBreak: boolean }} Phase
 * @typedef {Phase & { leftMs: number, endsAt: number | null }} Timer
 */

/**
 * @param {Phase} phase
 * @returns {Timer}
 */
export function atStartOf(phase) {
  return { ...phase, leftMs: lengthOf(phase), endsAt: null };
}

/** @param {Phase} phase */
export function lengthOf({ focusMinutes, round, isBreak }) {
  const breakMinutes = round % ROUNDS_PER_LONG_BREAK === 0 ? LONG_BREAK_MINUTES : BREAK_MINUTES;

  return (isBreak ? breakMinutes : focusMinutes) * MINUTE_MS;
}

/** @param {Phase} phase */
export function nextAfter({ focusMinutes, round, isBreak }) {
  return atStartOf({ focusMinutes, round: isBreak ? round + 1 : round, isBreak: !isBreak });
}

/**
 * @param {Timer} timer
 * @param {number} now
 */
export function timeLeft({ leftMs, endsAt }, now) {
  return endsAt === null ? leftMs : Math.max(0, endsAt - now);
}

/**
 * @param {Timer} timer
 * @param {number} now
 * @returns {Timer}
 */
export function startOrPause(timer, now) {
  const leftMs = timeLeft(timer, now);

  return { ...timer, leftMs, endsAt: timer.endsAt === null ? now + leftMs : null };
}
