import type { Attachment } from '@tapri/contract';

import { useFilesAround } from '@features/messages';
import { useAppNavigation } from '@shared/navigation/routes';

import { isPicture } from '../store/pictures';

/** Opens a photo or a video in the viewer, among the others of its chat. */
export function useViewPicture(): (file: Attachment) => void {
  const navigation = useAppNavigation();
  const filesAround = useFilesAround();

  return file => {
    const files = filesAround(file).filter(isPicture);

    navigation.navigate('Viewer', { files, index: files.findIndex(({ id }) => id === file.id) });
  };
}
