import type { Logger } from 'pino';
import { sanitizeText } from '../services/messages/sanitizeText.ts';
import type { Clock } from '../utils/clock.ts';
import type { AgentOutcome, AgentResponse, AgentSession, AgentTurn } from './agentSession.ts';
import { Dialogue, type DialogueEnvironment } from './dialogue.ts';
import type { DialogueState } from './dialogueState.ts';
import { greetCaller } from './flows/greeting.ts';
import { getNextQuestion } from './flows/nextQuestion.ts';
import { interpretUtterance } from './interpreter/builtInInterpreter.ts';
import type { Interpreter } from './interpreter/types.ts';
import { getOutcome } from './outcome.ts';
import type { Question } from './question.ts';
import { toSlot } from './slots.ts';
import { handleDigit } from './turns/digitTurn.ts';
import { handleRecognizerFailure, handleSilence, handleUnintelligibleSpeech } from './turns/recovery.ts';
import { buildResponse } from './turns/response.ts';
import { buildInterpreterContext, handleText } from './turns/textTurn.ts';

export interface SessionEnvironment extends DialogueEnvironment {
  interpreter: Interpreter;
  clock: Clock;
  logger: Logger;
}

export class DialogueSession implements AgentSession {
  /** The open question, as `isCompleteAnswer` needs it between turns. */
  private question: Question | null = null;

  constructor(
    private readonly environment: SessionEnvironment,
    private readonly state: DialogueState,
  ) {}

  async start(): Promise<AgentResponse> {
    const dialogue = this.createDialogue();
    this.question = await getNextQuestion(dialogue);
    greetCaller(dialogue, this.question);
    return buildResponse(dialogue, this.question);
  }

  async handleTurn(turn: AgentTurn): Promise<AgentResponse> {
    try {
      const dialogue = this.createDialogue();
      await this.applyTurn(dialogue, turn);
      if (!dialogue.exit) this.question = await getNextQuestion(dialogue);
      return await buildResponse(dialogue, this.question);
    } catch (error) {
      this.environment.logger.error({ err: error, turnType: turn.type }, 'Agent turn failed');
      return this.endAfterError();
    }
  }

  isCompleteAnswer(text: string): boolean {
    const { question } = this;
    const isDictation = question?.expectedAnswer === 'message' || question?.expectedAnswer === 'phone';
    if (!question || question.isBinding || isDictation) return false;
    return interpretUtterance(text, buildInterpreterContext(this.createDialogue(), question)).isComplete;
  }

  getOutcome(): AgentOutcome {
    return getOutcome(this.createDialogue());
  }

  private createDialogue(): Dialogue {
    const { clock, dealership } = this.environment;
    return new Dialogue(this.state, this.environment, toSlot(clock.now(), dealership.timezone));
  }

  /** The open question is derived again, so that its handlers add to this turn's reply. */
  private async applyTurn(dialogue: Dialogue, turn: AgentTurn): Promise<void> {
    if (turn.type !== 'silence') {
      this.state.silenceCount = 0;
      this.state.holdSilenceCount = 0;
    }

    switch (turn.type) {
      case 'text': {
        // The caller's words reach appointment notes, the summary and the LLM endpoint.
        const text = sanitizeText(turn.text.trim());
        const question = await getNextQuestion(dialogue);
        const context = buildInterpreterContext(dialogue, question);
        const interpretation = await this.environment.interpreter.interpret(text, context);
        return handleText(dialogue, question, { ...turn, text }, interpretation);
      }
      case 'digit':
        return handleDigit(dialogue, await getNextQuestion(dialogue), turn.digit);
      case 'silence':
        return handleSilence(dialogue, await getNextQuestion(dialogue));
      case 'unintelligible':
        return handleUnintelligibleSpeech(dialogue, await getNextQuestion(dialogue));
      case 'recognizerUnavailable':
        return handleRecognizerFailure(dialogue);
      case 'staffUnavailable':
        return dialogue.say('staffBusy');
      case 'takeover':
        dialogue.exit = 'keepListening';
        return dialogue.say('connecting');
      case 'timeLimit':
        dialogue.say('timeLimit');
        dialogue.addSummary('timeLimit');
        return endWithCallback(dialogue);
    }
  }

  private endAfterError(): Promise<AgentResponse> {
    const dialogue = this.createDialogue();
    dialogue.say('systemError');
    dialogue.addSummary('systemError');
    endWithCallback(dialogue);
    return buildResponse(dialogue, null);
  }
}

function endWithCallback(dialogue: Dialogue): void {
  dialogue.flagForAttention('callbackRequested');
  dialogue.say(dialogue.state.phone ? 'callbackRequested' : 'cannotCallBack');
  dialogue.endCall();
}
