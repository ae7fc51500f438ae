import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

type Part = Html | Html[] | string | undefined;

/** A template in which text is always escaped. Only the result of another `html` is markup. */
export function html(fixed: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: String.raw({ raw: fixed }, ...parts.map(toMarkup)) };
}

function toMarkup(part: Part = ''): string {
  if (typeof part === 'string') return escapeHtml(part);

  return Array.isArray(part) ? part.map(toMarkup).join('') : part.markup;
}
