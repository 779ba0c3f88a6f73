import type { Route } from './defineRoute.ts';

export const deviceRoutes: Route[] = [];
