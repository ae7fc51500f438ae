/** A field that is still empty is NaN. */
export interface Result {
  credits: number;
  points: number;
}

export function creditsIn(results: Result[]): number {
  return results.filter(isComplete).reduce((sum, { credits }) => sum + credits, 0);
}

/** The mean of the grade points, weighted by credits, to two decimals. */
export function averageOf(results: Result[]): string {
  const credits = creditsIn(results);
  if (credits === 0) return '–';

  const earned = results.filter(isComplete).reduce((sum, one) => sum + one.credits * one.points, 0);

  // `toFixed` alone rounds 8.075 down, because its binary form is a hair under.
  return (Math.round((earned * 100) / credits) / 100).toFixed(2);
}

export function isHalfFilled({ credits, points }: Result): boolean {
  return Number.isNaN(credits) !== Number.isNaN(points);
}

function isComplete({ credits, points }: Result): boolean {
  return !Number.isNaN(credits) && !Number.isNaN(points);
}
