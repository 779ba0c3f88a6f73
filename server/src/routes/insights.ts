import type { Route } from './defineRoute.ts';

export const insightRoutes: Route[] = [];
