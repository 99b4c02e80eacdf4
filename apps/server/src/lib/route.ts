import type { User } from '@muster/core/accounts/user';
import type { Endpoint, EndpointOutput, ParsedEndpointInput } from '@muster/core/api/endpoint';
import { formatValidationError } from '@muster/core/lib/schemas';
import type { Context } from 'hono';
import type { z } from 'zod';
import { ApiError } from './errors';

/** The verified caller of a request. */
export interface Principal {
  user: User;
  sessionId: string;
  /** The user's change counter and its epoch, as the request began. */
  revision: number;
  epoch: string;
}

export interface RouteEnvironment {
  Variables: { principal: Principal | undefined };
}

export interface Route {
  endpoint: Endpoint;
  handle(context: Context<RouteEnvironment>): Promise<Response>;
}

type HandlerInput<E extends Endpoint> = ParsedEndpointInput<E> &
  (E['access'] extends 'public' ? unknown : Principal) & { context: Context };

type HandlerResult<E extends Endpoint> = E['response'] extends 'raw'
  ? Response
  : EndpointOutput<E> | Response;

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', formatValidationError(result.error));
  return result.data;
}

async function readBody({ req: request }: Context, schema: z.ZodType | 'binary') {
  if (schema === 'binary') return new Uint8Array(await request.arrayBuffer());
  const json: unknown = await request.json().catch(() => {
    throw new ApiError('invalid_request', 'The request body is not valid JSON.');
  });
  return parseInput(schema, json);
}

/** Binds `handler` to an endpoint of the contract, which validates its input and types its output. */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handler: (input: HandlerInput<E>) => HandlerResult<E> | Promise<HandlerResult<E>>,
): Route {
  return {
    endpoint,
    async handle(context) {
      const input = {
        ...context.get('principal'),
        context,
        params: endpoint.params && parseInput(endpoint.params, context.req.param()),
        query: endpoint.query && parseInput(endpoint.query, context.req.query()),
        body: endpoint.body && (await readBody(context, endpoint.body)),
      };
      const result = await handler(input as unknown as HandlerInput<E>);

      if (endpoint.response === 'raw' || result instanceof Response) return result as Response;
      if (endpoint.response === undefined) return context.body(null, 204);
      return Response.json(result, { status: endpoint.statuses?.[0] ?? 200 });
    },
  };
}
