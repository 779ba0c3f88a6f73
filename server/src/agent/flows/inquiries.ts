import type { CommandOfType } from '../commands.ts';
import type { Dialogue } from '../dialogue.ts';
import { forwardRequest, takeMessage } from './followUp.ts';
import { isOpenNow } from './hours.ts';

/** In business hours staff ring once more. The message is taken if they do not answer. */
export function requestPerson(dialogue: Dialogue, utterance?: string): void {
  const { state } = dialogue;
  dialogue.addSummary(utterance ? 'personRequestedInWords' : 'personRequested', { text: utterance });
  takeMessage(dialogue, 'personRequested');

  if (!isOpenNow(dialogue)) return dialogue.say('staffAway');
  if (state.hasRungStaff) return dialogue.say('staffBusy');
  state.hasRungStaff = true;
  dialogue.say('tryingStaff');
  dialogue.exit = 'ringStaff';
}

function forwardQuestion(dialogue: Dialogue, kind: 'price' | 'question', utterance: string): void {
  dialogue.say(kind === 'price' ? 'cannotQuote' : 'cannotAnswer');
  dialogue.say('willAskTeam');
  dialogue.addSummary(kind === 'price' ? 'priceRequested' : 'questionUnanswered', { text: utterance });
  forwardRequest(dialogue, 'messageTaken');
}

/** The utterance is already the message, so the caller is not asked for one. */
export function forwardNotice(dialogue: Dialogue, utterance: string): void {
  dialogue.acknowledge('gotIt');
  dialogue.say('messageTaken');
  dialogue.addSummary('message', { text: utterance });
  forwardRequest(dialogue, 'messageTaken');
}

function recordSalesLead(dialogue: Dialogue, utterance: string): void {
  dialogue.say('salesInterest');
  dialogue.addSummary('salesLead', { text: utterance });
  if (dialogue.state.task) forwardRequest(dialogue, 'salesLead');
  else takeMessage(dialogue, 'salesLead');
}

export function requestStaff(
  dialogue: Dialogue,
  reason: CommandOfType<'requestStaff'>['reason'],
  utterance: string,
): void {
  switch (reason) {
    case 'person':
      return requestPerson(dialogue, utterance);
    case 'sales':
      return recordSalesLead(dialogue, utterance);
    case 'notice':
      return forwardNotice(dialogue, utterance);
    case 'price':
    case 'question':
      return forwardQuestion(dialogue, reason, utterance);
    case 'message':
      dialogue.acknowledge('sure');
      dialogue.addSummary('messageRequested', { text: utterance });
      return takeMessage(dialogue, 'messageTaken');
  }
}

/** Reads out the manager's answer. One that is missing in the caller's language becomes a message. */
export function answerQuestion(dialogue: Dialogue, questionId: string, utterance: string): void {
  const { dealership, state } = dialogue;
  const translations = dealership.aiQuestions.find(({ id }) => id === questionId)?.translations;
  const translation = translations?.[state.language];
  if (!translation) return forwardQuestion(dialogue, 'question', utterance);

  dialogue.statements.push({ text: translation.answer, isFixed: true });
  dialogue.addSummary('questionAnswered', {
    text: (translations[dealership.language] ?? translation).question,
  });
  state.hasCompletedRequest = true;
}

/** Gives the scheduled duration of the service under discussion. */
export function tellDuration(dialogue: Dialogue, utterance: string): void {
  const { task, appointmentId, caller } = dialogue.state;
  const appointment =
    dialogue.findAppointment(task && task.type !== 'book' ? task.appointmentId : appointmentId) ??
    caller.appointments[0];
  const serviceType = dialogue.findServiceType(
    task?.type === 'book' ? task.serviceTypeId : (appointment?.serviceTypeId ?? null),
  );
  if (!serviceType) return forwardQuestion(dialogue, 'question', utterance);

  dialogue.say('serviceDuration', { minutes: String(serviceType.durationMin) });
  dialogue.addSummary('questionAnswered', { text: utterance });
}
