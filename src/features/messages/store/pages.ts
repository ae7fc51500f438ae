import type { Message } from '@tapri/contract';
import { chunk, isEqual, sortBy, sumBy, takeWhile, uniqBy } from 'es-toolkit';

import { afterChanges, type MessageChange } from './messageChanges';

export const START = 0;
export const END = Number.MAX_SAFE_INTEGER;

// Android cannot read back a value over about 2 MB. This many of the longest messages fit.
const MAX_PER_PAGE = 50;
const MESSAGES_THAT_FILL_A_SCREEN = 30;

/** Times in milliseconds, from `from` up to but not including `to`. */
export interface Span {
  from: number;
  to: number;
}

/** Every message that was sent within a span, oldest first. */
export interface Page extends Span {
  count: number;
  /** Missing until the page is read from disk. */
  messages?: Message[];
}

/** What the phone holds of one chat's past. */
export interface HeldHistory {
  /** In order of time. They never overlap, and there may be gaps between them. */
  pages: Page[];
  /** The unbroken run of pages that the conversation screen shows, while the chat is open. */
  shown: Span | null;
  /** How often the shown run has been replaced by a new page from the server. */
  restarts: number;
}

export function timeOf({ sent_at }: { sent_at: string }): number {
  return Date.parse(sent_at);
}

export function covers({ from, to }: Span, message: { sent_at: string }): boolean {
  return from <= timeOf(message) && timeOf(message) < to;
}

export function overlap(one: Span, other: Span): boolean {
  return one.from < other.to && other.from < one.to;
}

/** No two messages of a chat share a millisecond, so this span holds the one alone. */
export function spanOf(message: Message): Span {
  return { from: timeOf(message), to: timeOf(message) + 1 };
}

export function messagesIn(pages: Page[], span: Span = { from: START, to: END }): Message[] {
  return pages.filter(page => overlap(page, span)).flatMap(page => page.messages ?? []);
}

export function findIn(history: HeldHistory | undefined, messageId: string): Message | undefined {
  return history && messagesIn(history.pages).find(({ id }) => id === messageId);
}

function toPages(span: Span, messages: Message[]): Page[] {
  const inSpan = messages.filter(message => covers(span, message));
  const groups = inSpan.length > 0 ? chunk(sortBy(inSpan, ['sent_at']), MAX_PER_PAGE) : [[]];
  const starts = groups.map(([first], place) => (first && place > 0 ? timeOf(first) : span.from));

  return groups.map((group, place) => ({
    from: starts[place] ?? span.from,
    to: starts[place + 1] ?? span.to,
    count: group.length,
    messages: group,
  }));
}

/** Given every message of a span, fills the parts of it that no page holds yet. */
export function withSpan(pages: Page[], span: Span, messages: Message[]): Page[] {
  const starts = [START, ...pages.map(page => page.to)];
  const added = starts
    .map((start, place) => ({
      from: Math.max(start, span.from),
      to: Math.min(pages[place]?.from ?? END, span.to),
    }))
    .filter(gap => gap.from < gap.to)
    .flatMap(gap => toPages(gap, messages));

  return added.length > 0 ? sortBy([...pages, ...added], ['from']) : pages;
}

/** A deletion for oneself names no time, so it may concern any page. */
export function concerns(page: Page, change: MessageChange): boolean {
  if (change.kind === 'hidden') return true;

  return covers(page, change.kind === 'stored' ? change.message : change.event);
}

/** Each page that the changes concern must have been read. */
export function withChanges(pages: Page[], changes: MessageChange[]): Page[] {
  return pages.flatMap(page => {
    const { messages: held } = page;
    const own = held ? changes.filter(change => concerns(page, change)) : [];
    if (!held || own.length === 0) return page;

    const stored = own.flatMap(change => (change.kind === 'stored' ? change.message : []));
    const all = uniqBy([...held, ...stored], message => message.id);
    const messages = all.flatMap(message => afterChanges(message, own) ?? []);

    return isEqual(messages, held) ? page : toPages(page, messages);
  });
}

/** Forgets everything from a time on. The page that holds that time must have been read. */
export function endedAt(pages: Page[], to: number): Page[] {
  return pages
    .filter(page => page.from < to)
    .flatMap(page =>
      page.to <= to ? page : toPages({ from: page.from, to }, page.messages ?? []),
    );
}

/** A span, widened at one end over about a screenful of the pages that join it there. */
export function widened(pages: Page[], span: Span, end: keyof Span, count = 0): Span {
  const next = pages.find(page => page[end === 'from' ? 'to' : 'from'] === span[end]);
  if (!next || count >= MESSAGES_THAT_FILL_A_SCREEN) return span;

  return widened(pages, { ...span, [end]: next[end] }, end, count + next.count);
}

/** The oldest pages, which have to go so that no more than `most` messages stay. */
export function pagesOver(most: number, pages: Page[]): Page[] {
  if (most === 0) return pages;

  let excess = sumBy(pages, page => page.count) - most;

  return takeWhile(pages, page => {
    const isOver = excess > 0;
    excess -= page.count;
    return isOver;
  });
}
