import { and, asc, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { appointments } from '../../db/schema/appointments.ts';
import { calls, type CallRow } from '../../db/schema/calls.ts';
import { staffUsers } from '../../db/schema/staff.ts';
import { NotFoundError } from '../../errors.ts';
import type { Call, TranscriptTurn } from '../../schemas/calls.ts';
import { selectAppointments } from '../appointments/loadAppointments.ts';

const SPEAKER_LABELS = { customer: 'Customer', ai: 'AI' };

const orderedTurns = sql<TranscriptTurn[]>`array(
  select json_build_object('speaker', speaker, 'text', text, 'language', language, 'offsetSec', offset_sec)
  from transcript_turns where call_id = calls.id order by sequence
)`;

export async function loadCalls(db: Queryable, dealershipId: string, callIds: string[]): Promise<Call[]> {
  return selectCalls(db, dealershipId, inArray(calls.id, callIds));
}

export async function loadCallsByMessageId(
  db: Queryable,
  dealershipId: string,
  messageIds: string[],
): Promise<Call[]> {
  return selectCalls(db, dealershipId, inArray(calls.messageId, messageIds));
}

export async function listActiveCalls(db: Queryable, dealershipId: string): Promise<Call[]> {
  return selectCalls(db, dealershipId, ne(calls.status, 'ended'));
}

export async function getCall(db: Queryable, dealershipId: string, callId: string): Promise<Call> {
  const [call] = await loadCalls(db, dealershipId, [callId]);
  if (!call) throw new NotFoundError('Call');
  return call;
}

async function selectCalls(db: Queryable, dealershipId: string, condition: SQL): Promise<Call[]> {
  const rows = await db
    .select({ call: calls, staffName: staffUsers.name, turns: orderedTurns })
    .from(calls)
    .leftJoin(staffUsers, eq(staffUsers.id, calls.staffId))
    .where(and(eq(calls.dealershipId, dealershipId), condition))
    .orderBy(asc(calls.startedAt));

  const aiCallIds = rows.filter(({ call }) => call.aiReason).map(({ call }) => call.id);
  const bookedAppointments =
    aiCallIds.length > 0
      ? await selectAppointments(db, dealershipId, inArray(appointments.callId, aiCallIds))
      : [];

  return rows.map(({ call, ...related }) =>
    serializeCall(call, {
      ...related,
      appointments: bookedAppointments.filter((appointment) => appointment.call?.id === call.id),
    }),
  );
}

function serializeCall(call: CallRow, related: Pick<Call, 'staffName' | 'turns' | 'appointments'>): Call {
  const { dealershipId, createdAt, ...columns } = call;
  return {
    ...columns,
    ...related,
    startedAt: call.startedAt.toISOString(),
    answeredAt: call.answeredAt?.toISOString() ?? null,
    aiAnswersAt: call.aiAnswersAt?.toISOString() ?? null,
    transcript:
      related.turns.map(({ speaker, text }) => `${SPEAKER_LABELS[speaker]}: ${text}`).join('\n') || null,
  };
}
