import { uuidv7 as createOrderedId } from 'uuidv7';
import { MAX_CONTACT_COUNT } from '../../../schemas/customers.ts';
import { getRequiredValue } from '../../../utils/collections.ts';
import {
  type CustomerDetails,
  type ImportedOrder,
  namesCustomer,
  type VehicleDetails,
} from '../importedOrder.ts';
import { couldBeSamePerson, findVehicleAtDate, hasSameName, isSameVehicle } from './matchingRules.ts';

interface Owner extends CustomerDetails {
  id: string;
}

export interface OwnedVehicle extends VehicleDetails {
  id: string;
  customerId: string;
  lastOrderDate: string | null;
}

interface OwnerIds {
  customerId: string | null;
  vehicleId: string | null;
}

function addToIndex<Value>(index: Map<string, Value[]>, key: string | null, value: Value): void {
  if (key === null) return;
  const values = index.get(key) ?? [];
  if (!values.includes(value)) index.set(key, [...values, value]);
}

/** Returns `contacts` itself when it gains nothing. */
function addContacts(contacts: string[], orderContacts: string[]): string[] {
  const newContacts = orderContacts.filter((contact) => !contacts.includes(contact));
  if (newContacts.length === 0 || contacts.length >= MAX_CONTACT_COUNT) return contacts;
  return [...contacts, ...newContacts].slice(0, MAX_CONTACT_COUNT);
}

function hasChanges<Values extends object>(record: NoInfer<Values>, values: Values): boolean {
  for (const key in values) {
    if (record[key] !== values[key]) return true;
  }
  return false;
}

/** Matches a batch of orders to customers and vehicles in memory, and tracks the records that it adds or changes. */
export class OwnerMatcher {
  readonly changedCustomers = new Set<Owner>();
  readonly changedVehicles = new Set<OwnedVehicle>();
  private readonly customersById = new Map<string, Owner>();
  private readonly customersByContact = new Map<string, Owner[]>();
  private readonly vehiclesByVin = new Map<string, OwnedVehicle[]>();
  private readonly vehiclesByCustomerId = new Map<string, OwnedVehicle[]>();

  /** `customers` is ordered best match first, and `vehicles` oldest first. */
  constructor(customers: Owner[], vehicles: OwnedVehicle[]) {
    for (const customer of customers) this.indexCustomer(customer);
    for (const vehicle of vehicles) this.indexVehicle(vehicle);
  }

  /** `currentCustomerId` is the customer that an earlier import gave the order. */
  matchOrder(order: ImportedOrder, currentCustomerId: string | null): OwnerIds {
    const vinVehicles = this.vehiclesByVin.get(order.vehicle.vin ?? '') ?? [];
    if (!namesCustomer(order)) {
      const customerId = findVehicleAtDate(vinVehicles, order.openedAt)?.customerId;
      return customerId
        ? { customerId, vehicleId: this.matchVehicle(customerId, order) }
        : { customerId: null, vehicleId: null };
    }

    const ownerIds = [...vinVehicles.map((vehicle) => vehicle.customerId), currentCustomerId].filter(
      (id) => id !== null,
    );
    const owners = ownerIds.map((id) => getRequiredValue(this.customersById, id));
    const customer = this.findCustomer(order.customer, owners) ?? {
      id: createOrderedId(),
      name: null,
      phones: [],
      emails: [],
    };
    this.completeCustomer(customer, order.customer);
    return { customerId: customer.id, vehicleId: this.matchVehicle(customer.id, order) };
  }

  /** Keeps the match of an earlier import. Its vehicle gets what `order` adds, such as the mileage at closing. */
  keepMatch(order: ImportedOrder, match: OwnerIds): OwnerIds {
    const ownedVehicles = this.vehiclesByCustomerId.get(match.customerId ?? '');
    const vehicle = ownedVehicles?.find(({ id }) => id === match.vehicleId);
    if (vehicle && isSameVehicle(vehicle, order.vehicle)) this.completeVehicle(vehicle, order.vehicle);
    return match;
  }

  private findCustomer(details: CustomerDetails, owners: Owner[]): Owner | undefined {
    const contactMatches = [...details.phones, ...details.emails].flatMap(
      (contact) => this.customersByContact.get(contact) ?? [],
    );
    return (
      contactMatches.find((customer) => hasSameName(customer, details)) ??
      contactMatches.find((customer) => owners.includes(customer)) ??
      contactMatches[0] ??
      owners.findLast((owner) => couldBeSamePerson(owner, details))
    );
  }

  /** Adds what the customer lacks and overwrites nothing. A relative's order on a shared number adds no contacts. */
  private completeCustomer(customer: Owner, details: CustomerDetails): void {
    if (customer.name !== null && details.name !== null && !hasSameName(customer, details)) return;
    const completed = {
      name: customer.name ?? details.name,
      phones: addContacts(customer.phones, details.phones),
      emails: addContacts(customer.emails, details.emails),
    };
    if (!hasChanges(customer, completed)) return;
    this.changedCustomers.add(Object.assign(customer, completed));
    this.indexCustomer(customer);
  }

  /** Finds, completes or adds the customer's vehicle, and returns its id. */
  private matchVehicle(customerId: string, { vehicle: details, openedAt }: ImportedOrder): string | null {
    if (!details.vin && !details.make && !details.model) return null;
    const ownedVehicles = this.vehiclesByCustomerId.get(customerId) ?? [];
    const storedVehicle =
      ownedVehicles.find(({ vin }) => vin !== null && vin === details.vin) ??
      ownedVehicles.find((owned) => isSameVehicle(owned, details));
    const vehicle = storedVehicle ?? { id: createOrderedId(), customerId, lastOrderDate: null, ...details };

    if (storedVehicle) this.completeVehicle(vehicle, details);
    else this.trackChangedVehicle(vehicle);
    if (openedAt > (vehicle.lastOrderDate ?? '')) vehicle.lastOrderDate = openedAt;
    return vehicle.id;
  }

  /** Adds what the vehicle lacks and raises its mileage. */
  private completeVehicle(vehicle: OwnedVehicle, details: VehicleDetails): void {
    const completed = {
      vin: vehicle.vin ?? details.vin,
      year: vehicle.year ?? details.year,
      make: vehicle.make || details.make,
      model: vehicle.model || details.model,
      mileage: (details.mileage ?? 0) > (vehicle.mileage ?? 0) ? details.mileage : vehicle.mileage,
    };
    if (!hasChanges(vehicle, completed)) return;
    this.trackChangedVehicle(Object.assign(vehicle, completed));
  }

  private trackChangedVehicle(vehicle: OwnedVehicle): void {
    this.changedVehicles.add(vehicle);
    this.indexVehicle(vehicle);
  }

  private indexCustomer(customer: Owner): void {
    this.customersById.set(customer.id, customer);
    for (const contact of [...customer.phones, ...customer.emails])
      addToIndex(this.customersByContact, contact, customer);
  }

  private indexVehicle(vehicle: OwnedVehicle): void {
    addToIndex(this.vehiclesByVin, vehicle.vin, vehicle);
    addToIndex(this.vehiclesByCustomerId, vehicle.customerId, vehicle);
  }
}
