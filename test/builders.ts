import { randomUUID } from 'node:crypto';

export const LONG_AGO = '2020-01-01T00:00:00.000Z';

export function aPerson(display_name: string) {
  const handle = display_name.split(' ')[0].toLowerCase();

  return { id: randomUUID(), handle, display_name, avatar_url: null, last_seen: null };
}

/** The member who is signed in. */
export const ME = {
  ...aPerson('Asha Rao'),
  birth_date: '2005-03-09',
  role: 'member',
  show_last_seen: true,
  findable_by_number: true,
  cycle_tracking: false,
  health_cleared_at: null,
  created_at: LONG_AGO,
};

export const BILAL = aPerson('Bilal Khan');

/** A friendship that `profile` asked for. */
export function aFriendship(profile, status = 'accepted') {
  return {
    id: randomUUID(),
    requester_id: profile.id,
    addressee_id: ME.id,
    status,
    created_at: LONG_AGO,
    profile,
  };
}

export function aConversation(people, fields = {}) {
  return {
    id: randomUUID(),
    kind: 'direct',
    title: null,
    created_by: people[0].id,
    created_at: LONG_AGO,
    active_at: LONG_AGO,
    revision: 0,
    last_message: null,
    unread_count: 0,
    preferences: { pinned: false, muted: false, archived: false },
    members: people.map(profile => ({
      profile_id: profile.id,
      role: 'member',
      joined_at: LONG_AGO,
      last_delivered_at: null,
      last_read_at: null,
      profile,
    })),
    ...fields,
  };
}

export function anAttachment(fields = {}) {
  const id = randomUUID();

  return {
    id,
    url: `/media/${id}.jpg`,
    mime: 'image/jpeg',
    size_bytes: 2048,
    name: 'sunset.jpg',
    kind: 'image',
    width: 1200,
    height: 800,
    duration_s: null,
    waveform: null,
    ...fields,
  };
}

export function aMessage(fields = {}) {
  return {
    id: randomUUID(),
    conversation_id: randomUUID(),
    sender_id: BILAL.id,
    client_id: randomUUID(),
    body: 'hi',
    reply_to_id: null,
    post_id: null,
    attachment_id: null,
    attachment: null,
    notice: null,
    edited_at: null,
    deleted_for_all: false,
    withheld: false,
    sent_at: new Date().toISOString(),
    revision: 1,
    ...fields,
  };
}
