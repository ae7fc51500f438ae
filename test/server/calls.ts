import { randomUUID } from 'node:crypto';

import { aList } from '.';
import { BILAL, ME } from '../builders';

const SIGNALS = ['call.offer', 'call.answer', 'call.candidate', 'call.restart'];

export function aParticipant(profile, state) {
  return {
    profile,
    state,
    joined_at: null,
    is_muted: false,
    is_camera_on: false,
    is_on_hold: false,
    has_rung: false,
  };
}

/** Bilal is calling `ME`. */
export function aCall(fields = {}) {
  return {
    id: randomUUID(),
    conversation_id: randomUUID(),
    kind: 'direct',
    title: null,
    media: 'audio',
    started_by: BILAL.id,
    status: 'ringing',
    direction: 'incoming',
    started_at: new Date().toISOString(),
    ended_at: null,
    duration_s: 0,
    has_rung: false,
    revision: 1,
    participants: [aParticipant(BILAL, 'joined'), aParticipant(ME, 'ringing')],
    ...fields,
  };
}

/**
 * The signalling loopback: one chat's call, kept in memory between the in-memory servers of its
 * members. Each of `lines` is `{ person, server }`.
 */
export function loopCallsBetween(lines) {
  const chat = lines.length > 2 ? { kind: 'group', title: 'Goa Plan' } : {};
  let call = null;
  let joinings = 0;

  const partOf = person => call.participants.find(({ profile }) => profile.id === person.id);
  const count = (...states) => call.participants.filter(one => states.includes(one.state)).length;

  function viewOf(person) {
    const { state } = partOf(person);

    return {
      ...JSON.parse(JSON.stringify(call)),
      status: ['ringing', 'declined', 'missed'].includes(state) ? state : call.status,
      direction: call.started_by === person.id ? 'outgoing' : 'incoming',
    };
  }

  function finish() {
    const unanswered = count('declined') > 0 ? 'declined' : 'missed';

    call.status = call.status === 'active' ? 'ended' : unanswered;
    call.ended_at = new Date().toISOString();
    for (const one of call.participants) {
      one.state = { joined: 'left', ringing: 'missed' }[one.state] ?? one.state;
    }
  }

  /** Changes one person's part, and tells everyone. */
  function change(person, fields) {
    Object.assign(partOf(person), fields);
    call.participants.sort((a, b) => (a.joined_at ?? 'z').localeCompare(b.joined_at ?? 'z'));
    call.revision++;

    if (count('joined') > 1) call.status = 'active';
    if (!call.ended_at && (count('joined') === 0 || count('joined', 'ringing') < 2)) finish();

    for (const line of lines) line.server.socket.push('call.updated', viewOf(line.person));
    return viewOf(person);
  }

  for (const { person, server } of lines) {
    const { socket, routes } = server;
    const join = () =>
      change(person, { state: 'joined', joined_at: new Date(++joinings).toISOString() });

    routes['GET /calls/ice-servers'] = aList();
    socket.notify = (event, input) => {
      if (socket.isConnected()) void Promise.resolve().then(() => socket.request(event, input));
    };

    Object.assign(socket.handlers, {
      'call.start'(request) {
        if (call && !call.ended_at) return join();

        const participants = lines.map(line => aParticipant(line.person, 'ringing'));

        call = aCall({ ...chat, ...request, started_by: person.id, participants });
        for (const line of lines) {
          line.server.routes[`POST /calls/${call.id}/ringing`] = () => {
            call.has_rung = true;
            return change(line.person, { has_rung: true });
          };
        }
        return join();
      },
      'call.accept': join,
      'call.decline': () => change(person, { state: 'declined' }),
      'call.end': () => change(person, { state: 'left' }),
      'call.switches': ({ is_muted, is_camera_on, is_on_hold }) =>
        change(person, { is_muted, is_camera_on, is_on_hold }),
      'call.sync'({ call_id }) {
        if (call && call.id !== call_id && partOf(person).state === 'joined')
          change(person, { state: 'left' });

        return {
          calls: call && !call.ended_at ? [viewOf(person)] : [],
          server_time: new Date().toISOString(),
        };
      },
    });

    for (const event of SIGNALS) {
      socket.handlers[event] = signal =>
        lines
          .find(line => line.person.id === signal.to)
          .server.socket.push(event, { ...signal, from: person.id });
    }
  }

  return { change };
}
