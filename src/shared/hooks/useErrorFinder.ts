import { createContext, use } from 'react';
import type { View } from 'react-native';

/** Joins a screen's field errors to its scrolling body, so that no Save seems dead. */
export interface ErrorFinder {
  /** Each of these two returns the function that undoes it. */
  addError(error: View): () => void;
  onWanted(bringIntoView: (error: View) => void): () => void;
  showFirst(): void;
}

export function createErrorFinder(): ErrorFinder {
  const errors = new Set<View>();
  let bringIntoView: ((error: View) => void) | undefined;

  return {
    addError(error) {
      errors.add(error);
      return () => void errors.delete(error);
    },
    onWanted(handler) {
      bringIntoView = handler;
      return () => (bringIntoView = undefined);
    },
    showFirst() {
      const [first] = errors;
      if (first) bringIntoView?.(first);
    },
  };
}

export const ErrorFinderContext = createContext<ErrorFinder | null>(null);

/** Null outside a screen, as in a dialog. */
export function useErrorFinder(): ErrorFinder | null {
  return use(ErrorFinderContext);
}
