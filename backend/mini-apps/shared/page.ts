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
