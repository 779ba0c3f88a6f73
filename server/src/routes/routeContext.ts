import type { ServiceContext } from '../services/context.ts';

/** What a route handler can reach. */
export type RouteContext = ServiceContext;
