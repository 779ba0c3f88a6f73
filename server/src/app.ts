import express, { type Express } from 'express';
import helmet from 'helmet';
import { NotFoundError } from './errors.ts';
import { handleError } from './middleware/handleError.ts';
import { logRequests } from './middleware/logRequests.ts';
import { restrictChatOrigin } from './middleware/restrictChatOrigin.ts';
import type { Route } from './routes/defineRoute.ts';
import type { RouteContext } from './routes/routeContext.ts';

const MAX_JSON_BODY_SIZE = '256kb';

export function createApp(context: RouteContext, routes: Route[]): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(logRequests(context.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    // Responses hold customer data, which must not outlive a sign-out in an HTTP cache.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use('/chat/:id', restrictChatOrigin(context));
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));

  for (const route of routes) {
    app[route.method](route.path, (request, response) => route.handleRequest(context, request, response));
  }

  app.use((_request, _response, next) => next(new NotFoundError('Route')));
  app.use(handleError);
  return app;
}
