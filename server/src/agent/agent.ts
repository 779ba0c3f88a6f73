import type { RehearsalResponse, RehearsalTurnInput } from '../schemas/rehearsals.ts';
import type { ServiceContext } from '../services/context.ts';
import { findCustomersByContact } from '../services/customers/matchCustomer.ts';
import { getDealership } from '../services/dealerships/getDealership.ts';
import type { AgentReply, AgentSessionFactory, AgentSessionOptions } from './agentSession.ts';
import { DialogueSession, type SessionEnvironment } from './dialogueSession.ts';
import { createDialogueState, type DialogueState } from './dialogueState.ts';
import { createInterpreter } from './interpreter/index.ts';
import type { ChatClient } from './interpreter/llm/chatClient.ts';
import { createPromptTranslator } from './interpreter/promptTranslator.ts';
import { BUILT_IN_LOCALES } from './prompts/locales.ts';
import { listFixedReplies } from './prompts/renderPrompts.ts';
import { createLiveRecords } from './records/liveRecords.ts';
import { createRehearsalRecords } from './records/rehearsalRecords.ts';
import { playRehearsal } from './rehearsal.ts';

/** The languages that an LLM endpoint adds to the built-in ones. */
const TRANSLATED_LANGUAGES = ['pt', 'zh', 'vi', 'ko', 'tl', 'ar', 'ru', 'hi', 'pa', 'pl', 'de', 'it', 'ja'];

export interface Agent {
  /** The languages that a manager can turn on. */
  availableLanguages: string[];
  createSession: AgentSessionFactory;
  listFixedReplies: () => AgentReply[];
  /** Starts a rehearsal, or continues one with `turn`. It books and stores nothing. */
  playRehearsal: (dealershipId: string, turn?: RehearsalTurnInput) => Promise<RehearsalResponse>;
}

async function findCandidateCustomers(
  { db }: ServiceContext,
  { dealershipId, callerNumber }: AgentSessionOptions,
): Promise<DialogueState['candidateCustomers']> {
  const customers = callerNumber
    ? await findCustomersByContact(db, dealershipId, { phone: callerNumber })
    : [];
  return customers.length > 1 ? customers.flatMap(({ id, name }) => (name ? { id, name } : [])) : [];
}

export function createAgent(context: ServiceContext, chatClient: ChatClient | null): Agent {
  const { db, clock, logger } = context;
  const interpreter = createInterpreter(chatClient, logger);
  const translator = chatClient && createPromptTranslator(chatClient, logger);
  const availableLanguages = [...BUILT_IN_LOCALES.keys(), ...(chatClient ? TRANSLATED_LANGUAGES : [])];

  async function loadEnvironment(dealershipId: string, callId?: string): Promise<SessionEnvironment> {
    const settings = await getDealership(db, dealershipId);
    // A language stays in the settings when the operator removes the LLM endpoint.
    const aiLanguages = settings.aiLanguages.filter((language) => availableLanguages.includes(language));
    const records = createLiveRecords(context, settings, callId);
    return { dealership: { ...settings, aiLanguages }, records, interpreter, translator, clock, logger };
  }

  return {
    availableLanguages,
    listFixedReplies,

    async createSession(options) {
      const environment = await loadEnvironment(options.dealershipId, options.callId);
      const { dealership, records } = environment;
      const [caller, candidateCustomers] = await Promise.all([
        records.loadCaller(options.customerId),
        findCandidateCustomers(context, options),
      ]);
      const preferredLanguage = caller.preferredLanguage?.split('-')[0];
      const state = createDialogueState({
        language:
          dealership.aiLanguages.find((language) => language === preferredLanguage) ?? dealership.language,
        canTranscribe: options.canTranscribe,
        phone: options.callerNumber,
        // On a shared number, no customer's records enter the dialogue until the caller is identified.
        caller: candidateCustomers.length > 0 ? { ...caller, vehicles: [], appointments: [] } : caller,
        candidateCustomers,
      });
      return new DialogueSession(environment, state);
    },

    async playRehearsal(dealershipId, turn) {
      const environment = await loadEnvironment(dealershipId);
      return playRehearsal({ ...environment, records: createRehearsalRecords(environment.records) }, turn);
    },
  };
}
