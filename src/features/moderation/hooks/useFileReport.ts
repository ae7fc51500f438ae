import type { NewReport } from '@tapri/contract';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useWaiting } from '@shared/outbox/useOutbox';
import { useSession } from '@shared/session/useSession';

import { REPORT } from '../store/kinds';

interface Filing {
  /** Undefined until there is one, and again if the server refuses it. */
  filed: NewReport | undefined;
  isWaiting: boolean;
  file: (report: NewReport) => void;
}

export function useFileReport(): Filing {
  const { outbox } = useSession();
  const [sent, setSent] = useState<{ id: string; report: NewReport }>();
  const isRefused = useStore(outbox.store, state => state.refusedIds.some(id => id === sent?.id));

  return {
    filed: isRefused ? undefined : sent?.report,
    isWaiting: useWaiting(entries => entries.some(entry => entry.id === sent?.id)),
    file: report => setSent({ id: outbox.add(REPORT, report), report }),
  };
}
