import { type CommandOfType, hasCommand } from '../commands.ts';
import { extractFeatures } from './extractors/features.ts';
import { hasIntent } from './extractors/intents.ts';
import { findRequestedLanguage } from './extractors/languageRequest.ts';
import { findQuestion } from './extractors/question.ts';
import { extractAppointmentDate, extractDate } from './extractors/schedule.ts';
import { findServiceTypeId } from './extractors/service.ts';
import type { QuestionTopic } from './phrasebook.ts';
import type { Command, InterpreterContext } from './types.ts';
import type { Utterance } from './utterance.ts';

type Flow = CommandOfType<'startFlow'>['flow'];

export interface Requests {
  commands: Command[];
  /** True when the caller asks about a service without asking to book it: "how much is an oil change?". */
  isServiceInquiry: boolean;
  /** True when a service in the utterance belongs to another request: "cancel my oil change". */
  claimsService: boolean;
  /** True when a day in the utterance belongs to a question: "are you open Saturday?". */
  claimsSchedule: boolean;
  /** True when a vehicle in the utterance is not the caller's: "I want to test drive a Civic". */
  claimsVehicle: boolean;
}

/** In order of precedence: "talk to sales" is sales interest. */
const STAFF_REASONS = ['sales', 'person', 'message', 'notice', 'price'] as const;

/** Staff must arrange these, so "I need a tow" counts like "can you tow it?". */
const ARRANGEMENT_TOPICS: string[] = ['shuttle', 'loaner', 'towing'] satisfies QuestionTopic[];

/** The intents whose command has no fields. */
const PLAIN_INTENTS = [
  ['repairStatus', 'askRepairStatus'],
  ['assistantIdentity', 'askAssistantIdentity'],
  ['optOut', 'optOut'],
] as const;

/** Tests in order of precedence: "cancel and rebook" is a reschedule. */
function findFlow(utterance: Utterance, context: InterpreterContext): Flow | undefined {
  if (hasIntent(utterance, 'reschedule')) return 'reschedule';
  if (hasIntent(utterance, 'cancel')) return 'cancel';
  const canImplyReschedule = context.expectedAnswer === 'request' && context.hasAppointments;
  if (canImplyReschedule && hasIntent(utterance, 'impliedReschedule')) return 'reschedule';

  // "When am I supposed to bring the car in?" and "schedule a test drive" ask for no service visit.
  const isOtherRequest =
    hasIntent(utterance, 'appointmentQuery') ||
    (hasIntent(utterance, 'sales') && extractFeatures(utterance).serviceConcepts.length === 0);
  return hasIntent(utterance, 'book') && !isOtherRequest ? 'book' : undefined;
}

function createFlowCommand(flow: Flow, utterance: Utterance, context: InterpreterContext): Command {
  if (flow === 'book') return { type: 'startFlow', flow };
  const serviceTypeId = findServiceTypeId(utterance, context);
  return { type: 'startFlow', flow, serviceTypeId, date: extractAppointmentDate(utterance, context) };
}

/** `isAnswered` means that the manager has written an answer, which staff then need not give. */
function findStaffReason(
  utterance: Utterance,
  context: InterpreterContext,
  isAnswered: boolean,
): CommandOfType<'requestStaff'>['reason'] | undefined {
  if (hasIntent(utterance, 'assistantIdentity')) return undefined;
  const isPartsOrder = hasIntent(utterance, 'parts') && !hasIntent(utterance, 'book');
  const reason =
    STAFF_REASONS.find((name) => hasIntent(utterance, name)) ?? (isPartsOrder ? 'notice' : undefined);
  if (isAnswered) return reason === 'price' ? undefined : reason;
  const asksAboutTopic = extractFeatures(utterance).questionTopics.some(
    (topic) => ARRANGEMENT_TOPICS.includes(topic) || hasIntent(utterance, 'question'),
  );
  const asksAboutUnlistedService =
    hasIntent(utterance, 'serviceOffer') && !findServiceTypeId(utterance, context);
  const isQuestion = asksAboutTopic || asksAboutUnlistedService || hasIntent(utterance, 'advice');
  return reason ?? (isQuestion ? 'question' : undefined);
}

/** Extracts what the caller wants done or answered, as opposed to the details of a booking. */
export function extractRequests(utterance: Utterance, context: InterpreterContext): Requests {
  const language = findRequestedLanguage(utterance, context);
  const flow = findFlow(utterance, context);
  // "I left my keys in the loaner" does not ask whether there are loaners.
  const question = hasIntent(utterance, 'notice') ? null : findQuestion(utterance, context.questions);
  const reason = findStaffReason(utterance, context, question !== null);

  const commands: Command[] = PLAIN_INTENTS.filter(([intent]) => hasIntent(utterance, intent)).map(
    ([, type]) => ({ type }),
  );
  // A move or a cancellation reads the appointment out anyway.
  if (!flow && hasIntent(utterance, 'appointmentQuery')) commands.push({ type: 'askAppointment' });
  if (language) commands.push({ type: 'switchLanguage', language });
  if (flow) commands.push(createFlowCommand(flow, utterance, context));
  if (reason) commands.push({ type: 'requestStaff', reason });
  if (question) commands.push({ type: 'askQuestion', questionId: question.id });
  if (!question && hasIntent(utterance, 'hours'))
    commands.push({ type: 'askHours', date: extractDate(utterance, context) });
  if (!question && hasIntent(utterance, 'duration')) commands.push({ type: 'askDuration' });

  const isForStaff = reason !== undefined && reason !== 'price' && reason !== 'question';
  const isAboutOtherWork = isForStaff || hasCommand(commands, 'askRepairStatus', 'askAppointment');
  return {
    commands,
    isServiceInquiry:
      reason === 'price' || hasIntent(utterance, 'advice') || hasCommand(commands, 'askDuration'),
    claimsService:
      flow !== 'book' && (flow !== undefined || isAboutOtherWork || question?.isAboutService === true),
    claimsSchedule: flow === undefined && (isAboutOtherWork || hasCommand(commands, 'askHours')),
    claimsVehicle: reason === 'sales',
  };
}
