import type { Route } from './defineRoute.ts';

export const inviteRoutes: Route[] = [];
