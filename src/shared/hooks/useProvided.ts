import { use, type Context } from 'react';

/** Reads a context that has no sensible default. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('This hook was called outside its provider.');

  return value;
}
