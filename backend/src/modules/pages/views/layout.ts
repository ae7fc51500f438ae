import { pagePathIn } from '@tapri/contract';

import { html, type Html } from '../html';
import type { Visit } from '../visit';

const IN_FOOTER = ['terms', 'privacy', 'safety', 'help', 'deletion'] as const;
const OTHER_LANGUAGE = { en: { code: 'hi', name: 'हिन्दी' }, hi: { code: 'en', name: 'English' } };

interface Page {
  title: string;
  content: Html;
  /** Where the link to the other language leads, if not to the page itself. */
  path?: string;
  /** Keeps the page out of search engines. */
  isUnlisted?: boolean;
}

export function layout({ language, words, operator }: Visit, page: Page): Html {
  const other = OTHER_LANGUAGE[language];
  const links = IN_FOOTER.map(
    name => html`<a href="${pagePathIn(language, name)}">${words.titles[name]}</a>`,
  );

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="description" content="${words.home.pitch}" />
        <meta name="robots" content="${page.isUnlisted ? 'noindex' : 'all'}" />
        <title>${page.title} · Tapri</title>
        <link rel="icon" href="/public/mark.svg" />
        <link rel="stylesheet" href="/public/style.css" />
      </head>
      <body>
        <header>
          <a class="brand" href="${pagePathIn(language, 'home')}">
            <img src="/public/mark.svg" alt="" width="40" height="40" /> Tapri
          </a>
          <a href="${page.path}?lang=${other.code}" lang="${other.code}">${other.name}</a>
        </header>
        <main>${page.content}</main>
        <footer>
          <nav>${links}</nav>
          <p>${operator.OPERATOR_NAME}</p>
        </footer>
      </body>
    </html>`;
}

export function hero(title: string, content: Html): Html {
  return html`<section class="hero">
    <img src="/public/mark.svg" alt="" width="112" height="112" />
    <h1>${title}</h1>
    ${content}
  </section>`;
}
