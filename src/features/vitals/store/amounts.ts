import { MEASURE_RANGES, type Measure } from '@tapri/contract';
import { clamp } from 'es-toolkit';

const DECIMAL = /^(\d+\.?\d*|\.\d+)$/;

/** Reads `7.5` or `7,5`, whichever the keypad offers. Anything else is NaN. */
export function readAmount(typed: string): number {
  const text = typed.trim().replace(',', '.');

  return DECIMAL.test(text) ? Number(text) : NaN;
}

/** The nearest allowed amount above or below what is typed. */
export function stepAmount(measure: Measure, typed: string, direction: 1 | -1): string {
  const { min, max, step } = MEASURE_RANGES[measure];
  const steps = (readAmount(typed) || 0) / step;
  const next = direction === 1 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1;

  return String(clamp(next * step, min, max));
}
