import type { InternalAxiosRequestConfig } from 'axios';
import { buildDealership, buildProfile, createUuid } from './factories';
import { createFakeEventServer } from './fakeEventServer';
import { defaultHandlers } from './handlers';
import {
  FakeApiError,
  type FakeRecords,
  type FakeRequest,
  type Handler,
  type Handlers,
} from './handlers/types';

export { FakeApiError };

export const TEST_PASSWORD = 'correct-password';

/** `noResponse` drops the request; `lostResponse` handles it and drops the response. */
type Failure = FakeApiError | 'noResponse' | 'lostResponse';

export type FakeApi = ReturnType<typeof createFakeApi>;

function cloneJson<T>(value: T): T {
  return JSON.parse(JSON.stringify(value ?? null));
}

/** A route without parameters takes precedence, so "/conversations/counts" is not read as an id. */
function findRoute(routes: string[], requestLine: string) {
  if (routes.includes(requestLine)) return { route: requestLine, params: {} };
  for (const route of routes) {
    const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
    if (match) return { route, params: { ...match.groups } };
  }
  return { route: requestLine, params: {} };
}

/** The in-memory API. It holds records and fails on request, and repeats no business rule. */
export function createFakeApi(initialRecords: Partial<FakeRecords> = {}) {
  const records: FakeRecords = cloneJson({
    profile: buildProfile(),
    dealership: buildDealership(),
    staffMembers: [],
    conversations: [],
    messages: [],
    savedReplies: [],
    ...initialRecords,
  });
  const state = { isReachable: true, acceptsSockets: true };
  const tokens = { accessToken: createUuid(), refreshToken: createUuid() };
  const requests: (FakeRequest & { route: string })[] = [];
  const failuresByRoute = new Map<string, Failure[]>();
  const handlers: Handlers = {
    ...defaultHandlers,
    'GET /health': () => ({ status: 'ok' }),
    'POST /auth/logout': () => null,
    'POST /auth/login'({ body }) {
      const isValid = body.email === records.profile.email && body.password === TEST_PASSWORD;
      if (!isValid) throw new FakeApiError(401, 'invalid_credentials');
      return { ...tokens, user: records.profile };
    },
    'POST /auth/refresh'({ body }) {
      if (body.refreshToken !== tokens.refreshToken) throw new FakeApiError(401, 'unauthenticated');
      return Object.assign(tokens, { accessToken: createUuid(), refreshToken: createUuid() });
    },
  };

  async function handleRequest(requestLine: string, authorization: unknown, { query = {}, body = {} } = {}) {
    if (!state.isReachable) throw new Error('The server is unreachable');
    const { route, params } = findRoute(Object.keys(handlers), requestLine);
    requests.push({ route, params, query, body });
    const failure = failuresByRoute.get(route)?.shift();
    const isPublic = / \/(auth|health)\b/.test(route);

    try {
      if (failure === 'noResponse') throw new Error('The request was dropped');
      if (failure instanceof FakeApiError) throw failure;
      if (!isPublic && authorization !== `Bearer ${tokens.accessToken}`)
        throw new FakeApiError(401, 'unauthenticated');
      if (!handlers[route]) throw new FakeApiError(404, 'not_found');
      const data = cloneJson(await handlers[route]({ params, query, body }, records));
      if (failure === 'lostResponse') throw new Error('The response was dropped');
      return { status: 200, data };
    } catch (error) {
      if (error instanceof FakeApiError) return { status: error.status, data: error.body };
      throw error;
    }
  }

  const eventServer = createFakeEventServer((accessToken) => {
    if (!state.isReachable || !state.acceptsSockets) return 1006;
    return accessToken === tokens.accessToken ? null : 4401;
  });

  return {
    ...eventServer,
    records,
    state,
    tokens,
    handleRequest,
    async httpAdapter(config: InternalAxiosRequestConfig) {
      const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
      const input = { query: cloneJson(config.params ?? {}), body: JSON.parse(config.data ?? '{}') };
      return {
        ...(await handleRequest(requestLine, config.headers.Authorization, input)),
        statusText: '',
        headers: {},
        config,
      };
    },
    setHandler(route: string, handler: Handler) {
      handlers[route] = handler;
    },
    /** Applies one of `failures` to each of the next requests to `route`. */
    failRequests: (route: string, ...failures: Failure[]) => void failuresByRoute.set(route, failures),
    getRequests: (route: string) => requests.filter((request) => request.route === route),
    expireAccessToken: () => void Object.assign(tokens, { accessToken: createUuid() }),
    revokeSession: () =>
      void Object.assign(tokens, { accessToken: createUuid(), refreshToken: createUuid() }),
  };
}
