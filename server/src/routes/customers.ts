import type { Route } from './defineRoute.ts';

export const customerRoutes: Route[] = [];
