import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './adapters/clock';
import type { PushSender } from './adapters/pushSender';
import type { RealtimePublisher } from './adapters/realtimePublisher';
import type { RoutingEngine } from './adapters/routingEngine';
import type { SmsGateway } from './adapters/smsGateway';
import type { Config } from './config/config';
import type { RoutePlanner } from './services/eta/routePlanner';
import type { LiveTracking } from './services/stream/liveTracking';

/** The server's connections to the outside. */
export interface BaseContext {
  config: Config;
  logger: Logger;
  clock: Clock;
  pool: Pool;
  smsGateway: SmsGateway;
  pushSender: PushSender;
  routingEngine: RoutingEngine;
  realtime: RealtimePublisher;
}

/** The first parameter of every service. It adds the two services that keep a cache. */
export interface AppContext extends BaseContext {
  routePlanner: RoutePlanner;
  tracking: LiveTracking;
}
