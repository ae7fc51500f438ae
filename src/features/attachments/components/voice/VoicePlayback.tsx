import { useIsFocused } from '@react-navigation/native';
import type { Attachment } from '@tapri/contract';
import {
  createContext,
  createRef,
  useEffect,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { useStore, type StoreApi } from 'zustand';

import { Player, useDownload, usePlayersAllowed, useSilenceInCall } from '@features/media';
import { useHoldsFile } from '@features/messages';
import { useToast } from '@shared/components/Toast';
import type { VideoHandle } from '@shared/device/media';
import { useIsInFront } from '@shared/device/useDevice';

import { createPlayback, type Playback } from '../../store/playback';

export const PlaybackContext = createContext<StoreApi<Playback> | null>(null);

/** A conversation's one player. It is outside the list, so a note plays on when it scrolls away. */
export function VoicePlayback({
  chatId,
  children,
}: {
  chatId: string;
  children: ReactNode;
}): ReactNode {
  const [player] = useState(createRef<VideoHandle>);
  const [playback] = useState(() => createPlayback(seconds => player.current?.seek(seconds)));
  const note = useStore(playback, state => state.note);
  const isInChat = useHoldsFile(chatId, note?.id);

  return (
    <PlaybackContext value={playback}>
      {children}
      {note && isInChat && (
        <NotePlayer key={note.id} note={note} playback={playback} player={player} />
      )}
    </PlaybackContext>
  );
}

interface NotePlayerProps {
  note: Attachment;
  playback: StoreApi<Playback>;
  player: RefObject<VideoHandle | null>;
}

function NotePlayer({ note, playback, player }: NotePlayerProps): ReactNode {
  const toast = useToast();
  const { isPlaying, seconds, speed, unload } = useStore(playback);
  const { uri, error } = useDownload(note, 'full', true);
  const isAllowed = usePlayersAllowed();
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  const isInterrupted = isPlaying && !(isAllowed && isFocused && isInFront);
  const pause = (): void => playback.setState({ isPlaying: false });

  useSilenceInCall(isPlaying, pause);

  // A private note must not start again by itself, wherever the member is by then.
  useEffect(() => {
    if (isInterrupted) playback.setState({ isPlaying: false });
  }, [isInterrupted, playback]);

  useEffect(() => {
    if (!error) return;

    toast.showError(error);
    unload();
  }, [error, toast, unload]);

  return (
    uri !== undefined && (
      <Player
        ref={player}
        source={{ uri }}
        isPaused={!isPlaying}
        speed={speed}
        onLoad={() => player.current?.seek(seconds)}
        onProgress={reached => playback.setState({ seconds: reached })}
        onInterrupted={pause}
        onEnd={unload}
        onError={() => {
          toast.showError('internal_error');
          unload();
        }}
      />
    )
  );
}
