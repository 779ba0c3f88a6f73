import type { Route } from './defineRoute.ts';

export const channelRoutes: Route[] = [];
