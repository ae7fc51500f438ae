import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';

import { CLIENT_EVENTS } from '@tapri/contract';
import express from 'express';
import { collectDefaultMetrics, Counter, Gauge, Histogram, register } from 'prom-client';
import type { Server as SocketServer } from 'socket.io';
import type { LogEntry } from 'winston';

import type { Logger } from './config/logger';
import type { ServerOptions } from './context';
import { routeOf } from './middlewares/log.middleware';
import { countTodaysTexts } from './modules/counts/counts.service';

/** Measures a server for Prometheus. Only this machine can read the figures. */
export async function serveMetrics(
  { http, io }: { http: HttpServer; io: SocketServer },
  options: ServerOptions,
  port: number,
): Promise<void> {
  collectDefaultMetrics();
  measureRequests(http);
  measureSockets(io);
  measureTexts(options);
  countProblems(options.logger);

  const app = express().get('/metrics', async (_request, response) => {
    response.type(register.contentType).send(await register.metrics());
  });
  await once(app.listen(port, '127.0.0.1'), 'listening');
}

function measureRequests(http: HttpServer): void {
  const durations = new Histogram({
    name: 'tapri_http_request_duration_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
  });

  http.prependListener('request', (request: express.Request, response: express.Response) => {
    const stop = durations.startTimer();

    response.on('finish', () => {
      stop({ method: request.method, route: routeOf(request), status: response.statusCode });
    });
  });
}

function measureSockets(io: SocketServer): void {
  const connections: Gauge = new Gauge({
    name: 'tapri_socket_connections',
    help: 'Open WebSocket connections',
    collect: () => connections.set(io.engine.clientsCount),
  });
  const events = new Counter({
    name: 'tapri_socket_events_total',
    help: 'Events received from phones',
    labelNames: ['event'],
  });

  function count(event: string): void {
    if (Object.hasOwn(CLIENT_EVENTS, event)) events.inc({ event });
  }
  io.on('connection', socket => socket.onAny(count));
}

function measureTexts({ database, smsRules }: ServerOptions): void {
  const sent: Gauge = new Gauge({
    name: 'tapri_sms_sent_today',
    help: 'Texts sent by all processes since midnight in India',
    // The other figures matter most when the database is away.
    collect: async () => sent.set(await countTodaysTexts(database.asOwner).catch(() => NaN)),
  });
  const budget = new Gauge({ name: 'tapri_sms_daily_budget', help: 'Texts allowed in a day' });

  budget.set(smsRules.SMS_DAILY_BUDGET);
}

function countProblems(logger: Logger): void {
  const problems = new Counter({
    name: 'tapri_problems_total',
    help: 'Errors and warnings in the log',
    labelNames: ['level', 'message'],
  });

  logger.on('data', ({ level, message }: LogEntry) => {
    if (level === 'error' || level === 'warn') problems.inc({ level, message });
  });
}
