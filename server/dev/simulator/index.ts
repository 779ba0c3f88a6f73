import type { Route } from '../../src/routes/defineRoute.ts';
import type { FakeAdapters } from '../../test/fakes/fakeAdapters.ts';
import { createCallRoutes } from './calls.ts';
import { simulatorDealershipRoutes } from './dealerships.ts';
import { createMessagingRoutes } from './messaging.ts';
import { createOutboundDeliveryRoutes } from './outboundDeliveries.ts';
import { simulatorPageRoutes } from './simulatorPage.ts';

export function createSimulatorRoutes(adapters: FakeAdapters): Route[] {
  return [
    ...simulatorDealershipRoutes,
    ...simulatorPageRoutes,
    ...createMessagingRoutes(adapters),
    ...createCallRoutes(adapters.callGateways.trunk),
    ...createOutboundDeliveryRoutes(adapters),
  ];
}
