/** Where new pieces go in turn, from the top of the canvas. The first is above a keyboard. */
export const HEIGHTS: readonly [number, ...number[]] = [0.36, 0.54, 0.7, 0.2];

/** For a button that goes round some options. */
export function nextOf<Option>(options: readonly [Option, ...Option[]], current: Option): Option {
  return options[options.indexOf(current) + 1] ?? options[0];
}
