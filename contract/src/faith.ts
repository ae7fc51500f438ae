import * as z from 'zod';

import { daySchema, idSchema } from './common';
import { languageQuerySchema } from './languages';

export const TRADITIONS = ['hindu', 'muslim', 'sikh', 'christian', 'buddhist', 'jain'] as const;

export const traditionSchema = z.enum(TRADITIONS);

export type Tradition = z.infer<typeof traditionSchema>;

export const verseSchema = z.object({
  tradition: traditionSchema,
  /** The passage's meaning. */
  text: z.string(),
  reference: z.string(),
  /** In its own script. */
  original: z.string().optional(),
  transliteration: z.string().optional(),
  /** Whose words these are. A verse without one is a language model's free rendering. */
  credit: z.string().optional(),
});

export type Verse = z.infer<typeof verseSchema>;

export const festivalQuerySchema = languageQuerySchema.extend({
  year: z
    .string()
    .regex(/^\d{4}$/)
    .optional(),
});

export const festivalSchema = z.object({
  name: z.string(),
  date: daySchema,
  tradition: traditionSchema,
  /** The date waits on a sighting of the moon, or is not gazetted yet. */
  is_expected: z.boolean(),
});

export type Festival = z.infer<typeof festivalSchema>;

export const devotionalSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** Null for a recording that suits every tradition. */
  tradition: traditionSchema.nullable(),
  url: z.string().startsWith('/media/'),
  duration_s: z.number(),
});

export type Devotional = z.infer<typeof devotionalSchema>;
