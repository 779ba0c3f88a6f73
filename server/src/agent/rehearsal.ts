import { randomUUID } from 'node:crypto';
import { attempt } from 'es-toolkit';
import { ValidationError } from '../errors.ts';
import type { RehearsalResponse, RehearsalTurnInput } from '../schemas/rehearsals.ts';
import { DialogueSession, type SessionEnvironment } from './dialogueSession.ts';
import { createDialogueState, type DialogueState, DialogueStateSchema } from './dialogueState.ts';

async function createRehearsalState({ dealership, records }: SessionEnvironment): Promise<DialogueState> {
  const state = createDialogueState({
    language: dealership.language,
    canTranscribe: true,
    caller: await records.loadCaller(randomUUID()),
    candidateCustomers: [],
    phone: dealership.dealershipNumber,
  });
  // Nobody is rung in a rehearsal, so asking for a person leads straight to a message.
  return { ...state, hasRungStaff: true };
}

/** The state needs no signature: whatever it holds, a rehearsal reads only the manager's own open slots. */
function parseRehearsalState(serializedState: string): DialogueState {
  const [, state] = attempt(() => DialogueStateSchema.parse(JSON.parse(serializedState)));
  if (!state)
    throw new ValidationError('rehearsal_invalid', 'This practice call cannot continue. Start a new one.');
  return state;
}

/** Plays the opening, or one turn. The client carries the state, so any process can take the next turn. */
export async function playRehearsal(
  environment: SessionEnvironment,
  turn?: RehearsalTurnInput,
): Promise<RehearsalResponse> {
  const state = turn ? parseRehearsalState(turn.state) : await createRehearsalState(environment);
  const session = new DialogueSession(environment, state);
  const { replies, next, progress } = await (turn
    ? session.handleTurn({ type: 'text', text: turn.text })
    : session.start());
  const { summary, attentionReason } = session.getOutcome();
  return {
    state: next === 'end' ? null : JSON.stringify(state),
    replies,
    progress,
    summary,
    needsAttention: attentionReason !== null,
  };
}
