import { useEffect, useState, type ReactNode } from 'react';

import { useSession } from '@shared/session/useSession';

import { createHealthEngine, type HealthEngine } from '../engine/healthEngine';
import { HealthEngineContext } from '../hooks/useHealth';

/** Runs for the whole session, so that sending and deletions do not wait for Vitals to open. */
export function HealthProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const [engine, setEngine] = useState<HealthEngine | null>(null);

  useEffect(() => {
    const starting = createHealthEngine(session);

    void starting.start().then(() => setEngine(starting));
    return starting.stop;
  }, [session]);

  return engine && <HealthEngineContext value={engine}>{children}</HealthEngineContext>;
}
