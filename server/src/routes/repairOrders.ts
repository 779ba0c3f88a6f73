import type { Route } from './defineRoute.ts';

export const repairOrderRoutes: Route[] = [];
