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
  /** Set on a photo or a video that has yet to be made smaller. */
  shrinkTo: z.enum(['standard', 'hd']).optional(),
  /** It goes as it is, and the server keeps every pixel. */
  isOriginal: z.boolean().optional(),
  album_id: z.string().optional(),
});

export type LocalFile = z.infer<typeof localFileSchema>;
export type NamedFile = Pick<LocalFile, 'uri' | 'name' | 'mime'>;

export interface FormFile extends Pick<LocalFile, 'uri' | 'mime'> {
  /** Only these bytes of it. */
  part?: { start: number; length: number };
}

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

export type Shrunk = Pick<LocalFile, 'uri' | 'size_bytes'>;

export interface VideoWork {
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

/** Each makes a temporary file, upright and never larger in pixels than the original. */
export interface Shrinker {
  /** A JPEG. */
  photo(file: LocalFile, longSide: number): Promise<Shrunk>;
  /** H.264 in MP4. */
  video(
    file: LocalFile,
    limits: { longSide: number; bitsPerSecond: number },
    work: VideoWork,
  ): Promise<Shrunk>;
  /** A video's first frame, or null if the phone cannot decode it. */
  poster(video: LocalFile): Promise<FormFile | null>;
}

export interface DownloadPlace {
  /** Downloads under one id are measured and forgotten together. */
  id: string;
  name: string;
}

export interface Download extends DownloadPlace {
  source: FileSource;
  /** The source serves ranges, so what has come may be kept for the next try. */
  isResumable?: boolean;
  onProgress?: (bytes: number) => void;
  signal?: AbortSignal;
}

/** The one cache of all that is fetched. */
export interface Downloads {
  /** Fetches a file unless the phone has it already, and resolves with its local address. */
  download(download: Download): Promise<string>;
  findDownload(place: DownloadPlace): Promise<string | null>;
  copyToDownloads(kept: LocalFile, place: DownloadPlace): Promise<void>;
  listDownloads(): Promise<{ id: string; bytes: number; usedAt: number }[]>;
  forgetDownloads(id: string): Promise<void>;
}

export interface Files extends Downloads {
  /** Moves a temporary file to where the system will not clear it, for an outbox entry to name. */
  keep(file: LocalFile): Promise<LocalFile>;
  discard(file: Pick<LocalFile, 'uri'>): Promise<void>;
  /** Spares any file that is kept after the call, also while it is still at work. */
  discardAllKept(): Promise<void>;
  /** A form that holds these files, by the names of their fields. */
  toForm(fields: Record<string, FormFile>): Promise<FormData>;
  /** Shows a document in the phone's viewer or, if it has none for it, offers it to other apps. */
  open(file: NamedFile): Promise<void>;
  share(file: NamedFile): Promise<void>;
  /** Needs the gallery permission first. */
  saveToGallery(picture: NamedFile): Promise<void>;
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
  /** It has paused by itself, for unplugged earphones or another app's sound, such as a call. */
  onInterrupted?: () => void;
  onEnd?: () => void;
  onError?: () => void;
}
