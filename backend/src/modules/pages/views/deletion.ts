import { formatIdentifier, PAGE_PATHS, pagePathIn, WHAT_DELETION_DOES } from '@tapri/contract';

import { html, type Html } from '../html';
import type { Visit } from '../visit';
import type { Passage } from '../words/passage';
import { layout } from './layout';
import { factsCard, passageCard } from './parts';

export const CONFIRM_PATH = `${PAGE_PATHS.deletion}/confirm`;

export interface FormState {
  identifier: string;
  error?: string;
}

export function identifierPage(visit: Visit, { identifier, error }: FormState): Html {
  const words = visit.words.deletion;

  return formPage(
    visit,
    html`<form class="card" method="post" action="${pagePathIn(visit.language, 'deletion')}">
      <p>${words.intro}</p>
      <label for="identifier">${words.identifier}</label>
      <input
        id="identifier"
        name="identifier"
        value="${identifier}"
        autocomplete="username"
        autocapitalize="none"
        required
      />
      ${error && html`<p role="alert">${error}</p>`}
      <button class="button">${words.sendCode}</button>
    </form>`,
  );
}

export function codePage(visit: Visit, { identifier, error }: FormState): Html {
  const words = visit.words.deletion;

  return formPage(
    visit,
    html`<form class="card" method="post" action="${CONFIRM_PATH}?lang=${visit.language}">
      <input type="hidden" name="identifier" value="${identifier}" />
      <label for="code">${words.codeFor(formatIdentifier(identifier))}</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
      ${error && html`<p role="alert">${error}</p>`}
      <p>${words.warning}</p>
      <button class="button danger">${words.confirm}</button>
      <a class="button secondary" href="${pagePathIn(visit.language, 'deletion')}"
        >${words.startOver}</a
      >
    </form>`,
  );
}

export function outcomePage(visit: Visit, outcome: Passage): Html {
  return deletionPage(visit, [passageCard(outcome)]);
}

function formPage(visit: Visit, form: Html): Html {
  return deletionPage(visit, [form, ...WHAT_DELETION_DOES.map(group => factsCard(visit, group))]);
}

function deletionPage(visit: Visit, parts: Html[]): Html {
  const title = visit.words.titles.deletion;

  return layout(visit, {
    title,
    path: PAGE_PATHS.deletion,
    content: html`<h1>${title}</h1>
      ${parts}`,
  });
}
