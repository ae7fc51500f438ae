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
  const refusal = useStore(outbox.store, state => state.refusal);
  const [sent, setSent] = useState<{ id: string; report: NewReport; refusalBefore: unknown }>();

  return {
    filed: sent?.refusalBefore === refusal ? sent?.report : undefined,
    isWaiting: useWaiting(entries => entries.some(entry => entry.id === sent?.id)),
    file: report => setSent({ id: outbox.add(REPORT, report), report, refusalBefore: refusal }),
  };
}
