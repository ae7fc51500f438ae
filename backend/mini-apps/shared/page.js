/**
 * @template {Element} Kind
 * @param {string} selector
 * @param {new () => Kind} kind
 * @param {ParentNode} parent
 */
export function find(selector, kind, parent = document) {
  const element = parent.querySelector(selector);
  if (!(element instanceof kind)) throw new Error(`The page has no ${selector}.`);

  return element;
}

/** @param {Record<string, string>} texts What each element should say, by its id. */
export function show(texts) {
  for (const [id, text] of Object.entries(texts)) {
    const element = find(`#${id}`, HTMLElement);

    // A screen reader announces a live region again whenever its text is set.
    if (element.textContent !== text) element.textContent = text;
  }
}

/** The rule of the first field that breaks its own. Each field states that in its `title`. */
export function brokenRule() {
  return document.querySelector('input:invalid')?.getAttribute('title');
}
