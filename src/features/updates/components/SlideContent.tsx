import type { Post } from '@tapri/contract';
import type { ReactNode } from 'react';

import { PostVideo, Scrim } from '@features/posts';
import { GradientFill } from '@shared/components/GradientFill';

import { useStillTimer, type Playback } from '../hooks/useStillTimer';
import { Pieces } from './canvas/Pieces';
import { Stage } from './canvas/Stage';
import { TimedPhoto } from './TimedPhoto';

interface Props extends Playback {
  update: Post;
  /** What takes taps. */
  children: ReactNode;
}

/** Plays an Update: its file or its colour, and what is laid out on that. */
export function SlideContent({ update, ...playback }: Props): ReactNode {
  const { canvas, media } = update;
  const [file] = media;
  if (!file) return <WordsOnColour update={update} {...playback} />;

  const Media = file.kind === 'video' ? PostVideo : TimedPhoto;
  const picture = <Media file={file} {...playback} />;

  return (
    <>
      {canvas ? <Stage>{() => picture}</Stage> : picture}
      <Scrim />
      {canvas && <Pieces canvas={canvas} />}
    </>
  );
}

function WordsOnColour({ update: { canvas }, children, ...playback }: Props): ReactNode {
  useStillTimer(playback);

  return (
    <>
      {canvas && <GradientFill gradient={canvas.backdrop} />}
      {children}
      {canvas && <Pieces canvas={canvas} />}
    </>
  );
}
