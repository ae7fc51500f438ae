import type { Attachment } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  DownloadBar,
  FileCard,
  Thumbnail,
  useDownload,
  useDownloadsByItself,
  useFileActions,
} from '@features/media';
import { Touchable } from '@shared/components/Touchable';

import { useViewPicture } from '../../hooks/useViewPicture';
import { isPicture } from '../../store/pictures';
import { VoiceNote } from '../voice/VoiceNote';
import { PictureFrame } from './PictureFrame';

interface Props {
  file: Attachment;
  onLongPress?: () => void;
}

export function MessageFile(props: Props): ReactNode {
  if (props.file.waveform) return <VoiceNote {...props} bars={props.file.waveform} />;

  return isPicture(props.file) ? <Picture {...props} /> : <Download {...props} />;
}

function Picture({ file, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const view = useViewPicture();

  return (
    <Touchable
      aria-label={t(`media.kinds.${file.kind}`)}
      onPress={() => view(file)}
      onLongPress={onLongPress}
    >
      <PictureFrame of={file}>
        <Thumbnail file={file} />
      </PictureFrame>
    </Touchable>
  );
}

function Download({ file, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { open } = useFileActions();
  const { state, stop } = useDownload(file, 'full', useDownloadsByItself('documents'));
  const isFetching = state === 'fetching';

  return (
    <Touchable
      accessibilityHint={t(isFetching ? 'media.stopDownload' : 'media.open')}
      onPress={isFetching ? stop : () => open(file)}
      onLongPress={onLongPress}
    >
      <FileCard file={file} />
      <View className="absolute inset-x-2 bottom-0">
        {isFetching && <DownloadBar file={file} />}
      </View>
    </Touchable>
  );
}
