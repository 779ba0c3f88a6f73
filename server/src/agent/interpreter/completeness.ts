import { FULL_PHONE_DIGIT_COUNT } from './extractors/phone.ts';
import type { Command, InterpreterContext } from './types.ts';
import { isUnfinished, type Utterance } from './utterance.ts';

/** Tests whether callers usually stop after `command`. A bare "no" or a first name tends to be continued. */
function endsTurn(command: Command, { expectedAnswer }: InterpreterContext): boolean {
  switch (command.type) {
    case 'greet':
    case 'wait':
      return false;
    case 'confirm':
      return expectedAnswer === 'confirmation' || expectedAnswer === 'slot';
    case 'deny':
      return expectedAnswer === 'request';
    case 'setSchedule':
      return command.time !== undefined || command.shift !== undefined;
    case 'setName':
      return expectedAnswer === 'name' && command.name.includes(' ');
    case 'selectCustomer':
      return expectedAnswer === 'name';
    case 'setVehicle':
      return expectedAnswer !== 'request' && command.model !== null;
    case 'selectVehicle':
      return expectedAnswer !== 'request';
    case 'setPhone':
      return (
        expectedAnswer === 'phone' && command.digits.replace(/^\+?1/, '').length === FULL_PHONE_DIGIT_COUNT
      );
    default:
      return true;
  }
}

export function isCompleteAnswer(
  utterance: Utterance,
  commands: Command[],
  context: InterpreterContext,
): boolean {
  return !isUnfinished(utterance) && commands.some((command) => endsTurn(command, context));
}
