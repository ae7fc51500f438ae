const LONGEST_GAP_MS = 400;
const THUMB_WIDTH = 44;

/** Where and when a thumb came down. The time is the touch's own, so a busy phone changes nothing. */
export interface Touch {
  pageX: number;
  pageY: number;
  timestamp: number;
}

export function isDoubleTap(first: Touch | undefined, second: Touch): boolean {
  return (
    first !== undefined &&
    second.timestamp - first.timestamp < LONGEST_GAP_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < THUMB_WIDTH
  );
}

/** One for the whole app, because a first tap often puts another control under the second. */
export interface TapGuard {
  /** False for the second half of a double tap. */
  admits(touch: Touch): boolean;
}

export function createTapGuard(): TapGuard {
  let last: Touch | undefined;

  return {
    admits(touch) {
      const isSecond = isDoubleTap(last, touch);

      last = touch;
      return !isSecond;
    },
  };
}
