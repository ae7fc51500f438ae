import { FACT_HEADINGS, FACTS, HELPLINES, type FactGroup } from '@tapri/contract';

import { html, type Html } from '../html';
import type { Visit } from '../visit';
import type { Passage } from '../words/passage';

export function card(heading: string, content: Html | Html[]): Html {
  return html`<section class="card">
    <h2>${heading}</h2>
    ${content}
  </section>`;
}

export function passageCard({ heading, paragraphs }: Passage): Html {
  return card(heading, paragraphs.map(paragraph));
}

export function factsCard({ language }: Visit, { heading, facts }: FactGroup): Html {
  const entries = facts.map(name => FACTS[language][name]);

  return card(
    FACT_HEADINGS[language][heading],
    entries.map(({ title, text }) => entry(title, [text])),
  );
}

export function helplinesCard({ words: { helplines } }: Visit): Html {
  const lines = (['emergency', 'mentalHealth', 'child'] as const).map(name =>
    entry(helplines[name], [html`<a href="tel:${HELPLINES[name]}">${HELPLINES[name]}</a>`]),
  );

  return card(helplines.heading, lines);
}

export function contactCard({ words: { contact }, operator }: Visit): Html {
  const contacts = [
    { title: contact.operator, lines: [operator.OPERATOR_NAME, operator.OPERATOR_ADDRESS] },
    { title: contact.support, lines: [mailLink(operator.SUPPORT_EMAIL)] },
    {
      title: contact.officer,
      lines: [operator.GRIEVANCE_OFFICER, mailLink(operator.GRIEVANCE_EMAIL)],
    },
  ];

  return card(
    contact.heading,
    contacts.map(({ title, lines }) => {
      const given = lines.filter(line => line !== undefined);
      return entry(title, given.length > 0 ? given : [contact.unpublished]);
    }),
  );
}

export function storeButtons({ words, operator }: Visit, look: 'primary' | 'secondary'): Html {
  const buttons = [
    { url: operator.PLAY_STORE_URL, label: words.stores.play },
    { url: operator.APP_STORE_URL, label: words.stores.apple },
  ]
    .filter(({ url }) => url)
    .map(({ url, label }) => html`<a class="button ${look}" href="${url}">${label}</a>`);

  return html`<div class="buttons">${buttons}</div>`;
}

function entry(title: string, lines: (Html | string)[]): Html {
  return html`<div>
    <h3>${title}</h3>
    ${lines.map(paragraph)}
  </div>`;
}

function paragraph(text: Html | string): Html {
  return html`<p>${text}</p>`;
}

function mailLink(address: string | undefined): Html | undefined {
  return address ? html`<a href="mailto:${address}">${address}</a>` : undefined;
}
