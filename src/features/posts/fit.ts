import type { Attachment } from '@tapri/contract';

const TALL = 1.6;

/** What is about as tall as a phone fills the screen. Anything wider is shown whole. */
export function fitOf({
  width,
  height,
}: Partial<Pick<Attachment, 'width' | 'height'>>): 'cover' | 'contain' {
  return width && height && height / width >= TALL ? 'cover' : 'contain';
}
