import type { Route } from './defineRoute.ts';

export const vehicleRoutes: Route[] = [];
