import * as z from 'zod';

export const LANGUAGES = ['en', 'hi'] as const;

export const languageSchema = z.enum(LANGUAGES);

export type Language = z.infer<typeof languageSchema>;

/** One of our own texts, in every language. */
export type Translated = Record<Language, string>;

export const languageQuerySchema = z.object({ lang: languageSchema.default('en') });
