import type { Attachment } from '@tapri/contract';

/** A file that is ready to store, and what was learned from its bytes. */
export interface Prepared {
  kind: Attachment['kind'];
  mime: string;
  extension: string;
  path: string;
  smallPath?: string;
  placeholder?: string;
  width?: number;
  height?: number;
  duration_s?: number;
}

/** How long any one step may work on a file. */
export const STEP_SECONDS = 20;

/** For `catch`, where a file may be unreadable. A full disk is our fault, and not the file's. */
export function nullIfUnreadable(error: unknown): null {
  if (/ENOSPC|no space left/i.test(String(error))) throw error;
  return null;
}
