import { randomUUID } from 'node:crypto';

import { CLEARED_AT_HEADER } from '@tapri/contract';
import { pick } from 'es-toolkit';

import { DAYS_KEPT, daysUpTo } from '@features/vitals/store/days';
import { toDay } from '@shared/utils/days';

import { ME } from '../builders';
import { aList, aRefusal, aServer } from './index';

export const CHECK_IN = { sleep_h: 7.5, mood: 4, energy: 3, water_glasses: 6 };

export const VITALS_TILE = {
  id: 'vitals',
  title: 'Vitals',
  icon: 'favorite',
  route: 'Vitals',
  order: 1,
  enabled: true,
};

function aRow(fields) {
  return { id: randomUUID(), profile_id: ME.id, ...fields };
}

/** An in-memory backend that also keeps `ME`'s health data. Check-ins are keyed by their day. */
export function aHealthServer({ checkIns = {}, periods = [], cycle_tracking = false } = {}) {
  const profile = { ...ME, cycle_tracking };
  const health = { profile, checkIns: { ...checkIns }, logs: [], symptoms: [] };

  function clear() {
    Object.assign(health, { checkIns: {}, logs: [], symptoms: [] });
    profile.health_cleared_at = new Date().toISOString();
    server.socket.push('health.cleared', {});
    return { headers: { [CLEARED_AT_HEADER]: profile.health_cleared_at } };
  }

  function addLog(period) {
    const log = aRow({ end_date: null, symptoms: [], ...period });

    health.logs.unshift(log);
    server.routes[`PUT /cycles/${log.id}`] = changes => Object.assign(log, changes);
    server.routes[`DELETE /cycles/${log.id}`] = () => {
      health.logs = health.logs.filter(other => other !== log);
    };
    return log;
  }

  const server = aServer({
    'GET /me': profile,
    'PATCH /me': changes => Object.assign(profile, changes),
    'GET /vitals': () =>
      aList(Object.entries(health.checkIns).map(([day, checkIn]) => aRow({ day, ...checkIn }))),
    'GET /cycles': () => aList(health.logs),
    'GET /symptoms': () => aList(health.symptoms),
    'POST /cycles': addLog,
    'DELETE /health-data/cycles': () => void Object.assign(health, { logs: [], symptoms: [] }),
    'DELETE /health-data': clear,
  });

  for (const day of daysUpTo(toDay(new Date()), DAYS_KEPT)) {
    server.routes[`PUT /symptoms/${day}`] = ({ symptoms }) =>
      void health.symptoms.push({ day, symptoms });
    server.routes[`PUT /vitals/${day}`] = ({ health_cleared_at, untouched, ...checkIn }) => {
      if (health_cleared_at !== profile.health_cleared_at) return aRefusal('health_data_cleared');

      health.checkIns[day] = { ...checkIn, ...pick(health.checkIns[day] ?? {}, untouched) };
      return aRow({ day, ...health.checkIns[day] });
    };
  }
  periods.forEach(addLog);

  return { ...server, health, clearFromAnotherPhone: clear };
}

/** Makes a route do its work at once, and answer a second later. */
export function answerSlowly(server, route) {
  const answer = server.routes[route];
  server.routes[route] = input => new Promise(resolve => setTimeout(resolve, 1000, answer(input)));
}
