import type { Dialogue } from '../dialogue.ts';
import { forwardNotice } from './inquiries.ts';

/** Opts the caller's number out of texts. Without a number that is theirs, the request goes to staff. */
export async function optOutOfTexts(dialogue: Dialogue, utterance: string): Promise<void> {
  const { state, records } = dialogue;
  const isOptedOut =
    state.phone !== null && (await records.optOutOfTexts(state.caller.customerId, state.phone));
  if (!isOptedOut) return forwardNotice(dialogue, utterance);

  dialogue.say('optedOut');
  dialogue.addSummary('optedOut', { text: utterance });
  state.hasCompletedRequest = true;
}
