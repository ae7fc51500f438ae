import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import * as z from 'zod';

/** A file on the phone. */
export const localFileSchema = z.object({
  uri: z.string(),
  name: z.string(),
  mime: z.string(),
  size_bytes: z.number(),
  width: z.number().optional(),
  height: z.number().optional(),
  duration_s: z.number().optional(),
  waveform: z.array(z.number()).optional(),
});

export type LocalFile = z.infer<typeof localFileSchema>;

/** Where to get a file, with the headers that authorise it. */
export interface FileSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Each resolves with no files when the member cancels. */
export interface Pickers {
  /** Needs the camera permission first and, for a video, the microphone's. */
  camera(kind: 'photo' | 'video', maxSeconds?: number): Promise<LocalFile[]>;
  gallery(kind: 'photo' | 'video' | 'mixed', limit: number): Promise<LocalFile[]>;
  documents(): Promise<LocalFile[]>;
}

export interface Download {
  source: FileSource;
  /** Downloads under one id are forgotten together. */
  id: string;
  name: string;
  onProgress?: (bytes: number) => void;
  signal?: AbortSignal;
}

export interface Files {
  /** Copies a picked file to where the system will not clear it. */
  keep(file: LocalFile): Promise<LocalFile>;
  discard(kept: LocalFile): Promise<void>;
  /** A form that holds the file as its `file` field. */
  toForm(file: LocalFile): Promise<FormData>;
  /** Fetches a file unless the phone has it already, and resolves with its local address. */
  download(download: Download): Promise<string>;
  forgetDownloads(id: string): Promise<void>;
  /** Offers a file to other apps, to open or to send on. */
  share(file: Pick<LocalFile, 'uri' | 'name' | 'mime'>): Promise<void>;
  eraseAll(): Promise<void>;
}

export interface VideoHandle {
  seek(seconds: number): void;
}

/** Plays video, or sound alone. */
export interface VideoProps {
  ref?: Ref<VideoHandle>;
  source: FileSource;
  isPaused: boolean;
  isMuted?: boolean;
  speed?: number;
  loops?: boolean;
  hasControls?: boolean;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
  onLoad?: (durationSeconds: number) => void;
  onProgress?: (seconds: number) => void;
  onEnd?: () => void;
  onError?: () => void;
}
