import type { Response } from 'express';
import { z } from 'zod';
import { LinkTokenSchema } from '../schemas/auth.ts';
import { IdParamsSchema } from '../schemas/common.ts';
import { renderActionPage } from '../templates/actionPage.ts';
import { defineRoute } from './defineRoute.ts';

/** These pages never read or consume a token, because mail scanners fetch links. */
export const linkPageRoutes = [
  defineRoute({
    operationId: 'getTokenLinkPage',
    summary: 'The web page that passes an emailed sign-in link or invite on to the app',
    method: 'get',
    path: '/open/:linkType',
    access: 'public',
    params: z.object({ linkType: z.enum(['sign-in', 'invite']) }),
    query: LinkTokenSchema,
    responseContentType: 'text/html',
    handler: ({ params, query, response }) =>
      sendLinkPage(response, `${params.linkType}?token=${encodeURIComponent(query.token)}`),
  }),
  defineRoute({
    operationId: 'getConversationLinkPage',
    summary: 'The web page that passes an emailed alert on to the app',
    method: 'get',
    path: '/open/conversations/:id',
    access: 'public',
    params: IdParamsSchema,
    responseContentType: 'text/html',
    handler: ({ params, response }) => sendLinkPage(response, `conversations/${params.id}`),
  }),
];

function sendLinkPage(response: Response, appPath: string): void {
  response.send(
    renderActionPage({
      title: 'Continue in the app',
      message: 'This link opens in Lanebell on your phone.',
      actionLabel: 'Open Lanebell',
      actionUrl: `lanebell://${appPath}`,
      footnote: 'Nothing happens? Install the app, then open the email again on that phone.',
    }),
  );
}
