import { findCommand } from '../commands.ts';
import { findControlIntent } from './extractors/intents.ts';
import { createNameCommand, findName } from './extractors/name.ts';
import { findPhoneNumber } from './extractors/phone.ts';
import { extractSchedule } from './extractors/schedule.ts';
import { extractService } from './extractors/service.ts';
import { findVehicle } from './extractors/vehicle.ts';
import { chooseVehicle } from './extractors/vehicleChoice.ts';
import { maskSpan } from './patterns.ts';
import type { Requests } from './requests.ts';
import type { Command, InterpreterContext } from './types.ts';
import { maskPhrase, normalizeName, type Utterance } from './utterance.ts';

/**
 * Extracts the details of a booking. Each detail is removed before the next is read, so that "Mercedes Domingo" is
 * neither a make nor a Sunday, and the digits of a phone number or a model are not a time.
 */
export function extractDetails(
  fullUtterance: Utterance,
  context: InterpreterContext,
  requests: Requests,
): Command[] {
  const isNameExpected =
    context.expectedAnswer === 'name' && requests.commands.length === 0 && !findControlIntent(fullUtterance);
  const name = findName(fullUtterance, isNameExpected);
  const commands: (Command | null)[] = name ? [createNameCommand(name, context.customers)] : [];
  const utterance = name ? maskPhrase(fullUtterance, normalizeName(name)) : { ...fullUtterance };

  const phoneNumber = findPhoneNumber(utterance.numericText, context.expectedAnswer === 'phone');
  if (phoneNumber) {
    commands.push({ type: 'setPhone', digits: phoneNumber.digits });
    utterance.numericText = maskSpan(utterance.numericText, phoneNumber);
  }

  const vehicleMention = findVehicle(utterance, context);
  if (!requests.claimsVehicle) commands.push(chooseVehicle(vehicleMention?.vehicle, utterance, context));
  if (vehicleMention) utterance.numericText = vehicleMention.remainder;

  // The day of an existing appointment tells which one to cancel. In any other request it is not the new day.
  if (findCommand(requests.commands, 'startFlow')?.flow !== 'cancel') {
    utterance.numericText = utterance.numericText.replace(
      utterance.phrasebook.schedule.existingAppointment,
      '_',
    );
  }

  if (!requests.claimsService) commands.push(extractService(utterance, context));
  if (!requests.claimsSchedule) commands.push(extractSchedule(utterance, context));
  return commands.filter((command) => command !== null);
}
