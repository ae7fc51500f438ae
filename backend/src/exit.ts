/** The innermost error's words: "connect ECONNREFUSED", not the query that happened to meet it. */
export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);

  return error.cause ? reasonOf(error.cause) : error.message;
}

/** Ends a program that could not do its job, with a reason in place of a stack trace. */
export function exitWithReason(error: unknown): never {
  process.stderr.write(`${reasonOf(error)}\n`);
  process.exit(1);
}
