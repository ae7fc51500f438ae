import * as z from 'zod';

export const miniAppSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  icon: z.string(),
  /** An https address, or a path on this server. */
  url: z.string(),
});

export type MiniApp = z.infer<typeof miniAppSchema>;
