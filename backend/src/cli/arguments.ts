import path from 'node:path';

import { idSchema } from '@tapri/contract';
import { InvalidArgumentError } from 'commander';
import * as z from 'zod';

const MAX_NAME_LENGTH = 80;

/** npm runs a workspace's script in that workspace, and keeps the operator's folder in INIT_CWD. */
export function parsePath(typed: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', typed);
}

export function parseName(typed: string): string {
  const name = typed.replace(/\s+/g, ' ').trim();

  if (name === '' || name.length > MAX_NAME_LENGTH) {
    throw new InvalidArgumentError(`Give 1 to ${MAX_NAME_LENGTH} characters.`);
  }
  return name;
}

export function parseWith<Value>(
  schema: z.ZodType<Value>,
  advice: string,
): (typed: string) => Value {
  return typed => {
    const parsed = schema.safeParse(typed.trim());
    if (!parsed.success) throw new InvalidArgumentError(advice);

    return parsed.data;
  };
}

export const parseId = parseWith(idSchema, 'Give the whole id, which is a UUID.');

export function parseDaysUpTo(most: number): (typed: string) => number {
  return parseWith(z.coerce.number().int().min(1).max(most), `Give 1 to ${most} days.`);
}
