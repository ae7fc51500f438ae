import { MAX_FILE_BYTES } from '@tapri/contract';

import { useToast } from '@shared/components/Toast';
import type { LocalFile, Pickers } from '@shared/device/media';
import { useDevice } from '@shared/device/useDevice';

import { useAskFor } from './useAskFor';

const NEEDED_FOR = { photo: ['camera'], video: ['camera', 'microphone'] } as const;

/** The phone's pickers, with permissions asked for and refusals explained. They never reject. */
export function usePickFiles(): Pickers {
  const { pickers } = useDevice();
  const askFor = useAskFor();
  const toast = useToast();

  function explain(error: unknown): LocalFile[] {
    toast.showError(/ENOSPC|space/i.test(String(error)) ? 'not_saved' : error);
    return [];
  }

  /** Their size is checked once they have been made smaller. */
  function toShrink(picked: LocalFile[]): LocalFile[] {
    return picked.map(file => ({ ...file, shrinkTo: 'standard' }));
  }

  function asOriginals(picked: LocalFile[]): LocalFile[] {
    const fitting = picked.filter(file => file.size_bytes <= MAX_FILE_BYTES);

    if (fitting.length < picked.length) toast.showError('file_too_large');
    return fitting.map(file => ({ ...file, isOriginal: true }));
  }

  return {
    gallery: (kind, limit) => pickers.gallery(kind, limit).then(toShrink, explain),
    documents: () => pickers.documents().then(asOriginals, explain),

    async camera(kind, maxSeconds) {
      for (const permission of NEEDED_FOR[kind]) {
        if (!(await askFor(permission))) return [];
      }

      return pickers.camera(kind, maxSeconds).then(toShrink, explain);
    },
  };
}
