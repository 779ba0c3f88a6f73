import type { Route } from './defineRoute.ts';

export const chatRoutes: Route[] = [];
