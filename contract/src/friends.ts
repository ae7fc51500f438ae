import * as z from 'zod';

import { idSchema, timeSchema } from './common';
import { publicProfileSchema } from './profiles';

export const MAX_FRIENDS = 1000;
export const MAX_NUMBERS_PER_MATCH = 1000;

export const otherMemberSchema = z.object({ profile_id: idSchema });

export const contactMatchSchema = z.object({
  numbers: z.array(z.string().max(40)).max(MAX_NUMBERS_PER_MATCH),
});

export const friendshipSchema = z.object({
  id: idSchema,
  requester_id: idSchema,
  addressee_id: idSchema,
  status: z.enum(['pending', 'accepted']),
  created_at: timeSchema,
  /** Whichever of the two is not the caller. */
  profile: publicProfileSchema,
});

export type Friendship = z.infer<typeof friendshipSchema>;
