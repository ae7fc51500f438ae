import type { Attachment } from '@tapri/contract';

/** A file that is ready to store, and what was learned from its bytes. */
export interface Prepared {
  kind: Attachment['kind'];
  mime: string;
  extension: string;
  path: string;
  smallPath?: string;
  width?: number;
  height?: number;
  duration_s?: number;
}
