import type { Route } from '../../src/routes/defineRoute.ts';
import type { FakeAdapters } from '../../test/fakes/fakeAdapters.ts';
import { simulatorDealershipRoutes } from './dealerships.ts';

export function createSimulatorRoutes(_adapters: FakeAdapters): Route[] {
  return [...simulatorDealershipRoutes];
}
