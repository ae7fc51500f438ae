import { useRef, useState } from 'react';

import { useToast } from '../components/Toast';
import type { LocalFile } from '../device/media';
import { useSession } from '../session/useSession';
import { keepFile } from './keepFile';

interface QueueFiles {
  /** Has the phone keep picked files, and then hands the kept ones to `add`. It works once. */
  queue: (files: LocalFile[], add: (kept: LocalFile[]) => void) => void;
  phase: 'idle' | 'copying' | 'queued';
}

export function useQueueFiles(): QueueFiles {
  const session = useSession();
  const toast = useToast();
  const [phase, setPhase] = useState<QueueFiles['phase']>('idle');
  // State comes a moment too late to stop a double tap.
  const hasBegun = useRef(false);
  // Keeping moves a file, so a second try must not look for it at its old address.
  const keptByPicked = useRef(new Map<LocalFile, LocalFile>());

  async function keep(picked: LocalFile): Promise<LocalFile> {
    const kept = keptByPicked.current.get(picked) ?? (await keepFile(session, picked));

    keptByPicked.current.set(picked, kept);
    return kept;
  }

  async function queue(files: LocalFile[], add: (kept: LocalFile[]) => void): Promise<void> {
    if (hasBegun.current) return;
    hasBegun.current = true;
    setPhase('copying');

    try {
      const kept: LocalFile[] = [];
      for (const file of files) kept.push(await keep(file));

      add(kept);
      setPhase('queued');
    } catch (error) {
      toast.showError(error);
      hasBegun.current = false;
      setPhase('idle');
    }
  }

  return { queue: (files, add) => void queue(files, add), phase };
}
