const EMPHASES = { '*': 'bold', _: 'italic', '~': 'struck' } as const;

// A mark counts only around whole words on one line, which leaves 2*3*4, handles and links alone.
const MARKED = /(?<=^|[\s("“])([*_~])(?!\s)((?:(?!\1).)+)(?<!\s)\1(?=$|[\s)"”.,!?:;।])/g;

export type Emphasis = (typeof EMPHASES)[keyof typeof EMPHASES];

interface Run {
  text: string;
  emphases: Emphasis[];
}

/** Divides a text at its *bold*, _italic_ and ~struck~ parts, which may hold one another. */
export function runsOf(text: string, emphases: Emphasis[] = []): Run[] {
  const runs: Run[] = [];
  let position = 0;

  for (const { 0: whole, 1: mark, 2: inner = '', index } of text.matchAll(MARKED)) {
    runs.push({ text: text.slice(position, index), emphases });
    runs.push(...runsOf(inner, [...emphases, EMPHASES[mark as keyof typeof EMPHASES]]));
    position = index + whole.length;
  }
  runs.push({ text: text.slice(position), emphases });

  return runs.filter(run => run.text !== '');
}

/** For a line that is drawn in one style, such as a notification's. */
export function withoutEmphasis(text: string): string {
  return runsOf(text)
    .map(run => run.text)
    .join('');
}
