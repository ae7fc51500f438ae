import { cargoQueue } from 'async';

export interface Grouping {
  inFlight: number;
  largest: number;
}

const ONE_GROUP_AT_A_TIME: Grouping = { inFlight: 1, largest: 50 };

interface Waiting<Input, Result> {
  input: Input;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Lets calls that have to wait share one round trip. An idle server adds no wait. `runGroup`
 * returns one result for each input, in the same order.
 */
export function inGroups<Input, Result>(
  runGroup: (inputs: Input[]) => Promise<Result[]>,
  { inFlight, largest } = ONE_GROUP_AT_A_TIME,
): (input: Input) => Promise<Result> {
  async function settle(group: Waiting<Input, Result>[]): Promise<void> {
    try {
      const results = await runGroup(group.map(call => call.input));

      results.forEach((result, index) => group[index]?.resolve(result));
    } catch (error) {
      // One call must not fail another, so each is tried again alone.
      if (group.length === 1) group[0]?.reject(error);
      else await Promise.all(group.map(call => settle([call])));
    }
  }

  const queue = cargoQueue<Waiting<Input, Result>>(
    (group, done) => void settle(group).finally(done),
    inFlight,
    largest,
  );

  return input => {
    // Calls that arrive in the same turn of the event loop go together.
    if (queue.length() === 0) {
      queue.pause();
      setImmediate(queue.resume);
    }
    return new Promise((resolve, reject) => void queue.push({ input, resolve, reject }));
  };
}
