import { hasIntent } from './extractors/intents.ts';
import { findRequestedLanguage } from './extractors/languageRequest.ts';
import { findQuestion } from './extractors/question.ts';
import { extractDate } from './extractors/schedule.ts';
import type { Command, InterpreterContext } from './types.ts';
import type { Utterance } from './utterance.ts';

export interface Requests {
  commands: Command[];
  /** True when a service in the utterance belongs to a question: "how much is an oil change?". */
  claimsService: boolean;
  /** True when a day in the utterance belongs to a question: "are you open Saturday?". */
  claimsSchedule: boolean;
  /** True when a vehicle in the utterance is not the caller's: "I want to test drive a Civic". */
  claimsVehicle: boolean;
}

/** In order of precedence: "cancel and rebook" is a reschedule, and "talk to sales" is sales interest. */
const FLOWS = ['reschedule', 'cancel', 'book'] as const;
const STAFF_REASONS = ['sales', 'person', 'message', 'price'] as const;

/** Extracts what the caller wants done or answered, as opposed to the details of a booking. */
export function extractRequests(utterance: Utterance, context: InterpreterContext): Requests {
  const question = findQuestion(utterance, context.questions);
  const language = findRequestedLanguage(utterance, context);
  const asksHours = hasIntent(utterance, 'hours') && !question;
  const asksRepairStatus = hasIntent(utterance, 'repairStatus');
  const asksAppointment = hasIntent(utterance, 'appointmentQuery');
  const asksIdentity = hasIntent(utterance, 'assistantIdentity');
  const flow = FLOWS.find((name) => hasIntent(utterance, name));
  const reason = asksIdentity
    ? undefined
    : STAFF_REASONS.find((name) => hasIntent(utterance, name) && !(question && name === 'price'));

  const commands: Command[] = [];
  if (language) commands.push({ type: 'switchLanguage', language });
  if (flow) commands.push({ type: 'startFlow', flow });
  if (reason) commands.push({ type: 'requestStaff', reason });
  if (question) commands.push({ type: 'askQuestion', questionId: question.id });
  if (asksHours) commands.push({ type: 'askHours', date: extractDate(utterance, context) });
  if (asksRepairStatus) commands.push({ type: 'askRepairStatus' });
  if (asksAppointment) commands.push({ type: 'askAppointment' });
  if (asksIdentity) commands.push({ type: 'askAssistantIdentity' });

  const isAboutOtherWork = asksRepairStatus || asksAppointment || reason !== undefined;
  return {
    commands,
    claimsService:
      flow !== 'book' && (flow !== undefined || isAboutOtherWork || question?.isAboutService === true),
    claimsSchedule: flow === undefined && (isAboutOtherWork || asksHours),
    claimsVehicle: reason === 'sales',
  };
}
