import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger, SerializedRequest, SerializedResponse } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.ts';

/** Logs no query string, header or body, since those hold search text, tokens and messages. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    autoLogging: { ignore: (request) => request.url === '/health' },
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, url }: SerializedRequest) => ({ id, method, path: url.split('?')[0] }),
      res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
      err: serializeError,
    },
  });
}
