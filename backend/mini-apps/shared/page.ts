export const language = new URLSearchParams(location.search).get('lang') === 'hi' ? 'hi' : 'en';

export function find<Kind extends Element>(
  selector: string,
  kind: new () => Kind,
  parent: ParentNode = document,
): Kind {
  const element = parent.querySelector(selector);
  if (!(element instanceof kind)) throw new Error(`The page has no ${selector}.`);

  return element;
}

/** `texts` holds what each element should say, by its id. */
export function show(texts: Record<string, string>): void {
  for (const [id, text] of Object.entries(texts)) {
    const element = find(`#${id}`, HTMLElement);

    // A screen reader announces a live region again whenever its text is set.
    if (element.textContent !== text) element.textContent = text;
  }
}

/** The rule of the first field that breaks its own. Each field states that in its `title`. */
export function brokenRule(): string | null | undefined {
  return document.querySelector('input:invalid')?.getAttribute('title');
}

/** Fills in the words that the page's `data-text`, `data-title` and `data-label` name. */
export function translate(words: Record<string, string>): void {
  document.documentElement.lang = language;

  for (const element of document.querySelectorAll<HTMLElement>('*')) {
    const { text, title, label } = element.dataset;

    if (text) element.textContent = words[text] ?? text;
    if (title) element.title = words[title] ?? title;
    if (label) element.ariaLabel = words[label] ?? label;
  }
}
