import { WHAT_IS_STORED } from '@tapri/contract';

import { TERMS_VERSION } from '../../auth/termsVersion';
import { html, type Html } from '../html';
import type { Visit } from '../visit';
import { hero, layout } from './layout';
import { contactCard, factsCard, helplinesCard, passageCard, storeButtons } from './parts';

export function homePage(visit: Visit): Html {
  const { title, pitch, features } = visit.words.home;
  const invitation = html`<p>${pitch}</p>
    ${storeButtons(visit, 'primary')}`;

  return layout(visit, {
    title,
    content: html`${hero(title, invitation)}
      <div class="grid">${features.map(passageCard)}</div>`,
  });
}

export function termsPage(visit: Visit): Html {
  const { titles, policies } = visit.words;

  return article(visit, titles.terms, [versionLine(visit), ...policies.terms.map(passageCard)]);
}

export function privacyPage(visit: Visit): Html {
  const { titles, policies } = visit.words;

  return article(visit, titles.privacy, [
    versionLine(visit),
    ...WHAT_IS_STORED.map(group => factsCard(visit, group)),
    ...policies.privacy.map(passageCard),
  ]);
}

export function safetyPage(visit: Visit): Html {
  const { titles, policies } = visit.words;

  return article(visit, titles.safety, [helplinesCard(visit), ...policies.safety.map(passageCard)]);
}

export function helpPage(visit: Visit): Html {
  const { titles, policies } = visit.words;

  return article(visit, titles.help, policies.help.map(passageCard));
}

function article(visit: Visit, title: string, parts: Html[]): Html {
  return layout(visit, {
    title,
    content: html`<h1>${title}</h1>
      ${parts} ${contactCard(visit)}`,
  });
}

function versionLine({ words }: Visit): Html {
  return html`<p>${words.version} ${TERMS_VERSION}</p>`;
}
