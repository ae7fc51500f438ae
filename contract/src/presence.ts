import * as z from 'zod';

import { idSchema, timeSchema } from './common';

export const ONLINE_WINDOW_SECONDS = 60;
export const PRESENCE_PING_SECONDS = 30;

export const presenceSchema = z.object({
  profile_id: idSchema,
  online_until: timeSchema,
  last_seen: timeSchema.nullable(),
});

export type Presence = z.infer<typeof presenceSchema>;
