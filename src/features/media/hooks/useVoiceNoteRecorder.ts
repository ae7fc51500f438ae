import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@shared/components/Toast';
import type { LocalFile } from '@shared/device/media';
import { useDevice, useIsInFront } from '@shared/device/useDevice';
import { keepFile } from '@shared/outbox/keepFile';
import { useSession } from '@shared/session/useSession';

import { PlayersAllowedContext } from '../components/Player';
import { microphone } from '../store/microphone';
import { recordVoiceNote, type Take } from '../voiceNote';
import { useAskFor } from './useAskFor';

const MAX_SECONDS = 15 * 60;

export interface VoiceRecorder {
  /** A note that was interrupted, or reached the limit, is `stopped` until it is sent or discarded. */
  phase: 'idle' | 'starting' | 'recording' | 'stopped';
  seconds: number;
  start: () => void;
  send: () => void;
  discard: () => void;
}

interface Options {
  /** The microphone is never on while its controls are out of sight. */
  isHidden: boolean;
  /** Gets a file that the phone keeps until it is discarded. */
  onSend: (note: LocalFile) => void;
}

export function useVoiceNoteRecorder({ isHidden, onSend }: Options): VoiceRecorder {
  const { t } = useTranslation();
  const { recorder, files, haptics } = useDevice();
  const session = useSession();
  const toast = useToast();
  const askFor = useAskFor();
  const isInCall = !use(PlayersAllowedContext);
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  const [phase, setPhase] = useState<VoiceRecorder['phase']>('idle');
  const [seconds, setSeconds] = useState(0);
  // A promise, because the thumb may lift before the microphone has opened.
  const take = useRef<Promise<Take | void>>(null);

  async function open(): Promise<Take | void> {
    if (isInCall) return toast.show(t('media.voice.inCall'));
    if (!(await askFor('microphone'))) return;

    haptics.tick();
    return recordVoiceNote(recorder, setSeconds);
  }

  async function start(): Promise<void> {
    const opening = open().catch(toast.showError);

    take.current = opening;
    setSeconds(0);
    setPhase('starting');

    const opened = await opening;
    if (take.current !== opening) return;

    if (opened) setPhase('recording');
    else discard();
  }

  async function close(): Promise<LocalFile | undefined> {
    const closing = take.current;

    take.current = null;
    setPhase('idle');
    return (await closing)?.finish();
  }

  function discard(): void {
    // Android fails to stop a recording that holds no sound yet, and nobody wanted this one.
    close()
      .then(note => note && files.discard(note))
      .catch(session.log.failureOf('discarding a recording'));
  }

  async function send(): Promise<void> {
    if (seconds === 0) {
      discard();
      return toast.show(t('media.voice.tooShort'));
    }

    const taken = take.current;
    const note = await close();
    if (!note) return;

    try {
      onSend(await keepFile(session, note));
    } catch (error) {
      take.current = taken;
      setPhase('stopped');
      return toast.showError(error);
    }
    await files.discard(note);
  }

  const mustStop = isHidden || isInCall || !isFocused || !isInFront || seconds >= MAX_SECONDS;
  if (phase === 'recording' && mustStop) setPhase('stopped');

  useEffect(() => {
    if (phase === 'stopped') take.current?.then(opened => opened?.finish()).catch(toast.showError);
  }, [phase, toast]);

  const isListening = phase === 'starting' || phase === 'recording';
  useEffect(() => {
    if (!isListening) return;

    microphone.setState({ isInUse: true });
    return () => microphone.setState({ isInUse: false });
  }, [isListening]);

  const onLeave = useEffectEvent(discard);
  useEffect(() => () => onLeave(), []);

  return {
    phase,
    seconds,
    start: () => void start(),
    send: () => void send().catch(toast.showError),
    discard,
  };
}
