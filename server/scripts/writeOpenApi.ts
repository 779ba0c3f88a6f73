import { writeFile } from 'node:fs/promises';
import {
  OpenApiGeneratorV31,
  type ResponseConfig,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import type { Route } from '../src/routes/defineRoute.ts';
import { routes } from '../src/routes/index.ts';
import { ErrorResponseSchema } from '../src/schemas/errors.ts';
import { EventQuerySchema, ServerFrameSchema } from '../src/schemas/events.ts';

const FileFieldSchema = z.object({ file: z.string().meta({ contentMediaType: 'application/octet-stream' }) });

const errorResponse: ResponseConfig = {
  description: 'The error envelope',
  content: { 'application/json': { schema: ErrorResponseSchema } },
};

const eventSocket: RouteConfig = {
  operationId: 'openEventSocket',
  summary: "Opens the WebSocket that carries the dealership's events",
  method: 'get',
  path: '/events',
  'x-access': 'staff',
  request: { query: EventQuerySchema },
  responses: {
    101: {
      description: 'One JSON value per text frame',
      content: { 'application/json': { schema: ServerFrameSchema } },
    },
  },
};

function describeRoute(route: Route): RouteConfig {
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    'x-access': route.access,
    security: route.access === 'public' ? [] : undefined,
    request: { params: route.params, query: route.query, body: describeBody(route) },
    responses: { [route.status]: describeResponse(route), default: errorResponse },
  };
}

function describeBody({ body, upload }: Route): ZodRequestBody | undefined {
  if (upload) {
    return {
      required: true,
      content: { 'multipart/form-data': { schema: body ? FileFieldSchema.and(body) : FileFieldSchema } },
    };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeResponse({ response, responseContentType }: Route): ResponseConfig {
  if (responseContentType)
    return { description: 'Success', content: { [responseContentType]: { schema: z.string() } } };
  return { description: 'Success', content: response && { 'application/json': { schema: response } } };
}

const document = new OpenApiGeneratorV31([
  {
    type: 'component',
    componentType: 'securitySchemes',
    name: 'accessToken',
    component: { type: 'http', scheme: 'bearer' },
  },
  ...[...routes.map(describeRoute), eventSocket].map((route) => ({ type: 'route' as const, route })),
]).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Lanebell API', version: '1' },
  security: [{ accessToken: [] }],
});

await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
