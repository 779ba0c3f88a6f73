import type { Logger } from 'pino';
import type { MessagingGateways } from '../channels/messagingGateways.ts';
import type { Config } from '../config.ts';
import type { Database } from '../db/database.ts';
import type { StaffRole } from '../schemas/staff.ts';
import type { Clock } from '../utils/clock.ts';

export interface ServiceContext {
  db: Database;
  clock: Clock;
  logger: Logger;
  config: Config;
  gateways: MessagingGateways;
}

/** The signed-in staff member, read from the database on every request. */
export interface Actor {
  userId: string;
  dealershipId: string;
  role: StaffRole;
  sessionId: string;
}
