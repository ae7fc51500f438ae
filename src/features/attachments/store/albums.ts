import { ALBUM_GAP_MINUTES, type Message } from '@tapri/contract';
import { groupBy } from 'es-toolkit';

import type { OutgoingMessage } from '@features/messages';

import { isPicture } from './pictures';

/** What one bubble shows: a message, or an album and its first message. */
export interface Bundle {
  key: string;
  message: Message;
  album?: Message[];
  /** The last message before the next bubble's first, which may have joined an earlier album. */
  readsUpTo: Message;
}

function albumKeyOf({ sender_id, attachment, forwarded }: Message): string | null {
  return attachment?.album_id && isPicture(attachment)
    ? `${sender_id}:${attachment.album_id}:${forwarded}`
    : null;
}

/** A picture with words, a quote or reactions of its own needs a bubble to show them in. */
function mayJoin({ message: first, album }: Bundle, message: Message): boolean {
  const { body, reply_to_id, responses, sent_at } = message;
  const gapMs = Date.parse(sent_at) - Date.parse((album?.at(-1) ?? first).sent_at);

  return !body && !reply_to_id && !responses?.length && gapMs <= ALBUM_GAP_MINUTES * 60_000;
}

/**
 * Gathers each album at its first picture, even if others wrote while it was arriving. No album
 * reaches across `firstUnread`.
 */
export function bundleMessages(
  messages: Message[],
  { firstUnread, separatedIds }: { firstUnread?: Message; separatedIds: string[] },
): Bundle[] {
  const bundles: Bundle[] = [];
  const albums = new Map<string, Bundle>();

  for (const message of messages) {
    if (message === firstUnread) albums.clear();
    const albumKey = separatedIds.includes(message.id) ? null : albumKeyOf(message);
    const begun = albumKey ? albums.get(albumKey) : undefined;
    const lowest = bundles.at(-1);

    if (begun && lowest && mayJoin(begun, message)) {
      begun.album = [...(begun.album ?? [begun.message]), message];
      lowest.readsUpTo = message;
      continue;
    }

    const bundle = {
      key: `${message.sender_id}:${message.client_id}`,
      message,
      readsUpTo: message,
    };
    bundles.push(bundle);
    if (albumKey) albums.set(albumKey, bundle);
  }

  // An album keeps its key when an older page brings its first pictures.
  albums.forEach((bundle, key) => (bundle.key = key));
  return bundles;
}

/** The same for messages in the outbox. Those that failed stand apart, to be retried together. */
export function bundleUnsent(
  unsent: OutgoingMessage[],
): { outgoing: OutgoingMessage; album?: OutgoingMessage[] }[] {
  const groups = groupBy(unsent, ({ id, files, payload, failure }) => {
    const albumId = (files[0] ?? payload.original?.attachment)?.album_id;

    return albumId ? `${albumId}:${failure}` : id;
  });

  return Object.values(groups).flatMap(group => {
    const [outgoing, second] = group;

    return outgoing ? { outgoing, album: second && group } : [];
  });
}
