import {
  attachmentSchema,
  idParamsSchema,
  mediaQuerySchema,
  newUploadSchema,
  uploadFieldsSchema,
  uploadPartParamsSchema,
  uploadProgressSchema,
} from '@tapri/contract';
import * as z from 'zod';

import type { Route } from '../route';

const bytesSchema = z.string().meta({ format: 'binary' });

export const FILE_ROUTES: Route[] = [
  {
    method: 'post',
    path: '/media',
    summary: 'Upload a file, or finish an upload whose parts have arrived',
    form: uploadFieldsSchema.extend({ file: bytesSchema, poster: bytesSchema }).partial(),
    answer: attachmentSchema,
  },
  {
    method: 'put',
    path: '/uploads/:id',
    summary: 'Begin an upload in parts, or ask how much of it has arrived',
    params: idParamsSchema,
    body: newUploadSchema,
    answer: uploadProgressSchema,
  },
  {
    method: 'put',
    path: '/uploads/:id/:offset',
    summary: 'Upload the 1,048,576 bytes from an offset on, or all that are left',
    params: uploadPartParamsSchema,
    form: z.object({ file: bytesSchema }),
    answer: uploadProgressSchema,
  },
  {
    method: 'get',
    path: '/media/:file',
    summary: 'Download the `url` of an attachment, or with a Range header a part of it (206)',
    params: z.object({ file: z.string() }),
    query: mediaQuerySchema,
    answer: '*/*',
  },
];
