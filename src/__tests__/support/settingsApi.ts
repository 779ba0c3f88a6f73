import type { Dealership } from '../../api/generated';
import { buildDealership } from './factories';
import { createFakeApi, FakeApiError } from './fakeApi';

/** The in-memory API with the manager's settings routes. */
export function createSettingsApi(settings: Partial<Dealership> = {}) {
  const api = createFakeApi({ dealership: buildDealership(settings) });
  const { records } = api;

  function storeSettings(changes: Partial<Dealership>) {
    records.dealership = { ...records.dealership, ...changes, version: records.dealership.version + 1 };
    return records.dealership;
  }

  api.setHandler('GET /dealership/available-languages', () => ({ languages: ['en', 'es', 'fr'] }));
  api.setHandler('PUT /dealership', ({ body }) => {
    if (body.version !== records.dealership.version) throw new FakeApiError(409, 'version_conflict');
    return storeSettings(body);
  });
  return { ...api, saveAsOtherManager: storeSettings };
}
