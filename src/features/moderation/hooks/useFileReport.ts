import type { NewReport } from '@tapri/contract';
import { useEffect, useState } from 'react';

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

  useEffect(
    () =>
      outbox.store.subscribe(({ refusal }) =>
        setSent(current => (current?.id === refusal?.entryId ? undefined : current)),
      ),
    [outbox],
  );

  return {
    filed: sent?.report,
    isWaiting: useWaiting(entries => entries.some(entry => entry.id === sent?.id)),
    file: report => setSent({ id: outbox.add(REPORT, report), report }),
  };
}
