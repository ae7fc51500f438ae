import type { Post } from '@tapri/contract';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthorLine, Overlay, usePostMenu, useRecordView } from '@features/posts';
import { IconButton } from '@shared/components/IconButton';

import type { Place } from '../store/rings';
import { RingProgress } from './RingProgress';
import { SlideContent } from './SlideContent';
import { SlideFooter } from './SlideFooter';
import { TapZones } from './TapZones';

interface Props {
  place: Place;
  /** False for the next Update, which loads out of sight. */
  isCurrent: boolean;
  /** Moves to another Update, or closes the viewer when given none. */
  onMove: (to?: Post) => void;
  onBack: () => void;
}

export function Slide({ place, isCurrent, onMove, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { update, next } = place;
  const [share, setShare] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const openMenu = usePostMenu(update, () => onMove(next));

  useRecordView(update, isCurrent && share > 0);

  function pauseForMenu(): void {
    setIsPaused(true);
    openMenu();
  }

  return (
    <View
      aria-hidden={!isCurrent}
      className={clsx('absolute inset-0 bg-ground', !isCurrent && 'pointer-events-none opacity-0')}
    >
      <SlideContent
        update={update}
        isPaused={!isCurrent || isPaused || isHeld}
        onProgress={setShare}
        onEnd={() => onMove(next)}
      >
        <TapZones onPrevious={onBack} onNext={() => onMove(next)} onHold={setIsHeld} />
      </SlideContent>

      {isCurrent && (
        <Overlay>
          <View className="gap-2 pl-4 pr-1 pt-2">
            <RingProgress place={place} share={share} />
            <AuthorLine of={update} isOverPicture>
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
