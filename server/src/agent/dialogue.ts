import { uniqBy } from 'es-toolkit';
import type { Dealership, ServiceType } from '../schemas/dealership.ts';
import type { AgentAttentionReason, AgentReply } from './agentSession.ts';
import type {
  CallerAppointment,
  CallerVehicle,
  DialogueState,
  Slot,
  SummarySentence,
} from './dialogueState.ts';
import type { PromptTranslator } from './interpreter/promptTranslator.ts';
import type { PromptKey, SummaryKey } from './prompts/locale.ts';
import type { PromptValues } from './prompts/promptValues.ts';
import { type Prompt, renderPrompts, renderSummary } from './prompts/renderPrompts.ts';
import type { AgentRecords } from './records/agentRecords.ts';
import { getSlotDate } from './slots.ts';

export interface DialogueEnvironment {
  dealership: Dealership;
  records: AgentRecords;
  translator: PromptTranslator | null;
}

/** What flows work on during one turn: the state that they change, and the reply that they build. */
export class Dialogue {
  readonly dealership: Dealership;
  readonly records: AgentRecords;
  readonly today: string;
  /** The short fixed phrase that opens the reply. */
  acknowledgement: PromptKey | null = null;
  /** What the reply says before its question. */
  readonly statements: Prompt[] = [];
  /** The reply repeats the disclosure, in the language that the caller has just switched to. */
  needsDisclosure = false;
  /** The last answer was not understood, so the question is asked in other words. */
  isRetry = false;
  /** Set when the reply asks no question. With `keepListening`, the last question stays open. */
  exit: 'end' | 'ringStaff' | 'keepListening' | null = null;

  constructor(
    readonly state: DialogueState,
    private readonly environment: DialogueEnvironment,
    /** The dealership's wall-clock time. */
    readonly now: Slot,
  ) {
    this.dealership = environment.dealership;
    this.records = environment.records;
    this.today = getSlotDate(now);
  }

  findServiceType(serviceTypeId: string | null): ServiceType | undefined {
    return this.dealership.serviceTypes.find(({ id }) => id === serviceTypeId);
  }

  findAppointment(appointmentId: string | null): CallerAppointment | undefined {
    return this.state.caller.appointments.find(({ id }) => id === appointmentId);
  }

  findVehicle(vehicleId: string | null): CallerVehicle | undefined {
    return this.state.caller.vehicles.find(({ id }) => id === vehicleId);
  }

  /** Opens the reply with `key`, unless the reply has already begun. */
  acknowledge(key: PromptKey): void {
    if (this.statements.length === 0) this.acknowledgement ??= key;
  }

  say(key: PromptKey, values?: PromptValues): void {
    this.statements.push({ key, values });
  }

  repeatStatements(): void {
    const { language, lastStatements } = this.state;
    this.statements.push(...lastStatements.filter((statement) => statement.language === language));
  }

  hasSaid(key: PromptKey): boolean {
    return this.statements.some((prompt) => 'key' in prompt && prompt.key === key);
  }

  renderPrompts(prompts: Prompt[]): Promise<AgentReply[]> {
    const { translator } = this.environment;
    return renderPrompts(prompts, { language: this.state.language, today: this.today, translator });
  }

  formatSummary(key: SummaryKey, values: PromptValues = {}): SummarySentence {
    return { key, text: renderSummary(key, values, this.dealership.language, this.today) };
  }

  addSummary(key: SummaryKey, values?: PromptValues): void {
    const sentence = this.formatSummary(key, values);
    this.state.summarySentences = uniqBy([...this.state.summarySentences, sentence], ({ text }) => text);
  }

  /** Removes the latest sentence that has one of `keys`, once later events have made it untrue. */
  removeSummary(...keys: SummaryKey[]): void {
    const { summarySentences } = this.state;
    const index = summarySentences.findLastIndex((sentence) => keys.some((key) => key === sentence.key));
    if (index >= 0) summarySentences.splice(index, 1);
  }

  /** The first reason stands, except that an emergency replaces any other. */
  flagForAttention(reason: AgentAttentionReason): void {
    if (reason === 'emergency' || !this.state.attentionReason) this.state.attentionReason = reason;
  }

  completeTask(): void {
    this.state.task = null;
    this.state.hasCompletedRequest = true;
  }

  endCall(): void {
    this.say('goodbye');
    this.exit = 'end';
  }
}
