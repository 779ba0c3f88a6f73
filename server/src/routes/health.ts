import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../errors.ts';
import { defineRoute } from './defineRoute.ts';

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Answers 200 when the server can reach its database',
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handler: async ({ context }) => {
      await context.db.execute(sql`select 1`).catch(() => {
        throw new ApiError(503, 'database_unavailable', 'The database is unreachable.');
      });
      return { status: 'ok' as const };
    },
  }),
];
