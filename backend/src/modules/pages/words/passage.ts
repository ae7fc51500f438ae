export interface Passage {
  heading: string;
  paragraphs: string[];
}

export function passage(heading: string, ...paragraphs: string[]): Passage {
  return { heading, paragraphs };
}
