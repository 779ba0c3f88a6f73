import { describe, expect, it } from 'vitest';
import { findRepairStatuses } from '../../../src/services/repairOrders/repairStatus.ts';
import { startTestServer } from '../../support/testServer.ts';
import { createImportTarget } from './importFiles.ts';

const server = await startTestServer();

describe('the repair status for a caller', () => {
  async function importAndFindStatuses(row: object, ageMinutes = 0) {
    const target = await createImportTarget(server);
    await target.importRows(row);
    const [{ id }] = await target.listCustomers();
    return findRepairStatuses(
      server.db,
      target.dealership.id,
      id,
      new Date(server.clock.now().getTime() + ageMinutes * 60_000),
    );
  }

  it('is in progress with the promised time', async () => {
    const statuses = await importAndFindStatuses({ Status: 'Open', Promised: '2027-01-08 15:00' });

    expect(statuses).toMatchObject([{ state: 'inProgress', promisedAt: new Date('2027-01-08T21:00:00Z') }]);
  });

  it('omits a promised time that has passed', async () => {
    expect(await importAndFindStatuses({ Status: 'Open', Promised: '2027-01-08 09:00' })).toMatchObject([
      { promisedAt: null },
    ]);
  });

  it.each([
    ['READY FOR PICKUP', 'ready'],
    ['Not ready', 'inProgress'],
    ['Ready for technician', 'inProgress'],
  ])('reads the source status "%s" as %s', async (status, state) => {
    expect(await importAndFindStatuses({ Status: status })).toMatchObject([{ state }]);
  });

  it('is unknown for a closed order', async () => {
    expect(await importAndFindStatuses({ Status: 'Invoiced' })).toEqual([]);
  });

  it('is unknown for a ready order that was closed long ago', async () => {
    expect(await importAndFindStatuses({ Status: 'Ready', 'Close Date': '2024-05-02' })).toEqual([]);
  });

  it('is unknown after 4 hours', async () => {
    expect(await importAndFindStatuses({ Status: 'Open' }, 241)).toEqual([]);
  });

  it('stays known while imports keep listing the order', async () => {
    const target = await createImportTarget(server);
    await target.importRows({ Status: 'Open' });
    server.clock.setTime('2027-01-09T16:00:00Z');

    await target.importRows({ Status: 'Open' });

    const [{ id }] = await target.listCustomers();
    expect(await findRepairStatuses(server.db, target.dealership.id, id, server.clock.now())).toHaveLength(1);
  });
});
