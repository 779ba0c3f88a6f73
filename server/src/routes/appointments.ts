import type { Route } from './defineRoute.ts';

export const appointmentRoutes: Route[] = [];
