import type { AgentAttentionReason } from '../agentSession.ts';
import type { Dialogue } from '../dialogue.ts';
import type { FollowUp } from '../dialogueState.ts';
import { summarizeUnfinishedTask } from '../outcome.ts';
import { createYesNoQuestion, type Question } from '../question.ts';
import { askForName, askForPhone, canTextCaller } from './callerDetails.ts';

/** After these, further spoken questions would fail too, so the call ends with the message. */
const FINAL_REASONS: AgentAttentionReason[] = ['notUnderstood', 'unsupportedLanguage'];

/** Gives up the task in progress and leaves a trace of it in the summary. */
export function abandonTask(dialogue: Dialogue): void {
  dialogue.state.summarySentences.push(...summarizeUnfinishedTask(dialogue));
  dialogue.completeTask();
}

/** Gives up the task in progress, flags the call and asks for a message. */
export function takeMessage(dialogue: Dialogue, reason: AgentAttentionReason): void {
  abandonTask(dialogue);
  dialogue.flagForAttention(reason);
  dialogue.state.unrecognizedRequest = null;
  dialogue.state.isIdentificationSkipped = true;
  dialogue.state.followUp = { reason, step: 'message', closingPrompt: 'callbackRequested' };
}

/** Flags a request that the summary already holds. The task in progress continues. */
export function forwardRequest(dialogue: Dialogue, reason: AgentAttentionReason): void {
  dialogue.flagForAttention(reason);
  dialogue.state.followUp ??= { reason, step: 'contact', closingPrompt: null };
}

export function recordMessage(dialogue: Dialogue, followUp: FollowUp, text: string): void {
  dialogue.acknowledge('gotIt');
  dialogue.addSummary('message', { text });
  followUp.step = 'contact';
  followUp.closingPrompt = 'messageTaken';
}

export function extendMessage(dialogue: Dialogue, text: string): void {
  dialogue.state.openTopic = 'message';
  dialogue.say('messageExtended');
  dialogue.addSummary('message', { text });
}

function recordCallbackRequest(dialogue: Dialogue, followUp: FollowUp): void {
  dialogue.addSummary('callbackRequested');
  followUp.step = 'contact';
}

function finishFollowUp(dialogue: Dialogue, followUp: FollowUp): void {
  const { state } = dialogue;
  state.followUp = null;
  state.hasCompletedRequest = true;
  state.openTopic = 'message';
  if (FINAL_REASONS.includes(followUp.reason)) dialogue.endCall();
}

function offerText(dialogue: Dialogue, followUp: FollowUp): Question {
  const declineText = (): void => finishFollowUp(dialogue, followUp);
  return createYesNoQuestion({
    prompts: [{ key: 'offerText' }],
    onConfirm: async () => {
      const sentences = await dialogue.renderPrompts([{ key: 'followUpText' }]);
      const body = sentences.map(({ text }) => text).join(' ');
      await dialogue.records.sendText(dialogue.state.caller.customerId, body);
      dialogue.say('textSent');
      finishFollowUp(dialogue, followUp);
    },
    onDeny: declineText,
    onSkip: declineText,
  });
}

export async function advanceFollowUp(dialogue: Dialogue): Promise<Question | null> {
  const { state } = dialogue;
  const { followUp } = state;
  if (!followUp) return null;
  if (followUp.step === 'textOffer') return offerText(dialogue, followUp);

  if (followUp.step === 'message') {
    const skipMessage = (): void => recordCallbackRequest(dialogue, followUp);
    if (state.canTranscribe) {
      return {
        expectedAnswer: 'message',
        prompts: [{ key: 'askMessage' }],
        onDeny: skipMessage,
        onSkip: skipMessage,
      };
    }
    skipMessage();
  }

  const needsName = followUp.reason !== 'emergency' && !FINAL_REASONS.includes(followUp.reason);
  const contactQuestion = (needsName ? askForName(dialogue) : null) ?? askForPhone(dialogue);
  if (contactQuestion) return contactQuestion;

  if (!state.phone) dialogue.say('cannotCallBack');
  else if (followUp.closingPrompt) dialogue.say(followUp.closingPrompt);

  if (!state.canTranscribe && (await canTextCaller(dialogue))) {
    followUp.step = 'textOffer';
    return offerText(dialogue, followUp);
  }
  finishFollowUp(dialogue, followUp);
  return null;
}
