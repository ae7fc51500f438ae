import { minBy, uniq } from 'es-toolkit';

/** In the order in which they give the service's notification its title. */
const USES = ['video', 'audio', 'uploads', 'messages'] as const;

export type ServiceUse = (typeof USES)[number];

/** Keeps the app running in the background, under a notification that says why. */
export interface ForegroundService {
  /** The service runs until every hold is released, by calling the function returned. */
  hold(use: ServiceUse, title: string): () => void;
  /** Android may refuse to start it from the background. The next hold tries again. */
  isRunning(): Promise<boolean>;
}

interface SystemService {
  /** Starts the service, or changes the one that runs. */
  run(uses: ServiceUse[], title: string): Promise<void>;
  stop(): Promise<void>;
}

/** Lets calls, uploads and "Stay connected" share the phone's one service. */
export function shareService(service: SystemService): ForegroundService {
  const holds = new Set<{ use: ServiceUse; title: string }>();
  let isRunning = Promise.resolve(false);

  async function applyHolds(): Promise<boolean> {
    const first = minBy([...holds], ({ use }) => USES.indexOf(use));

    if (first) await service.run(uniq([...holds].map(({ use }) => use)), first.title);
    else await service.stop();
    return first !== undefined;
  }

  function update(): void {
    isRunning = isRunning.then(wasRunning => applyHolds().catch(() => wasRunning));
  }

  return {
    isRunning: () => isRunning,

    hold(use, title) {
      const hold = { use, title };
      holds.add(hold);
      update();

      return () => {
        if (holds.delete(hold)) update();
      };
    },
  };
}
