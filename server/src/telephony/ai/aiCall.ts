import { withTimeout } from 'es-toolkit';
import type { AgentSessionFactory } from '../../agent/agentSession.ts';
import type { ServiceContext } from '../../services/context.ts';
import type { SpeechEngines } from '../../speech/speechEngines.ts';
import type { AiCall, AiCallRequest } from '../aiCallRunner.ts';
import { CallRecorder } from './callRecorder.ts';
import { Dialogue, TURN_TIMEOUT_MS, type DialogueResult } from './dialogue.ts';
import { TurnQueue } from './turnQueue.ts';

interface AiCallDependencies {
  speech: SpeechEngines;
  createSession: AgentSessionFactory;
}

/** Joins an answered leg, the speech engines and a new agent session, and stores the call as it happens. */
export function startAiCall(
  context: ServiceContext,
  dependencies: AiCallDependencies,
  request: AiCallRequest,
): AiCall {
  const { leg } = request;
  // Subscribed before the session is loaded, so that an early key press or typed turn is not lost.
  const turns = new TurnQueue(leg);

  const finished = runDialogue(dependencies, request, turns)
    .catch((error: unknown) =>
      context.logger.error({ err: error, callId: request.call.id }, 'AI call failed'),
    )
    .finally(() => turns.close());

  return {
    finished,
    handOver() {
      turns.enqueue({ type: 'takeover' });
      return finished;
    },
  };
}

async function runDialogue(
  { speech, createSession }: AiCallDependencies,
  { leg, call, writes, ringStaff }: AiCallRequest,
  turns: TurnQueue,
): Promise<void> {
  const { id: callId, dealershipId, customerId, callerNumber } = call;
  const canTranscribe = leg.medium === 'text' || speech.recognizer !== null;
  const session = await withTimeout(
    () => createSession({ callId, dealershipId, customerId, callerNumber, canTranscribe }),
    TURN_TIMEOUT_MS,
  );
  const recorder = new CallRecorder(writes, callId, session);

  let result: DialogueResult = 'ended';
  try {
    result = await new Dialogue({ leg, ringStaff, turns, session, speech, recorder }).run();
  } finally {
    recorder.recordResult(result);
  }
}
