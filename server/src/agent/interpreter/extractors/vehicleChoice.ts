import { findMatch } from '../patterns.ts';
import type { Command, InterpreterContext, VehicleDescription } from '../types.ts';
import type { Utterance } from '../utterance.ts';
import { findOptionIndex } from './options.ts';
import { getVehicleKey, matchVehicleNames } from './vehicle.ts';

/** A name on file may carry a trim level or be abbreviated: "Accord EX-L", "CHEV". */
function isSameName(spokenName: string | null, storedName: string | null): boolean {
  if (spokenName === null || storedName === null) return true;
  const [spokenKey, storedKey] = [getVehicleKey(spokenName), getVehicleKey(storedName)];
  return storedKey.startsWith(spokenKey) || spokenKey.startsWith(storedKey);
}

function fitsDescription(stored: VehicleDescription, spoken: VehicleDescription): boolean {
  const isSameYear = spoken.year === null || stored.year === null || spoken.year === stored.year;
  return (
    isSameYear &&
    (spoken.model ? isSameName(spoken.model, stored.model) : isSameName(spoken.make, stored.make))
  );
}

/** Covers models on file that the catalog does not list. */
function isModelNamed({ model }: VehicleDescription, { numericText, phrasebook }: Utterance): boolean {
  const match = model && getVehicleKey(model) ? findMatch(numericText, matchVehicleNames([model])) : null;
  return match !== null && !phrasebook.intents.negationPrefix.test(numericText.slice(0, match.start));
}

/** Finds a choice by age: "the older one". */
function findIndexByAge({ text, phrasebook }: Utterance, vehicles: VehicleDescription[]): number | null {
  const years = vehicles.flatMap(({ year }) => year ?? []);
  if (new Set(years).size < vehicles.length || vehicles.length < 2) return null;
  if (phrasebook.identity.olderVehicle.test(text)) return years.indexOf(Math.min(...years));
  return phrasebook.identity.newerVehicle.test(text) ? years.indexOf(Math.max(...years)) : null;
}

/** Selects the vehicle on file that the caller means, or else passes on the `spoken` description. */
export function chooseVehicle(
  spoken: VehicleDescription | undefined,
  utterance: Utterance,
  context: InterpreterContext,
): Command | null {
  const { vehicles, expectedAnswer } = context;
  if (!spoken && expectedAnswer !== 'vehicle') return null;

  const optionIndex = findOptionIndex(utterance, vehicles.length) ?? findIndexByAge(utterance, vehicles);
  const [vehicle, ...otherVehicles] = vehicles.filter((stored, index) =>
    spoken ? fitsDescription(stored, spoken) : index === optionIndex || isModelNamed(stored, utterance),
  );
  if (vehicle && otherVehicles.length === 0) return { type: 'selectVehicle', vehicleId: vehicle.id };
  return spoken ? { type: 'setVehicle', ...spoken } : null;
}
