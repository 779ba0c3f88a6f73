import { readFileSync } from 'node:fs';
import { asc, eq } from 'drizzle-orm';
import { customers } from '../../../src/db/schema/customers.ts';
import { repairOrders } from '../../../src/db/schema/repairOrders.ts';
import { vehicles } from '../../../src/db/schema/vehicles.ts';
import { importRepairOrders } from '../../../src/services/repairOrders/importRepairOrders.ts';
import { createTestDealership } from '../../support/dealerships.ts';
import type { TestServer } from '../../support/testServer.ts';

export const VIN = '1HGCM82633A004352';

const DEFAULT_ROW = {
  'RO Number': 'R1',
  'Open Date': '2024-05-02',
  'Close Date': '',
  Status: 'Closed',
  Promised: '',
  Customer: 'Marcus Bell',
  Phone: '312-555-0117',
  Email: '',
  VIN,
  Year: '2003',
  Make: 'Honda',
  Model: 'Accord',
  Mileage: '',
  Description: 'Oil change',
  Amount: '69.95',
};

type RowOverrides = Partial<typeof DEFAULT_ROW>;

/** Returns a CSV file with one row per argument, each a closed oil change for Marcus Bell unless overridden. */
export function createCsv(...rows: RowOverrides[]) {
  const cells = [Object.keys(DEFAULT_ROW), ...rows.map((row) => Object.values({ ...DEFAULT_ROW, ...row }))];
  return Buffer.from(cells.map((row) => row.map((cell) => `"${cell}"`).join(',')).join('\n'));
}

export function readFixture(fileName: string) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));
}

/** Creates a dealership, with functions that import into it and list its records. */
export async function createImportTarget(server: TestServer, overrides = {}) {
  const dealership = await createTestDealership(server, overrides);
  const selectRows = (table) => server.db.select().from(table).where(eq(table.dealershipId, dealership.id));
  const importFile = (content: Buffer, options = {}) =>
    importRepairOrders(server.context, dealership, { fileName: 'orders.csv', content, ...options });

  async function createCustomer(input: object, vehicle?: object) {
    const { body } = await dealership.advisor.api.post('/customers').send(input).expect(201);
    if (vehicle)
      await dealership.advisor.api.post(`/customers/${body.id}/vehicles`).send(vehicle).expect(201);
    return body.id;
  }

  return {
    dealership,
    createCustomer,
    importFile,
    importRows: (...rows: RowOverrides[]) => importFile(createCsv(...rows)),
    listOrders: () => selectRows(repairOrders).orderBy(asc(repairOrders.roNumber)),
    listCustomers: () => selectRows(customers).orderBy(asc(customers.name)),
    listVehicles: () => selectRows(vehicles).orderBy(asc(vehicles.id)),
  };
}
