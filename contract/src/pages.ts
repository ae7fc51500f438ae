import type { Language } from './languages';

/** The server's public pages, which the app links to. */
export const PAGE_PATHS = {
  home: '/',
  terms: '/terms',
  privacy: '/privacy',
  safety: '/safety',
  help: '/help',
  deletion: '/delete-account',
} as const;

export type PageName = keyof typeof PAGE_PATHS;

export function pagePathIn(language: Language, page: PageName): string {
  return `${PAGE_PATHS[page]}?lang=${language}`;
}

/** India's free helplines, open day and night. */
export const HELPLINES = { emergency: '112', mentalHealth: '14416', child: '1098' } as const;
