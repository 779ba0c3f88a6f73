import { onTestFinished } from 'vitest';
import { Dialogue } from '../../../src/telephony/ai/dialogue.ts';
import { TurnQueue } from '../../../src/telephony/ai/turnQueue.ts';
import { FakeCallLeg } from '../../fakes/fakeTelephonyGateway.ts';
import { createAudioCaller, createReadableSpeechEngines } from './audioCaller.ts';

export const GREETING = 'How can I help you today?';
/** Longer than the playback of any prompt in these tests. */
export const PROMPT_MS = 3000;

export function createResponse(replies, next = 'listen') {
  return {
    replies: replies.map((reply) => ({
      language: 'en',
      isFixed: false,
      ...(reply.text ? reply : { text: reply }),
    })),
    next,
    language: 'en',
    progress: { service: null, vehicle: null, time: null },
  };
}

/** Runs a Dialogue against a session that answers each type of turn with its entry in `responses`. */
export async function startDialogue({
  medium = 'audio',
  responses = {},
  speech = {},
  isCompleteAnswer = () => false,
  ringStaff = undefined,
} = {}) {
  const leg = new FakeCallLeg(medium);
  await leg.answer();
  onTestFinished(() => leg.endRemotely());

  const turns = [];
  const recordedReplies = [];
  const turnQueue = new TurnQueue(leg);
  const dialogue = new Dialogue({
    leg,
    turns: turnQueue,
    ringStaff,
    speech: createReadableSpeechEngines(speech),
    session: {
      isCompleteAnswer,
      start: async () => responses.start ?? createResponse([GREETING]),
      async handleTurn(turn) {
        turns.push(turn);
        return responses[turn.type] ?? createResponse(['Got it.']);
      },
    },
    recorder: {
      recordTurn: () => undefined,
      recordResponse: ({ replies }) => recordedReplies.push(...replies.map(({ text }) => text)),
      flush: async () => undefined,
    },
  });

  const result = dialogue.run().catch((error) => error);
  return { leg, turnQueue, result, turns, recordedReplies, caller: createAudioCaller(leg) };
}
