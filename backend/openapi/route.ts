import type * as z from 'zod';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface Route {
  method: Method;
  /** As Express writes it. */
  path: string;
  summary: string;
  /** It needs no token. */
  isOpen?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** A multipart body. */
  form?: z.ZodObject;
  /** The schema of a JSON answer, or the media type of any other. Without it, the answer is 204. */
  answer?: z.ZodType | string;
}
