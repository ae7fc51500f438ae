import * as z from 'zod';

import { idSchema } from './common';

// An @ inside a word, an email address or a link starts no mention.
const WRITTEN_HANDLE = /(?<![\w@/])(@[\w.]+)/;
const HANDLE_BEING_TYPED = /(?<![\w@/])@([^\s@]*)$/;

/** A text names a member by handle. The id is stored with it, so that it follows a new name. */
export const mentionSchema = z.object({
  /** As it was when the text was written. */
  handle: z.string(),
  profile_id: idSchema,
  display_name: z.string(),
});

/** In a message. The phone has the names of a chat's members already. */
export const chatMentionSchema = mentionSchema.omit({ display_name: true });

export type ChatMention = z.infer<typeof chatMentionSchema>;
export type Mention = z.infer<typeof mentionSchema>;

/** A handle may end in a dot, and so may a sentence. The longer reading comes first. */
function readingsOf(written: string): string[] {
  const handle = written.slice(1).toLowerCase();

  return [handle, /^.*\w/.exec(handle)?.[0] ?? handle];
}

/** Every handle that a text may mean. `splitAtMentions` settles which of them it does. */
export function handlesIn(text: string): string[] {
  const written = text.split(WRITTEN_HANDLE).filter((_part, index) => index % 2 === 1);

  return [...new Set(written.flatMap(readingsOf))];
}

/** A text as its runs of plain words and, between them, the people whom it mentions. */
export function splitAtMentions<Person extends { handle: string }>(
  text: string,
  people: Person[],
): (string | Person)[] {
  return text
    .split(WRITTEN_HANDLE)
    .flatMap((part, index) => {
      if (index % 2 === 0) return [part];

      const [person] = readingsOf(part).flatMap(handle =>
        people.filter(one => one.handle === handle),
      );
      return person ? [person, part.slice(person.handle.length + 1)] : [part];
    })
    .filter(part => part !== '');
}

/** A text as people read it, for a preview: each mention is its member's name. */
export function withNames(text: string, mentions: Mention[]): string {
  return splitAtMentions(text, mentions)
    .map(part => (typeof part === 'string' ? part : `@${part.display_name}`))
    .join('');
}

/** For a deleted member, whose handle must not stay in other people's words. */
export function withoutMentionsOf(text: string, people: { handle: string }[]): string {
  return splitAtMentions(text, people)
    .map(part => (typeof part === 'string' ? part : '@…'))
    .join('');
}

/** Someone whose name is not known goes by their handle. */
export function nameMentions(
  mentions: ChatMention[],
  nameOf: (profileId: string) => string | undefined,
): Mention[] {
  return mentions.map(mention => ({
    ...mention,
    display_name: nameOf(mention.profile_id) ?? mention.handle,
  }));
}

/** What follows the @ that is being typed at the caret, or null if none is. */
export function mentionBeingTyped(text: string, caret: number): string | null {
  return HANDLE_BEING_TYPED.exec(text.slice(0, caret))?.[1] ?? null;
}

/** Completes the mention that is being typed at the caret. */
export function completeMention(text: string, caret: number, handle: string): string {
  return (
    text.slice(0, caret).replace(HANDLE_BEING_TYPED, `@${handle} `) +
    text.slice(caret).replace(/^ /, '')
  );
}
