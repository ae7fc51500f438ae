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

  async function checked(picking: Promise<LocalFile[]>): Promise<LocalFile[]> {
    try {
      const picked = await picking;
      const fitting = picked.filter(file => file.size_bytes <= MAX_FILE_BYTES);

      if (fitting.length < picked.length) toast.showError('file_too_large');
      return fitting;
    } catch (error) {
      toast.showError(error);
      return [];
    }
  }

  return {
    gallery: (kind, limit) => checked(pickers.gallery(kind, limit)),
    documents: () => checked(pickers.documents()),

    async camera(kind, maxSeconds) {
      for (const permission of NEEDED_FOR[kind]) {
        if (!(await askFor(permission))) return [];
      }

      return checked(pickers.camera(kind, maxSeconds));
    },
  };
}
