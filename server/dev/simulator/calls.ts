import { setImmediate } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { calls } from '../../src/db/schema/calls.ts';
import { NotFoundError } from '../../src/errors.ts';
import { defineRoute, type Route } from '../../src/routes/defineRoute.ts';
import type { RouteContext } from '../../src/routes/routeContext.ts';
import type { Call } from '../../src/schemas/calls.ts';
import { IdSchema, PhoneInputSchema } from '../../src/schemas/common.ts';
import { normalizePhoneNumber } from '../../src/utils/phoneNumbers.ts';
import type { FakeCallLeg, FakeTelephonyGateway } from '../../test/fakes/fakeTelephonyGateway.ts';
import { waitUntil } from '../waitUntil.ts';

const CallParamsSchema = z.object({ callId: IdSchema });
const RepliesSchema = z.array(z.object({ text: z.string(), language: z.string() }));
const TurnSchema = z.union([
  z.object({ text: z.string().trim().min(1).max(1000) }),
  z.object({ digit: z.string().regex(/^[\d*#]$/) }),
]);
const TurnResultSchema = z.object({ replies: RepliesSchema, hasEnded: z.boolean() });

/** Drives the remote party of the fake trunk's legs. `callId` is the id of a leg. */
export function createCallRoutes(trunk: FakeTelephonyGateway): Route[] {
  const incomingLegs = new Map<string, FakeCallLeg>();

  function getLeg(callId: string): FakeCallLeg {
    const leg = incomingLegs.get(callId) ?? trunk.dialedCalls.find((call) => call.leg.id === callId)?.leg;
    if (!leg) throw new NotFoundError('Call');
    return leg;
  }

  return [
    defineRoute({
      operationId: 'startSimulatedCall',
      summary: 'Calls a dealership. `replies` holds the greeting when the AI answers at once',
      method: 'post',
      path: '/dev/calls',
      access: 'public',
      body: z.object({ from: z.string().max(40).nullish(), to: PhoneInputSchema }),
      response: z.object({ callId: IdSchema, replies: RepliesSchema }),
      status: 201,
      handler: async ({ context, body }) => {
        const leg = trunk.receiveCall({ from: normalizePhoneNumber(body.from ?? ''), to: body.to });
        incomingLegs.set(leg.id, leg);
        await waitUntil(
          async () => hasResponded(leg, 0) || (await findCallStatus(context, leg)) === 'ringing',
        );
        return { callId: leg.id, replies: leg.sentTurns.flat() };
      },
    }),
    defineRoute({
      operationId: 'getSimulatedCall',
      summary: 'Returns the state of a leg and everything that its party has been told',
      method: 'get',
      path: '/dev/calls/:callId',
      access: 'public',
      params: CallParamsSchema,
      response: z.object({ state: z.enum(['ringing', 'answered', 'ended']), replies: RepliesSchema }),
      handler: ({ params }) => {
        const leg = getLeg(params.callId);
        return { state: leg.state, replies: leg.sentTurns.flat() };
      },
    }),
    defineRoute({
      operationId: 'sendSimulatedTurn',
      summary: 'Says something or presses a key, after answering the leg if the server dialed it',
      method: 'post',
      path: '/dev/calls/:callId/turns',
      access: 'public',
      params: CallParamsSchema,
      body: TurnSchema,
      response: TurnResultSchema,
      handler: async ({ context, params, body }) => {
        const leg = getLeg(params.callId);
        const sendTurn = incomingLegs.has(leg.id) ? sendCallerTurn : sendCalleeTurn;
        const firstTurnIndex = await sendTurn(context, leg, body);
        return { replies: leg.sentTurns.slice(firstTurnIndex).flat(), hasEnded: leg.state === 'ended' };
      },
    }),
    defineRoute({
      operationId: 'endSimulatedCall',
      summary: 'Hangs up, or refuses a ringing call',
      method: 'delete',
      path: '/dev/calls/:callId',
      access: 'public',
      params: CallParamsSchema,
      handler: async ({ context, params }) => {
        const leg = getLeg(params.callId);
        leg.endRemotely();
        await waitForRecords(context, leg);
      },
    }),
  ];
}

/** Returns the index in `leg.sentTurns` at which the replies to `turn` start. */
async function sendCallerTurn(
  context: RouteContext,
  leg: FakeCallLeg,
  turn: z.infer<typeof TurnSchema>,
): Promise<number> {
  const isWithAi = (await findCallStatus(context, leg)) === 'withAi';
  if (isWithAi) await waitUntil(() => hasResponded(leg, 0));

  const turnCount = leg.sentTurns.length;
  deliverTurn(leg, turn);
  if (isWithAi) await waitUntil(() => hasResponded(leg, turnCount));
  await waitForRecords(context, leg);
  return turnCount;
}

async function sendCalleeTurn(
  context: RouteContext,
  leg: FakeCallLeg,
  turn: z.infer<typeof TurnSchema>,
): Promise<number> {
  const turnCount = leg.sentTurns.length;
  await leg.answer();
  await setImmediate();
  deliverTurn(leg, turn);
  await waitForRecords(context, leg);
  return turnCount;
}

function deliverTurn(leg: FakeCallLeg, turn: z.infer<typeof TurnSchema>): void {
  if ('text' in turn) leg.receiveText(turn.text);
  else leg.receiveDigit(turn.digit);
}

function hasResponded(leg: FakeCallLeg, previousTurnCount: number): boolean {
  return leg.sentTurns.length > previousTurnCount || leg.state === 'ended';
}

async function findCallStatus({ db }: RouteContext, leg: FakeCallLeg): Promise<Call['status'] | undefined> {
  const [call] = await db.select({ status: calls.status }).from(calls).where(eq(calls.id, leg.id));
  return call?.status;
}

/** Lets a client read the effect of its request from the API as soon as it has the response. */
async function waitForRecords(context: RouteContext, leg: FakeCallLeg): Promise<void> {
  const { liveCalls } = context.calls;
  await setImmediate();
  if (leg.state === 'ended') await liveCalls.get(leg.id)?.runToCompletion();
  await Promise.all([...liveCalls.values()].map((call) => call.waitForWrites()));
}
