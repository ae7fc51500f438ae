import type { Point } from '@tapri/contract';
import isInPolygon from 'point-in-polygon-hao';

// A language model wrote these outlines, and they may be a kilometre or two off.

/** The island city, south of Mahim Creek and Sion, where autos may not go. */
const SOUTH_MUMBAI = outline(`
  18.88 72.78, 19.035 72.78, 19.038 72.828, 19.048 72.838, 19.05 72.86, 19.046 72.872,
  19.02 72.882, 18.98 72.87, 18.88 72.84`);

/** The National Capital Territory, where Delhi's tariffs end. */
const DELHI = outline(`
  28.88 77.08, 28.86 77.21, 28.79 77.21, 28.74 77.27, 28.71 77.33, 28.67 77.325, 28.645 77.317,
  28.62 77.342, 28.6 77.335, 28.595 77.312, 28.575 77.295, 28.55 77.308, 28.52 77.343,
  28.49 77.32, 28.48 77.25, 28.43 77.25, 28.405 77.175, 28.44 77.125, 28.475 77.112,
  28.495 77.118, 28.515 77.095, 28.52 77.07, 28.515 77.045, 28.54 77.005, 28.51 76.96,
  28.505 76.885, 28.58 76.84, 28.63 76.94, 28.7 76.96, 28.82 76.945, 28.84 77.03`);

export function isInSouthMumbai({ lat, lng }: Point): boolean {
  return isInPolygon([lat, lng], SOUTH_MUMBAI) !== false;
}

export function isInDelhi({ lat, lng }: Point): boolean {
  return isInPolygon([lat, lng], DELHI) !== false;
}

function outline(corners: string): number[][][] {
  const ring = corners.split(',').map(corner => corner.trim().split(' ').map(Number));

  return [[...ring, ...ring.slice(0, 1)]];
}
