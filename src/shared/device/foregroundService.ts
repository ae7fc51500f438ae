import type { CallMedia } from '@tapri/contract';

export type ServiceUse = CallMedia | 'messages';

/** Keeps the app running in the background, under a notification that says why. */
export interface ForegroundService {
  /** False on iOS, where a hold does nothing. */
  isAvailable: boolean;
  /** The service runs until every hold is released, by calling the function returned. */
  hold(use: ServiceUse, title: string): () => void;
}
