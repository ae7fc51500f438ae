import type { Point } from '@tapri/contract';
import { range } from 'es-toolkit';

import SEA_BY_ROW from './coast.json';
import { COAST_GRID, kmBetween } from './geography';

const SAMPLES = 100;

/** How much of the straight line between two points lies over the sea. */
export function kmOverSea(from: Point, to: Point): number {
  const samples = range(SAMPLES).map(step => {
    const share = (step + 0.5) / SAMPLES;

    return {
      lat: from.lat + (to.lat - from.lat) * share,
      lng: from.lng + (to.lng - from.lng) * share,
    };
  });

  return (samples.filter(isSea).length / SAMPLES) * kmBetween(from, to);
}

function isSea({ lat, lng }: Point): boolean {
  const { cellsPerDegree, south } = COAST_GRID;
  const stretches = SEA_BY_ROW[Math.round((lat - south) * cellsPerDegree)] ?? [];
  const cell = lng * cellsPerDegree;

  return stretches.some(([from = 0, to = 0]) => from <= cell && cell < to);
}
