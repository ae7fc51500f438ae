import { CancelledError, QueryObserver, useMutation } from '@tanstack/react-query';
import type { Attachment } from '@tapri/contract';
import { noop } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useToast } from '@shared/components/Toast';
import type { NamedFile } from '@shared/device/media';
import { ApiError } from '@shared/services/apiError';
import { downloadQuery } from '@shared/services/downloads';
import { useSession } from '@shared/session/useSession';

import { useAskFor } from './useAskFor';

interface FileActions {
  open: (file: Attachment) => void;
  share: (file: Attachment) => void;
  saveToGallery: (pictures: Attachment[]) => void;
  isSaving: boolean;
}

/** Hands files to the phone, after fetching those that it does not hold. */
export function useFileActions(): FileActions {
  const { t } = useTranslation();
  const session = useSession();
  const askFor = useAskFor();
  const toast = useToast();
  const { files } = session.device;

  async function copyOf(file: Attachment): Promise<NamedFile> {
    const uri = await session.queryClient.fetchQuery(downloadQuery(session, file, 'full'));

    return { uri, name: file.name, mime: file.mime };
  }

  function handOver(file: Attachment, to: 'open' | 'share'): void {
    copyOf(file)
      .then(copy => files[to](copy))
      .catch((error: unknown) => {
        if (!(error instanceof CancelledError)) toast.showError(error);
      });
  }

  async function save(picture: Attachment): Promise<void> {
    // A download stops once nothing watches it, and the member may swipe on while this one runs.
    const query = { ...downloadQuery(session, picture, 'full'), enabled: false };
    const unwatch = new QueryObserver(session.queryClient, query).subscribe(noop);
    const copy = await copyOf(picture).finally(unwatch);

    await files.saveToGallery(copy).catch((error: unknown) => {
      session.log.record('saving to the gallery', error);
      throw new ApiError('not_saved');
    });
  }

  const saving = useMutation({
    async mutationFn(pictures: Attachment[]) {
      if (!(await askFor('gallery'))) return;

      for (const picture of pictures) await save(picture);
      toast.show(t('media.saved', { count: pictures.length }));
    },
    onError: toast.showError,
  });

  return {
    open: file => handOver(file, 'open'),
    share: file => handOver(file, 'share'),
    saveToGallery: saving.mutate,
    isSaving: saving.isPending,
  };
}
