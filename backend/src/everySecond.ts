import { describeError, type Logger } from './config/logger';

/** Runs one check at a time, until the function that it returns is called. */
export function everySecond(
  name: string,
  logger: Logger,
  check: () => Promise<void>,
): () => Promise<void> {
  let running: Promise<unknown> | null = null;

  const timer = setInterval(() => {
    running ??= check()
      .catch((error: unknown) => logger.error(`${name} failed`, describeError(error)))
      .finally(() => (running = null));
  }, 1000);

  return async () => {
    clearInterval(timer);
    await running;
  };
}
