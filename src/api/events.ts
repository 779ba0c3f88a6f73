import type { ServerFrame } from './generated';

/** The frames that the server stores and replays on resume. */
export type ServerEvent = Extract<ServerFrame, { id: number }>;
