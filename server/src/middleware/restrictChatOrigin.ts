import cors from 'cors';
import type { RequestHandler } from 'express';
import { ForbiddenError } from '../errors.ts';
import { IdSchema } from '../schemas/common.ts';
import type { ServiceContext } from '../services/context.ts';
import { isChatOriginAllowed } from '../services/webChat/chatOrigins.ts';

const PREFLIGHT_MAX_AGE_SEC = 3600;

const allowRequestOrigin = cors({ origin: true, methods: ['GET', 'POST'], maxAge: PREFLIGHT_MAX_AGE_SEC });

/** For `/chat/:id`: refuses pages that the dealership has not allowed, and answers CORS for those it has. */
export function restrictChatOrigin(context: ServiceContext): RequestHandler {
  return async (request, response, next) => {
    // A browser omits Origin from a same-origin GET, as when the site proxies this server.
    const pageUrl = request.get('Origin') ?? request.get('Referer') ?? '';
    const dealershipId = IdSchema.safeParse(request.params.id).data;
    const isAllowed =
      dealershipId &&
      URL.canParse(pageUrl) &&
      (await isChatOriginAllowed(context.db, dealershipId, new URL(pageUrl).origin));
    if (!isAllowed) throw new ForbiddenError('Chat is not allowed on this website.');
    allowRequestOrigin(request, response, next);
  };
}
