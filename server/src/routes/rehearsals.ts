import type { Route } from './defineRoute.ts';

export const rehearsalRoutes: Route[] = [];
