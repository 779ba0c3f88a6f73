import { uniqBy } from 'es-toolkit';
import type { Logger } from 'pino';
import type { Temporal } from 'temporal-polyfill';
import { hasCommand } from '../../commands.ts';
import { interpretUtterance, MAX_UTTERANCE_LENGTH } from '../builtInInterpreter.ts';
import { changesOffer } from '../extractCommands.ts';
import { classifyAnswer } from '../extractors/answer.ts';
import { createNameCommand } from '../extractors/name.ts';
import { hasLanguageEvidence, listLikelyReadings } from '../languageDetection.ts';
import { BUILT_IN_LANGUAGES } from '../phrasebooks.ts';
import type { Command, Interpretation, Interpreter, InterpreterContext } from '../types.ts';
import type { ChatClient } from './chatClient.ts';
import { INTERPRETER_INSTRUCTIONS, type LlmCommand, LlmOutputSchema } from './llmOutput.ts';

function formatDateTime(dateTime: Temporal.PlainDateTime): string {
  return `${dateTime.toLocaleString('en', { weekday: 'long' })} ${dateTime.toString({ smallestUnit: 'minute' })}`;
}

/** The model receives no ids and no customer names. */
function buildInput(utterance: string, context: InterpreterContext): object {
  return {
    now: formatDateTime(context.now),
    serviceTypes: context.serviceTypes.map(({ name }, index) => ({ index, name })),
    questions: context.questions.map(({ phrasings }, index) => ({ index, question: phrasings[0] })),
    vehicles: context.vehicles.map(({ year, make, model }, index) => ({ index, year, make, model })),
    offeredSlots: context.offeredSlots.map((slot, index) => ({ index, start: formatDateTime(slot) })),
    expectedAnswer: context.expectedAnswer,
    utterance,
  };
}

function getItem<Item>(items: Item[], index: number): Item {
  const item = items[index];
  if (item === undefined)
    throw new RangeError(`The LLM returned index ${index} for a list of ${items.length} items`);
  return item;
}

function resolveCommand(command: LlmCommand, utterance: string, context: InterpreterContext): Command {
  switch (command.type) {
    case 'setService':
      return {
        type: 'setService',
        serviceTypeId: command.index === null ? null : getItem(context.serviceTypes, command.index).id,
        notes: command.hasDetails || command.index === null ? utterance : null,
        isAdditional: command.isAdditional,
      };
    case 'selectSlot':
      getItem(context.offeredSlots, command.index);
      return command;
    case 'selectVehicle':
      return { type: 'selectVehicle', vehicleId: getItem(context.vehicles, command.index).id };
    case 'askQuestion':
      return { type: 'askQuestion', questionId: getItem(context.questions, command.index).id };
    case 'setName':
      return createNameCommand(command.name, context.customers);
    default:
      return command;
  }
}

/** The model cannot turn doubt that a phrasebook recognizes, or a "yes, but", into a booking. */
function canConfirm(utterance: string, commands: Command[], context: InterpreterContext): boolean {
  const isHedged = listLikelyReadings(utterance, context).some(
    (reading) => classifyAnswer(reading) === 'unsure',
  );
  return !isHedged && !hasCommand(commands, 'deny') && !changesOffer(commands, context);
}

async function requestInterpretation(
  chatClient: ChatClient,
  utterance: string,
  context: InterpreterContext,
): Promise<Omit<Interpretation, 'risk'>> {
  const output = await chatClient.complete({
    instructions: INTERPRETER_INSTRUCTIONS,
    input: buildInput(utterance, context),
    outputName: 'interpretation',
    outputSchema: LlmOutputSchema,
  });
  const allCommands = uniqBy(output.commands, ({ type }) => type).map((command) =>
    resolveCommand(command, utterance, context),
  );
  const commands = allCommands.filter(({ type }) => {
    if (context.expectedAnswer === 'message') return type === 'reportDanger' || type === 'optOut';
    return type !== 'confirm' || canConfirm(utterance, allCommands, context);
  });
  const language = hasLanguageEvidence(utterance, commands) ? output.language : null;
  return { commands, language, isUnsure: commands.length === 0, isComplete: false };
}

/**
 * Asks the LLM about turns that the built-in interpreter is unsure of, and about every turn in a language that has no
 * phrasebook. When the request fails, the built-in result stands.
 */
export function createLlmInterpreter(chatClient: ChatClient, logger: Logger): Interpreter {
  return {
    async interpret(text, context) {
      const builtInResult = interpretUtterance(text, context);
      const isReliable = !builtInResult.isUnsure && BUILT_IN_LANGUAGES.includes(context.language);
      if (isReliable || hasCommand(builtInResult.commands, 'reportDanger') || text.trim() === '')
        return builtInResult;

      try {
        const llmResult = await requestInterpretation(
          chatClient,
          text.slice(0, MAX_UTTERANCE_LENGTH),
          context,
        );
        // A symptom in which the model finds nothing, danger included, is still booked.
        if (llmResult.isUnsure && hasCommand(builtInResult.commands, 'setService')) return builtInResult;
        return { ...llmResult, risk: builtInResult.risk };
      } catch (error) {
        logger.warn({ err: error }, 'LLM interpretation failed');
        return builtInResult;
      }
    },
  };
}
