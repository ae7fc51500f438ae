import type { Attachment } from '@tapri/contract';
import { createStore, type StoreApi } from 'zustand';

const NEXT_SPEED = { 1: 1.5, 1.5: 2, 2: 1 } as const;

/** The one voice note that a conversation has loaded. */
export interface Playback {
  note: Attachment | null;
  isPlaying: boolean;
  seconds: number;
  speed: keyof typeof NEXT_SPEED;
  toggle: (note: Attachment) => void;
  seek: (note: Attachment, seconds: number) => void;
  changeSpeed: () => void;
  unload: () => void;
}

export function createPlayback(seekPlayer: (seconds: number) => void): StoreApi<Playback> {
  return createStore<Playback>((set, get) => ({
    note: null,
    isPlaying: false,
    seconds: 0,
    speed: 1,

    toggle(note) {
      if (get().note?.id === note.id) set({ isPlaying: !get().isPlaying });
      else set({ note, isPlaying: true, seconds: 0 });
    },
    seek(note, seconds) {
      if (get().note?.id === note.id) seekPlayer(seconds);
      set({ note, isPlaying: true, seconds });
    },
    changeSpeed: () => set({ speed: NEXT_SPEED[get().speed] }),
    unload: () => set({ note: null, isPlaying: false, seconds: 0 }),
  }));
}
