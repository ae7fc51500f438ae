import * as z from 'zod';

export const tileSchema = z.object({
  id: z.string(),
  title: z.string(),
  icon: z.string(),
  route: z.string(),
  order: z.int(),
  enabled: z.boolean(),
});

export type Tile = z.infer<typeof tileSchema>;
