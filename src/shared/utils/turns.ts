import { Mutex } from 'es-toolkit';

export type InTurn = <Result>(work: () => Result | Promise<Result>) => Promise<Result>;

/** Makes a function that runs the work given to it one piece at a time, in order. */
export function createTurns(): InTurn {
  const turn = new Mutex();

  return async work => {
    await turn.acquire();
    try {
      return await work();
    } finally {
      turn.release();
    }
  };
}
