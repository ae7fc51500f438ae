import { html, type Html } from '../html';
import type { Visit } from '../visit';
import { hero, layout } from './layout';
import { storeButtons } from './parts';

export function invitePage(visit: Visit, kind: 'friend' | 'group', appLink: string): Html {
  const words = visit.words.invite;

  return unlistedPage(
    visit,
    words[kind],
    html`<a class="button" href="${appLink}">${words.open}</a>
      <p>${words.install}</p>
      ${storeButtons(visit, 'secondary')}`,
  );
}

export function damagedLinkPage(visit: Visit): Html {
  const { damaged, askAgain } = visit.words.invite;

  return unlistedPage(visit, damaged, html`<p>${askAgain}</p>`);
}

function unlistedPage(visit: Visit, title: string, content: Html): Html {
  return layout(visit, { title, content: hero(title, content), isUnlisted: true });
}
