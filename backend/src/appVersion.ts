import { coerce, lt } from 'semver';

import type { ServerOptions } from './context';
import { Refusal } from './errors';

/** A caller that names no version is a script, and is served. */
export function assertAppIsServed(
  { minAppVersion }: Pick<ServerOptions, 'minAppVersion'>,
  named: unknown,
): void {
  if (!minAppVersion || !named) return;

  const version = typeof named === 'string' && coerce(named);
  if (!version) throw new Refusal('malformed_request');
  if (lt(version, minAppVersion)) throw new Refusal('update_required');
}
