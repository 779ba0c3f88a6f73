import { RehearsalResponseSchema, RehearsalTurnInputSchema } from '../schemas/rehearsals.ts';
import { consumeRateLimit } from '../services/rateLimits.ts';
import { defineRoute } from './defineRoute.ts';

/** Rehearsals share the LLM endpoint with live calls. */
const TURN_RATE_LIMIT = { name: 'rehearsal', maxCount: 60, windowSec: 60 };

export const rehearsalRoutes = [
  defineRoute({
    operationId: 'startRehearsal',
    summary: 'Starts a typed practice call with the AI, which books and stores nothing',
    method: 'post',
    path: '/rehearsals',
    access: 'manager',
    response: RehearsalResponseSchema,
    handler: ({ context, actor }) => context.agent.playRehearsal(actor.dealershipId),
  }),
  defineRoute({
    operationId: 'sendRehearsalTurn',
    summary: "Sends the caller's next words in a practice call",
    method: 'post',
    path: '/rehearsals/turns',
    access: 'manager',
    body: RehearsalTurnInputSchema,
    response: RehearsalResponseSchema,
    handler: async ({ context, actor, body }) => {
      await consumeRateLimit(context.db, TURN_RATE_LIMIT, actor.userId);
      return context.agent.playRehearsal(actor.dealershipId, body);
    },
  }),
];
