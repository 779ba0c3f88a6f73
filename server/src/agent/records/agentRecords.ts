import type { Caller, CallerVehicle, Slot } from '../dialogueState.ts';

export interface SlotQuery {
  serviceTypeId: string;
  /** Inclusive dates, as "YYYY-MM-DD". */
  from: string;
  to: string;
  /** The appointment being moved, which does not count against capacity. */
  excludedAppointmentId?: string;
}

export interface BookingRequest {
  customerId: string;
  vehicleId: string | null;
  serviceTypeId: string;
  slot: Slot;
  notes: string;
}

export interface RepairStatus {
  vehicleId: string | null;
  isReady: boolean;
  /** Null when no time was promised, or that time has passed. */
  promisedSlot: Slot | null;
}

/** Everything that flows read and write. A live call uses the services, and a rehearsal writes nothing. */
export interface AgentRecords {
  loadCaller(customerId: string): Promise<Caller>;
  storeCallerName(customerId: string, name: string): Promise<void>;
  storeCallerLanguage(customerId: string, language: string): Promise<void>;
  /** Stores a number that the caller spoke. Returns false, and stores nothing, when another customer has it. */
  storeCallerPhone(customerId: string, phone: string): Promise<boolean>;
  /** Returns the new vehicle's id. */
  createVehicle(customerId: string, vehicle: CallerVehicle): Promise<string>;
  /** Returns future slots with free capacity, ascending. */
  findOpenSlots(query: SlotQuery): Promise<Slot[]>;
  /** Returns the appointment's id, or null when the slot is no longer open. */
  bookAppointment(request: BookingRequest): Promise<string | null>;
  /** Returns false when the slot is no longer open. */
  rescheduleAppointment(appointmentId: string, slot: Slot): Promise<boolean>;
  cancelAppointment(appointmentId: string): Promise<void>;
  addAppointmentNote(appointmentId: string, note: string): Promise<void>;
  /** Returns the repairs whose status is recent enough to tell a caller. */
  findRepairStatuses(customerId: string): Promise<RepairStatus[]>;
  /** False when the number is not the customer's or has opted out, or when texting is not connected. */
  canText(customerId: string, phone: string): Promise<boolean>;
  sendText(customerId: string, body: string): Promise<void>;
  /** Returns false, and changes nothing, when the number is not the customer's. */
  optOutOfTexts(customerId: string, phone: string): Promise<boolean>;
}
