import { appLinkTo, idSchema, invitePathOf } from '@tapri/contract';
import { Router } from 'express';

/** Open to anyone, so the page says nothing about the member, not even whether there is one. */
export function invitePageRouter(): Router {
  return Router().get(invitePathOf(':id'), (request, response) => {
    const { data: id } = idSchema.safeParse(request.params.id);

    if (id) response.send(invitePage(id));
    else response.status(404).send(damagedLinkPage());
  });
}

function invitePage(profileId: string): string {
  return page(
    'A friend wants to chat on Tapri',
    `<a href="${appLinkTo(profileId)}">Open in Tapri</a>
    <p class="hint">New here? Install Tapri, then open this link again.</p>`,
  );
}

function damagedLinkPage(): string {
  return page('This link is incomplete', '<p>Ask your friend to send it again.</p>');
}

function page(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>${title}</title>
  <link rel="stylesheet" href="/apps/shared/style.css">
  <style>
    main { margin-top: 25vh; text-align: center; }
    a { padding: 15px; border-radius: 999px; background: var(--accent); color: var(--on-accent); }
    a { font-weight: 600; text-decoration: none; }
  </style>
  <main>
    <h1>Tapri</h1>
    <p class="figure">${title}</p>
    ${content}
  </main>
</html>`;
}
