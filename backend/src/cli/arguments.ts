import path from 'node:path';

import { InvalidArgumentError } from 'commander';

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
