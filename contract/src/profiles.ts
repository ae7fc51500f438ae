import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';

import {
  daySchema,
  growingEnum,
  idSchema,
  lineSchema,
  textSchema,
  timeSchema,
  withoutUnseen,
} from './common';
import { refuseAs } from './errors';

const MIN_AGE = 13;
const ADULT_AGE = 18;
const MAX_NAME_LENGTH = 40;
const MAX_BIO_LENGTH = 120;
const EARLIEST_BIRTH_DATE = '1900-01-01';
const INDIA_OFFSET_MS = 330 * 60_000;

// One grapheme can stack marks without end, so a name has a limit in code units too.
const MAX_NAME_CODE_UNITS = 640;
const MAX_BIO_CODE_UNITS = 1920;

export function isOldEnough(birthDate: string, now: Date): boolean {
  return hasTurned(MIN_AGE, birthDate, now);
}

/** Its twin is in the SQL function `may_discover`. */
export function isAdult(birthDate: string, now: Date): boolean {
  return hasTurned(ADULT_AGE, birthDate, now);
}

/** Birthdays follow India's calendar, so the phone and the server agree on them. */
function hasTurned(age: number, birthDate: string, now: Date): boolean {
  const today = new Date(now.getTime() + INDIA_OFFSET_MS).toISOString().slice(0, 10);
  const latestBirthYear = Number(today.slice(0, 4)) - age;

  return birthDate <= `${latestBirthYear}${today.slice(4)}`;
}

export const nameSchema = lineSchema
  .max(MAX_NAME_CODE_UNITS, { ...refuseAs('invalid_name'), abort: true })
  .refine(
    name => withoutUnseen(name) !== '' && countGraphemes(name) <= MAX_NAME_LENGTH,
    refuseAs('invalid_name'),
  );

const bioSchema = lineSchema
  .max(MAX_BIO_CODE_UNITS, { ...refuseAs('invalid_bio'), abort: true })
  .refine(bio => countGraphemes(bio) <= MAX_BIO_LENGTH, refuseAs('invalid_bio'));

const typedHandleSchema = textSchema
  .toLowerCase()
  .overwrite(handle => withoutUnseen(handle).replace(/^@/, ''));

export const handleSchema = typedHandleSchema
  .regex(/^[a-z0-9_.]{3,20}$/, { ...refuseAs('invalid_handle'), abort: true })
  .regex(/[a-z0-9]/, refuseAs('handle_unreadable'));

const birthDateSchema = z.iso
  .date({ ...refuseAs('invalid_birth_date'), abort: true })
  .refine(day => day >= EARLIEST_BIRTH_DATE, refuseAs('invalid_birth_date'))
  .refine(day => isOldEnough(day, new Date()), refuseAs('too_young'));

export const newProfileSchema = z.object({
  display_name: nameSchema,
  handle: handleSchema,
  birth_date: birthDateSchema,
  avatar_id: idSchema.nullish(),
  bio: bioSchema.optional(),
});

export const signUpSchema = newProfileSchema.extend({
  /** The server then records the version of the terms that it shows. */
  accepts_terms: z.boolean().optional(),
});

export const profileChangesSchema = newProfileSchema
  .extend({
    show_last_seen: z.boolean(),
    findable_by_number: z.boolean(),
    cycle_tracking: z.boolean(),
  })
  .partial();

export const handleQuerySchema = z.object({ handle: handleSchema });
export const handleStatusSchema = z.object({ available: z.boolean() });
export const profileSearchSchema = z.object({ q: typedHandleSchema.max(100) });

/** How one member appears to another. */
export const publicProfileSchema = z.object({
  id: idSchema,
  handle: z.string(),
  display_name: z.string(),
  avatar_url: z.string().nullable(),
  last_seen: timeSchema.nullable(),
});

/** All that one member may learn about another. Lists leave the bio out. */
export const profilePageSchema = publicProfileSchema.extend({ bio: z.string().default('') });

export const profileSchema = profilePageSchema.extend({
  birth_date: daySchema,
  role: growingEnum(['moderator'], 'member'),
  show_last_seen: z.boolean(),
  findable_by_number: z.boolean(),
  cycle_tracking: z.boolean(),
  health_cleared_at: timeSchema.nullable(),
  created_at: timeSchema,
});

export type NewProfile = z.infer<typeof newProfileSchema>;
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
export type PublicProfile = z.infer<typeof publicProfileSchema>;
export type ProfilePage = z.infer<typeof profilePageSchema>;
export type Profile = z.infer<typeof profileSchema>;
