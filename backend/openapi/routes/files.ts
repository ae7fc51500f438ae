import { attachmentSchema, mediaQuerySchema, uploadFieldsSchema } from '@tapri/contract';
import * as z from 'zod';

import type { Route } from '../route';

export const FILE_ROUTES: Route[] = [
  {
    method: 'post',
    path: '/media',
    summary: 'Upload a file',
    form: uploadFieldsSchema.partial().extend({ file: z.string().meta({ format: 'binary' }) }),
    answer: attachmentSchema,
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
