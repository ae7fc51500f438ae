import type { Attachment } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocalPreview, Thumbnail } from '@features/media';
import { Touchable } from '@shared/components/Touchable';
import type { LocalFile } from '@shared/device/media';

import { useViewPicture } from '../../hooks/useViewPicture';
import { AlbumGrid } from './AlbumGrid';

interface Props {
  files: Attachment[];
  onLongPress: () => void;
}

export function Album({ files, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const view = useViewPicture();

  return (
    <AlbumGrid
      pictures={files}
      renderTile={(file, { index, isCovered }) => (
        <Touchable
          aria-label={t('media.oneOf', {
            name: t(`media.kinds.${file.kind}`),
            number: index + 1,
            count: files.length,
          })}
          className="flex-1"
          onPress={() => view(file)}
          onLongPress={onLongPress}
        >
          <Thumbnail file={file} isBare={isCovered} />
        </Touchable>
      )}
    />
  );
}

/** Pictures that wait in the outbox: picked on this phone, or being forwarded. */
export function UnsentAlbum({ files }: { files: (Attachment | LocalFile)[] }): ReactNode {
  return (
    <AlbumGrid
      pictures={files}
      renderTile={file =>
        'uri' in file ? <LocalPreview file={file} isBare /> : <Thumbnail file={file} isBare />
      }
    />
  );
}
