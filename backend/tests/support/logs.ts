import { PassThrough } from 'node:stream';

import { createLogger } from '../../src/config/logger';

/** A logger at its most talkative, and all that it has written. */
export function captureLogs() {
  const lines = [];
  const stream = new PassThrough().on('data', line => lines.push(String(line)));

  return { logger: createLogger('silly', stream), logText: () => lines.join('') };
}
