import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { PlatformServices } from '../platform';
import { zErrorResponse } from './generated/zod.gen';
import { createNetworkError, parseRequestError, RequestError } from './requestError';
import type { TokenManager } from './tokenManager';

const REQUEST_TIMEOUT_MS = 20_000;

/** The response schema of a route that answers 204. */
export const NoContentSchema = z.unknown().transform((): void => undefined);

export interface RawResponse {
  status: number;
  data: unknown;
}

type Transport = (headers: Record<string, string>) => Promise<RawResponse>;
type RequestWithBody = <T>(path: string, schema: z.ZodType<T>, body?: object) => Promise<T>;

/** Each method validates the response with `schema` and rejects with a RequestError. */
export interface HttpClient {
  get: <T>(path: string, schema: z.ZodType<T>, params?: object) => Promise<T>;
  post: RequestWithBody;
  put: RequestWithBody;
  patch: RequestWithBody;
  delete: (path: string, params?: object) => Promise<void>;
  /** Applies the same authorization and error handling to another transport, such as a file transfer. */
  send: <T>(transport: Transport, schema: z.ZodType<T>) => Promise<T>;
}

interface SessionOptions {
  tokenManager: TokenManager;
  onForbidden: () => void;
  onResponse: () => void;
  onNetworkError: () => void;
}

/** A reverse proxy answers this way when it cannot reach the API. */
function isProxyFailure({ status, data }: RawResponse): boolean {
  return [502, 503, 504].includes(status) && !zErrorResponse.safeParse(data).success;
}

/** Without `session`, the client sends no token and serves the public routes. */
export function createHttpClient(platform: PlatformServices, session?: SessionOptions): HttpClient {
  const axiosInstance = axios.create({
    baseURL: platform.serverUrl,
    adapter: platform.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    validateStatus: null,
  });

  async function sendOnce(transport: Transport, accessToken?: string): Promise<RawResponse> {
    const headers: Record<string, string> = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    const response = await transport(headers).catch(() => null);
    if (!response || isProxyFailure(response)) {
      session?.onNetworkError();
      throw createNetworkError();
    }
    session?.onResponse();
    return response;
  }

  async function sendAuthorized(transport: Transport, tokenManager: TokenManager): Promise<RawResponse> {
    const accessToken = tokenManager.getAccessToken();
    const response = await sendOnce(transport, accessToken);
    if (response.status !== 401) return response;

    const retryResponse = await sendOnce(transport, await tokenManager.refreshAccessToken(accessToken));
    if (retryResponse.status === 401) tokenManager.expireSession();
    return retryResponse;
  }

  async function send<T>(transport: Transport, schema: z.ZodType<T>): Promise<T> {
    const { status, data } = await (session
      ? sendAuthorized(transport, session.tokenManager)
      : sendOnce(transport));
    if (status === 403) session?.onForbidden();
    if (status >= 300) throw parseRequestError(status, data);

    const result = schema.safeParse(data);
    if (!result.success) throw new RequestError(status, 'invalid_response', z.prettifyError(result.error));
    return result.data;
  }

  function request<T>(config: AxiosRequestConfig, schema: z.ZodType<T>): Promise<T> {
    return send((headers) => axiosInstance.request({ ...config, headers }), schema);
  }

  return {
    get: (url, schema, params) => request({ method: 'GET', url, params }, schema),
    post: (url, schema, data) => request({ method: 'POST', url, data }, schema),
    put: (url, schema, data) => request({ method: 'PUT', url, data }, schema),
    patch: (url, schema, data) => request({ method: 'PATCH', url, data }, schema),
    delete: (url, params) => request({ method: 'DELETE', url, params }, NoContentSchema),
    send,
  };
}
