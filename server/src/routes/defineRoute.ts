import { uniqBy } from 'es-toolkit';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import { ForbiddenError, ValidationError } from '../errors.ts';
import { readUploadedFile, type UploadedFile, type UploadOptions } from '../middleware/readUploadedFile.ts';
import { authenticateRequest } from '../services/auth/sessions.ts';
import type { Actor } from '../services/context.ts';
import type { RouteContext } from './routeContext.ts';

type Access = 'public' | 'staff' | 'manager';
type OptionalObjectSchema = z.ZodObject | undefined;
type OptionalSchema = z.ZodType | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

/** Everything about a route that openapi.json describes. */
export interface RouteSpecification {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax: `/conversations/:id`. */
  path: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A JSON body, or with `upload` the other multipart fields. */
  body?: z.ZodType;
  /** Makes the request multipart, with one `file` field. */
  upload?: UploadOptions;
  /** A JSON response. Fields that the schema does not name are removed. */
  response?: z.ZodType;
  /** For a response that is not JSON, which the handler writes itself. */
  responseContentType?: string;
  /** Defaults to 200, or to 204 for a route with no response. */
  status?: number;
}

export interface Route extends RouteSpecification {
  status: number;
  handleRequest(context: RouteContext, request: Request, response: Response): Promise<void>;
}

/** The schemas of a route give its validation, its handler's types and its OpenAPI description. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends OptionalObjectSchema = undefined,
  Query extends OptionalObjectSchema = undefined,
  Body extends OptionalSchema = undefined,
  Result extends OptionalSchema = undefined,
  Upload extends UploadOptions | undefined = undefined,
>(
  definition: RouteSpecification & {
    access: RouteAccess;
    params?: Params;
    query?: Query;
    body?: Body;
    upload?: Upload;
    response?: Result;
    handler: NoInfer<
      (input: {
        context: RouteContext;
        actor: RouteAccess extends 'public' ? undefined : Actor;
        params: Parsed<Params>;
        query: Parsed<Query>;
        body: Parsed<Body>;
        file: Upload extends UploadOptions ? UploadedFile : undefined;
        request: Request;
        response: Response;
      }) => Result extends z.ZodType ? Promise<z.input<Result>> | z.input<Result> : Promise<void> | void
    >;
  },
): Route {
  const status = definition.status ?? (definition.response || definition.responseContentType ? 200 : 204);

  async function handleRequest(context: RouteContext, request: Request, response: Response): Promise<void> {
    const actor = await authorizeRequest(context, request, definition.access);
    const params = parseInput(definition.params, request.params);
    const query = parseInput(definition.query, request.query);
    const file = definition.upload && (await readUploadedFile(request, response, definition.upload));
    const body = parseInput(definition.body, request.body ?? {});

    response.status(status);
    // Each value was parsed by the schema that its type derives from, which the compiler cannot follow.
    const input = { context, actor, params, query, body, file, request, response } as Parameters<
      typeof definition.handler
    >[0];
    const result = await Promise.resolve(definition.handler(input));

    if (definition.response) response.json(definition.response.parse(result));
    else if (!definition.responseContentType) response.end();
  }

  return { ...definition, status, handleRequest };
}

async function authorizeRequest(
  context: RouteContext,
  request: Request,
  access: Access,
): Promise<Actor | undefined> {
  if (access === 'public') return undefined;

  const actor = await authenticateRequest(context, request.headers.authorization);
  if (access === 'manager' && actor.role !== 'manager') throw new ForbiddenError();
  return actor;
}

function parseInput(schema: OptionalSchema, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (!result?.error) return result?.data;

  const fieldMessages = result.error.issues.map((issue) => [issue.path.join('.'), issue.message] as const);
  const fields = Object.fromEntries(uniqBy(fieldMessages, ([path]) => path));
  const message = Object.entries(fields)
    .map(([path, fieldMessage]) => (path ? `${path}: ${fieldMessage}` : fieldMessage))
    .join(' ');
  throw new ValidationError('invalid_input', message, { fields });
}
