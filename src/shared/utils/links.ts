import { LinkifyIt } from 'linkify-it';

const linkify = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

/** The web and mail links in a text: where each leads, by how it was written. */
export function findLinks(text: string): Map<string, string> {
  return new Map(linkify.match(text)?.map(link => [link.raw, link.url]));
}
