import type { RateLimiterAbstract } from 'rate-limiter-flexible';

import type { Cluster } from './adapters/cluster';
import type { Mail } from './adapters/mail';
import type { MediaStore } from './adapters/mediaStore';
import type { Sms } from './adapters/sms';
import type { WeatherSource } from './adapters/weather';
import type { Logger } from './config/logger';
import type { RateLimits } from './config/rateLimits';
import type { OperatorSettings } from './config/settings';
import type { SmsRules } from './config/smsSettings';
import type { Database } from './db/database';
import type { Session } from './modules/auth/sessions.service';
import type { TurnServer } from './modules/calls/ice.service';
import type { Pusher } from './modules/notifications/pusher';
import type { ListedPlace } from './modules/places/names';
import type { RideProvider } from './modules/rides/provider';
import type { Realtime } from './socket/realtime';

/** What an entry hands to the server. */
export interface ServerOptions {
  database: Database;
  logger: Logger;
  cluster: Cluster;
  mail: Mail;
  sms: Sms;
  smsRules: SmsRules;
  rideProviders: RideProvider[];
  /** The operator's own, which are searched beside the bundled list. */
  extraPlaces?: ListedPlace[];
  /** Null when the operator has set none. */
  weatherSource: WeatherSource | null;
  mediaStore: MediaStore;
  rateLimits: RateLimits;
  operator: OperatorSettings;
  /** The key under which sign-in codes are hashed. */
  codeSecret: string;
  /** How many proxies stand in front of the server, and so may say where a request came from. */
  trustedProxies: number;
  /** An app that names an older version is told to update. */
  minAppVersion?: string;
  /** Without one, a call connects only where the phones can reach each other directly. */
  turn?: TurnServer;
}

/** Where things are kept, and where a failure to keep them is told. */
export type Stores = Pick<ServerOptions, 'database' | 'mediaStore' | 'logger'>;

/** What the server hands to its modules. */
export interface Context extends Omit<ServerOptions, 'rateLimits'> {
  /** Each counts across all server processes. */
  rateLimits: Record<keyof RateLimits, RateLimiterAbstract>;
  realtime: Realtime;
  pusher: Pusher;
  /** Finds a token's session, and refuses a token that has none. */
  authenticate: (token: unknown) => Promise<Session>;
}
