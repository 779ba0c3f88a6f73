import { type CustomerDetails, getNameKey, type VehicleDetails } from '../importedOrder.ts';

export function hasSameName(customer: CustomerDetails, other: CustomerDetails): boolean {
  if (customer.name === null || other.name === null) return false;
  return customer.name === other.name || getNameKey(customer.name) === getNameKey(other.name);
}

/**
 * Decides whether an order whose phone and email match nobody belongs to the `owner` of its VIN. Anything that
 * points to another person means that the car was resold.
 */
export function couldBeSamePerson(owner: CustomerDetails, details: CustomerDetails): boolean {
  if (owner.name !== null && details.name !== null) return hasSameName(owner, details);
  const hasContact = ({ phones, emails }: CustomerDetails): boolean => phones.length + emails.length > 0;
  return !hasContact(owner) || !hasContact(details);
}

/** Compares vehicles of one customer when one has no VIN, like those that the AI adds during a call. */
export function isSameVehicle(vehicle: VehicleDetails, other: VehicleDetails): boolean {
  if (vehicle.vin !== null && other.vin !== null) return vehicle.vin === other.vin;
  const getDescription = ({ make, model }: VehicleDetails): string =>
    (model || make).toLowerCase().replace(/[\s-]/g, '');
  const isSameYear = vehicle.year === null || other.year === null || vehicle.year === other.year;
  return isSameYear && getDescription(vehicle) === getDescription(other);
}

/**
 * Picks among the records of one VIN, given oldest first. A previous owner gets an order only if they brought the
 * car in on or after its date, so an order after a resale goes to the newest owner.
 */
export function findVehicleAtDate<Vehicle extends { lastOrderDate: string | null }>(
  vehicles: Vehicle[],
  date: string,
): Vehicle | undefined {
  const vehiclesByOwnership = vehicles.toSorted((a, b) =>
    a.lastOrderDate && b.lastOrderDate ? a.lastOrderDate.localeCompare(b.lastOrderDate) : 0,
  );
  return (
    vehiclesByOwnership.find(({ lastOrderDate }) => lastOrderDate !== null && lastOrderDate >= date) ??
    vehiclesByOwnership.at(-1)
  );
}
