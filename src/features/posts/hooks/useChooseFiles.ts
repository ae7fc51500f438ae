import { MAX_VIDEO_SECONDS, whyUnfitFor, type ErrorCode, type PostKind } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { usePickFiles } from '@features/media';
import { useDialogs, type MenuAction } from '@shared/components/Dialogs';
import { useToast } from '@shared/components/Toast';
import type { LocalFile } from '@shared/device/media';

const GALLERY_KINDS = { moment: 'photo', update: 'mixed', clip: 'video' } as const;

interface ChooseFiles {
  record: () => void;
  browse: () => void;
  /** Asks whether to use the camera, the gallery or one of `others`. */
  ask: (others?: MenuAction[]) => void;
}

/** Picks up to `room` files for a post, and says why when one of them cannot be used. */
export function useChooseFiles(
  kind: PostKind,
  onChosen: (files: [LocalFile, ...LocalFile[]]) => void,
  room = 1,
): ChooseFiles {
  const { t } = useTranslation();
  const pick = usePickFiles();
  const dialogs = useDialogs();
  const toast = useToast();
  const maxSeconds = kind === 'moment' ? undefined : MAX_VIDEO_SECONDS[kind];

  function problemWith({ mime, duration_s }: LocalFile): ErrorCode | null {
    return whyUnfitFor(kind, { kind: mime.split('/')[0], duration_s });
  }

  function accept(picked: LocalFile[]): void {
    const problem =
      picked.length > room ? 'too_many_photos' : picked.map(problemWith).find(Boolean);
    if (problem) toast.showError(problem);

    const [first, ...others] = picked.filter(file => !problemWith(file)).slice(0, room);
    if (first) onChosen([first, ...others]);
  }

  const photo: MenuAction = {
    label: t('media.takePhoto'),
    icon: 'photo-camera',
    onPress: () => void pick.camera('photo').then(accept),
  };
  const video: MenuAction = {
    label: t('media.recordVideo'),
    icon: 'videocam',
    onPress: () => void pick.camera('video', maxSeconds).then(accept),
  };
  const gallery: MenuAction = {
    label: t('media.gallery'),
    icon: 'photo-library',
    onPress: () => void pick.gallery(GALLERY_KINDS[kind], room).then(accept),
  };
  const sources = {
    moment: [photo, gallery],
    update: [photo, video, gallery],
    clip: [video, gallery],
  };

  return {
    record: video.onPress,
    browse: gallery.onPress,
    ask(others = []) {
      if (room === 0) toast.showError('too_many_photos');
      else
        dialogs.showMenu({ title: t(`posts.new.${kind}`), actions: [...others, ...sources[kind]] });
    },
  };
}
