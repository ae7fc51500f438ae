import type { Attachment } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileCard, useOpenFile, VideoStill } from '@features/media';
import { useFilesAround } from '@features/messages';
import { ProgressBar } from '@shared/components/ProgressBar';
import { Touchable } from '@shared/components/Touchable';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { VoiceNote } from '../voice/VoiceNote';
import { Photo } from './Photo';
import { PictureFrame } from './PictureFrame';

interface Props {
  file: Attachment;
  onLongPress?: () => void;
}

export function isPicture(file: Attachment | null): boolean {
  return file?.kind === 'image' || file?.kind === 'video';
}

export function MessageFile(props: Props): ReactNode {
  if (props.file.waveform) return <VoiceNote {...props} bars={props.file.waveform} />;

  return isPicture(props.file) ? <Picture {...props} /> : <Download {...props} />;
}

function Picture({ file, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { sourceOf } = useSession();
  const navigation = useAppNavigation();
  const filesAround = useFilesAround();

  function viewAmongTheOthers(): void {
    const files = filesAround(file).filter(isPicture);

    navigation.navigate('Viewer', { files, index: files.findIndex(({ id }) => id === file.id) });
  }

  return (
    <Touchable
      aria-label={t(`media.kinds.${file.kind}`)}
      onPress={viewAmongTheOthers}
      onLongPress={onLongPress}
    >
      <PictureFrame of={file}>
        {file.kind === 'image' ? (
          <Photo url={file.url} />
        ) : (
          <VideoStill source={sourceOf(file.url)} seconds={file.duration_s} />
        )}
      </PictureFrame>
    </Touchable>
  );
}

function Download({ file, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { open, progress } = useOpenFile(file);

  return (
    <Touchable accessibilityHint={t('media.share')} onPress={open} onLongPress={onLongPress}>
      <FileCard file={file} />
      <View className="absolute inset-x-2 bottom-0">
        {progress !== null && <ProgressBar share={progress} label={t('media.downloading')} />}
      </View>
    </Touchable>
  );
}
