import type { Dialogue } from '../dialogue.ts';
import { forwardRequest } from './followUp.ts';

export async function tellRepairStatus(dialogue: Dialogue): Promise<void> {
  const { caller } = dialogue.state;
  const statuses = await dialogue.records.findRepairStatuses(caller.customerId);

  for (const { vehicleId, isReady, promisedSlot } of statuses) {
    const vehicle = dialogue.findVehicle(vehicleId);
    if (vehicle && caller.vehicles.length > 1) dialogue.say('aboutVehicle', { vehicle });
    dialogue.say(isReady ? 'repairReady' : 'repairInProgress');
    dialogue.addSummary(isReady ? 'repairReady' : 'repairInProgress');
    if (!isReady && promisedSlot) dialogue.say('repairPromised', { slots: [promisedSlot] });
  }

  // Without a promised time that still lies ahead, only an advisor can say when it will be ready.
  const lacksEstimate = statuses.some(({ isReady, promisedSlot }) => !isReady && !promisedSlot);
  if (statuses.length === 0) dialogue.say('repairStatusUnknown');
  if (statuses.length === 0 || lacksEstimate) {
    dialogue.say('willAskTeam');
    dialogue.addSummary('repairStatusUnknown');
    forwardRequest(dialogue, 'messageTaken');
  }
}
