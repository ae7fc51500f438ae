import { ERRORS } from '@tapri/contract';
import { AxiosError } from 'axios';

import { ME } from '../builders';
import { serveChats } from './chats';
import { inMemorySocket } from './socket';

export const GOOD_STANDING = { suspension: null, sanctions: [], reports: [], unseen_count: 0 };

export function aList(items = []) {
  return { items, next_cursor: null };
}

export function aRefusal(code, fields?) {
  return { error: { code, message: ERRORS[code].message, fields } };
}

/**
 * A backend that lives in memory. Each of `answers` is keyed like `GET /tiles` or `PUT /stars/*`,
 * and is a body or a function from the request's body or query to one.
 */
export function aServer(answers = {}) {
  const link = { isUp: true };
  const socket = inMemorySocket(link);
  const requests = [];
  const routes = {
    'GET /me': ME,
    'GET /me/standing': GOOD_STANDING,
    'GET /bulletins': aList(),
    'GET /tiles': aList(),
    'GET /friendships': aList(),
    'GET /blocks': aList(),
    'GET /presence': aList(),
    'GET /notification-preferences': {
      messages: true,
      calls: true,
      show_previews: true,
      activity: true,
    },
    'GET /calls/unseen': { count: 0 },
    'GET /activity/unseen': { count: 0 },
    'GET /close-friends': aList(),
    'GET /stars': aList(),
    'GET /balances': aList(),
    'POST /auth/sign-out': {},
    'GET /stars/ids': aList(),
  };
  const { addChat, restoreBackup } = serveChats(routes, socket);
  Object.assign(routes, answers);

  async function httpAdapter(config) {
    if (!link.isUp) throw new AxiosError('Network Error');

    const route = `${config.method.toUpperCase()} ${config.url}`;
    const input =
      typeof config.data === 'string' ? JSON.parse(config.data) : (config.data ?? config.params);
    requests.push({ route, input, headers: config.headers });

    const answer = routes[route] ?? routes[route.replace(/[^/]+$/, '*')] ?? aRefusal('not_found');
    const data = typeof answer === 'function' ? await answer(input) : answer;
    if (data?.error) throw new AxiosError('Refused', undefined, config, undefined, { data });

    return { data, status: 200, headers: data?.headers ?? {}, config };
  }

  return {
    url: 'https://tapri.test',
    httpAdapter,
    createSocket: () => socket,

    routes,
    requests,
    socket,
    addChat,
    restoreBackup,
    /** What the app has sent to one route. */
    received: name => requests.filter(({ route }) => route === name).map(({ input }) => input),
    goDown() {
      link.isUp = false;
      socket.close();
    },
    comeBack() {
      link.isUp = true;
      socket.reconnect();
    },
  };
}
