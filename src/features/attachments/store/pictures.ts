import type { Attachment } from '@tapri/contract';

export function isPicture(file: Attachment | null): boolean {
  return file?.kind === 'image' || file?.kind === 'video';
}
