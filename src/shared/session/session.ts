import type { QueryClient } from '@tanstack/react-query';
import type { Profile } from '@tapri/contract';

import { createOutbox, type Outbox } from '../outbox/outbox';
import type { Credentials } from '../services/credentials';
import { createDrafts, type Drafts } from '../storage/drafts';
import { createConnection, stayConnected, type Connection, type Process } from './connection';
import { keepQueries } from './keptQueries';
import { createQueryClient, followDevice } from './queryClient';

/** A feature's work that goes on with or without a screen. It ends with the session's scope. */
export interface Engine {
  /** Reads what it has saved. Every engine is restored before any starts. */
  restore?(): Promise<void>;
  start?(): void;
  /** Writes what it has not saved yet. */
  close?(): Promise<void>;
}

export type CreateEngine<Made extends Engine = Engine> = (session: Session) => Made;

/** Everything that belongs to one signed-in member. Built at sign-in and dropped at sign-out. */
export interface Session extends Connection {
  memberId: string;
  profileAtSignIn: Profile;
  queryClient: QueryClient;
  outbox: Outbox;
  drafts: Drafts;
  /** The session's one engine from this factory. */
  engineOf<Made extends Engine>(create: CreateEngine<Made>): Made;
  close(): Promise<void>;
}

export interface SessionPlan extends Process {
  engines: CreateEngine[];
}

/** Resolves once all that was saved is in, and the engines are running. */
export async function openSession(
  plan: SessionPlan,
  credentials: Credentials,
  profile: Profile,
): Promise<Session> {
  const session = createSession(plan, credentials, profile);
  const engines = plan.engines.map(session.engineOf);
  const parts = [session.clock, session.drafts, session.outbox, ...engines];

  await Promise.all([
    keepQueries(session, session.queryClient),
    ...parts.map(async part => part.restore?.()),
  ]);

  followDevice(session);
  for (const engine of engines) engine.start?.();
  session.onResume(session.outbox.flush);
  session.outbox.flush();
  stayConnected(session);

  return session;
}

/** By itself it reads nothing that was saved, and opens no socket. That suits a suspended member. */
export function createSession(plan: Process, credentials: Credentials, profile: Profile): Session {
  const connection = createConnection(plan, credentials);
  const { storage, scope, log } = connection;
  const made = new Map<CreateEngine, Engine>();

  const session: Session = {
    ...connection,
    memberId: profile.id,
    profileAtSignIn: profile,
    queryClient: createQueryClient(),
    outbox: createOutbox(connection),
    drafts: createDrafts(storage, log),

    engineOf<Made extends Engine>(create: CreateEngine<Made>) {
      if (!made.has(create)) made.set(create, create(session));
      return made.get(create) as Made;
    },

    async close() {
      scope.close();
      await Promise.all([...made.values()].map(async engine => engine.close?.()));
      await storage.close();
      // Last, so that an engine can still say goodbye, as a call does by hanging up.
      connection.socket.close();
      session.queryClient.clear();
    },
  };

  return session;
}
