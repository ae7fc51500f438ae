import type { Attachment } from '@tapri/contract';
import type { ReactNode } from 'react';

import { formatBytes, formatDuration } from '../formats';
import { useDownloadsByItself } from '../hooks/useAutoDownload';
import { useDownload, useDownloadedShare } from '../hooks/useDownload';
import { Pill } from './Pill';
import { Still } from './Still';

interface Props {
  file: Attachment;
}

interface ThumbnailProps extends Props {
  /** Leaves out the length and the size. */
  isBare?: boolean;
}

/** A photo or a video as lists show it, fetching only what the member has chosen to. */
export function Thumbnail({ file, isBare }: ThumbnailProps): ReactNode {
  const mayFetch = useDownloadsByItself('photos');

  return (
    <>
      <Still file={file} mayFetch={mayFetch} />
      {!isBare && file.kind === 'video' && <VideoPill file={file} />}
      {!isBare && file.kind === 'image' && !mayFetch && <PhotoPill file={file} />}
    </>
  );
}

function PhotoPill({ file }: Props): ReactNode {
  const { state } = useDownload(file, 'small', false);

  return state === 'absent' && <Pill icon="download" text={formatBytes(file.size_bytes)} />;
}

function VideoPill({ file }: Props): ReactNode {
  const { state } = useDownload(file, 'full', useDownloadsByItself('videos'));
  const share = useDownloadedShare(file);
  const length = formatDuration(file.duration_s ?? 0);

  if (state === 'held' || state === 'looking') return <Pill icon="play-arrow" text={length} />;
  if (state === 'fetching') return <Pill icon="downloading" text={`${Math.round(share * 100)}%`} />;

  return <Pill icon="download" text={`${length} · ${formatBytes(file.size_bytes)}`} />;
}
