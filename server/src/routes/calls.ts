import type { Route } from './defineRoute.ts';

export const callRoutes: Route[] = [];
