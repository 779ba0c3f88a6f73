import type { Dialogue } from '../dialogue.ts';
import type { BookingTask, CallerVehicle } from '../dialogueState.ts';
import type { VehicleDescription } from '../interpreter/types.ts';
import { createKeyMenu, createYesNoQuestion, type Question } from '../question.ts';

const MAX_LISTED_VEHICLES = 4;

export function selectVehicle(dialogue: Dialogue, task: BookingTask, vehicleId: string | null): void {
  const vehicle = dialogue.findVehicle(vehicleId);
  if (!vehicle) return;
  task.vehicle = vehicle;
  task.vehicleStep = 'complete';
  dialogue.acknowledge('great');
}

/** Details may come in parts ("a Honda", then "Civic"). A different make or model starts over. */
export function describeVehicle(
  dialogue: Dialogue,
  task: BookingTask,
  { year, make, model }: VehicleDescription,
): void {
  const previous = task.vehicle?.id === null ? task.vehicle : null;
  const isReplacement =
    Boolean(make && previous?.make && make !== previous.make) ||
    Boolean(model && previous?.model && model !== previous.model);
  const base = isReplacement ? null : previous;

  task.vehicle = {
    id: null,
    year: year ?? base?.year ?? null,
    make: make ?? base?.make ?? null,
    model: model ?? base?.model ?? null,
  };
  task.vehicleStep = task.vehicle.model ? 'complete' : 'describe';
  dialogue.acknowledge('gotIt');
}

/** Asks for the vehicle again, without suggesting the one that the caller has just turned down. */
export function clearVehicle(dialogue: Dialogue, task: BookingTask): void {
  task.vehicle = null;
  task.vehicleStep = dialogue.state.caller.vehicles.length > 1 ? 'select' : 'describe';
}

function askForVehicleOnFile(dialogue: Dialogue, task: BookingTask, vehicles: CallerVehicle[]): Question {
  const declineVehicles = (): void => {
    if (task.vehicleStep === 'select') task.vehicleStep = 'describe';
    dialogue.acknowledge('noProblem');
  };
  const [vehicle] = vehicles;
  if (vehicle && vehicles.length === 1) {
    return createYesNoQuestion({
      prompts: [{ key: 'confirmVehicle', values: { vehicle } }],
      onConfirm: () => selectVehicle(dialogue, task, vehicle.id),
      onDeny: declineVehicles,
    });
  }

  return {
    expectedAnswer: 'vehicle',
    prompts: [{ key: 'askWhichVehicle', values: { vehicles } }],
    keypad: createKeyMenu([
      ...vehicles.map((option) => ({
        prompt: { key: 'keyVehicle' as const, values: { vehicle: option } },
        onSelect: () => selectVehicle(dialogue, task, option.id),
      })),
      { prompt: { key: 'keyOtherVehicle' }, onSelect: declineVehicles },
    ]),
    onDeny: declineVehicles,
  };
}

/** The vehicle is optional: a caller who cannot describe it, or has only the keypad, books without one. */
export function askForVehicle(dialogue: Dialogue, task: BookingTask): Question | null {
  const { caller, usesKeypad } = dialogue.state;
  if (task.vehicleStep === 'select' && caller.vehicles.length > 0) {
    return askForVehicleOnFile(dialogue, task, caller.vehicles.slice(0, MAX_LISTED_VEHICLES));
  }

  const skipVehicle = (): void => {
    if (!task.vehicle?.make) task.vehicle = null;
    task.vehicleStep = 'complete';
  };
  if (task.vehicleStep !== 'complete' && usesKeypad) skipVehicle();
  if (task.vehicleStep === 'complete') return null;

  return {
    expectedAnswer: 'vehicle',
    prompts: [{ key: task.vehicle ? 'askVehicleModel' : 'askVehicle' }],
    retryPrompts: [{ key: 'askVehicleAgain' }],
    onDeny: skipVehicle,
    onSkip: skipVehicle,
  };
}
