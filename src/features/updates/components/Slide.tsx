import type { Post } from '@tapri/contract';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthorLine, Overlay, PostVideo, Scrim, usePostMenu, useRecordView } from '@features/posts';
import { IconButton } from '@shared/components/IconButton';

import type { Place } from '../store/rings';
import { RingProgress } from './RingProgress';
import { SlideFooter } from './SlideFooter';
import { TapZones } from './TapZones';
import { TimedPhoto } from './TimedPhoto';

interface Props {
  place: Place;
  /** False for the next Update, which loads out of sight. */
  isCurrent: boolean;
  /** Moves to another Update, or closes the viewer when given none. */
  onMove: (to?: Post) => void;
}

export function Slide({ place, isCurrent, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const { update, previous, next } = place;
  const [share, setShare] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const openMenu = usePostMenu(update, () => onMove(next));

  useRecordView(update, isCurrent && share > 0);

  const [file] = update.media;
  const Media = file?.kind === 'video' ? PostVideo : TimedPhoto;

  function pauseForMenu(): void {
    setIsPaused(true);
    openMenu();
  }

  return (
    <View
      aria-hidden={!isCurrent}
      className={clsx('absolute inset-0 bg-ground', !isCurrent && 'pointer-events-none opacity-0')}
    >
      {file && (
        <Media
          file={file}
          isPaused={!isCurrent || isPaused || isHeld}
          onProgress={setShare}
          onEnd={() => onMove(next)}
        >
          <TapZones
            onPrevious={() => previous && onMove(previous)}
            onNext={() => onMove(next)}
            onHold={setIsHeld}
          />
        </Media>
      )}
      <Scrim />

      {isCurrent && (
        <Overlay>
          <View className="gap-2 pl-4 pr-1 pt-2">
            <RingProgress place={place} share={share} />
            <AuthorLine of={update}>
              <IconButton
                icon={isPaused ? 'play-arrow' : 'pause'}
                label={isPaused ? t('posts.play') : t('posts.pause')}
                onPress={() => setIsPaused(!isPaused)}
              />
              <IconButton icon="more-horiz" label={t('posts.more')} onPress={pauseForMenu} />
              <IconButton icon="close" label={t('common.close')} onPress={() => onMove()} />
            </AuthorLine>
          </View>
          <SlideFooter update={update} onWriting={setIsPaused} />
        </Overlay>
      )}
    </View>
  );
}
