import type { Comment } from '@tapri/contract';

/** Puts each reply under the comment that began its thread. Threads run oldest first. */
export function inThreads<Shown extends Comment>(
  newestFirst: Shown[],
): (Shown & { isNested: boolean })[] {
  const threadOf = new Map<string | undefined, Shown[]>();

  for (const comment of [...newestFirst].reverse()) {
    const thread = threadOf.get(comment.reply_to?.id) ?? [];

    thread.push(comment);
    threadOf.set(comment.id, thread);
  }

  return [...new Set(threadOf.values())]
    .reverse()
    .flatMap(thread => thread.map((comment, place) => ({ ...comment, isNested: place > 0 })));
}
