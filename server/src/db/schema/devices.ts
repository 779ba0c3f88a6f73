import { pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { DEVICE_PLATFORMS } from '../../schemas/alerts.ts';
import { recordColumns } from '../columns.ts';
import { sessions } from './sessions.ts';
import { staffUsers } from './staff.ts';

export const devicePlatform = pgEnum('device_platform', DEVICE_PLATFORMS);

/** Only a session that has a device receives alerts. Ending the session deletes the row. */
export const devices = pgTable('devices', {
  ...recordColumns,
  sessionId: uuid()
    .notNull()
    .unique('devices_session_unique')
    .references(() => sessions.id, { onDelete: 'cascade' }),
  userId: uuid()
    .notNull()
    .references(() => staffUsers.id, { onDelete: 'cascade' }),
  pushToken: text().notNull().unique('devices_push_token_unique'),
  platform: devicePlatform().notNull(),
});
