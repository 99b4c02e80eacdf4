import {
  BYTES_PER_MEGABYTE,
  DEFAULT_MAX_BODY_BYTES,
  type Endpoint,
} from '@muster/core/api/endpoint';
import { Hono, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { routePath } from 'hono/route';
import { mapToApiError } from './lib/error-mapping';
import { ApiError } from './lib/errors';
import type { Dependencies } from './lib/module';
import type { Route, RouteEnvironment } from './lib/route';

const PREFLIGHT_MAX_AGE_SEC = 7200;

function requireAccess(
  { access }: Endpoint,
  { authenticate }: Dependencies,
): MiddlewareHandler<RouteEnvironment> {
  return async (context, next) => {
    if (access === 'public') return next();

    const accessToken = context.req.header('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    if (!accessToken) throw new ApiError('unauthenticated', 'Sign in to continue.');
    const principal = await authenticate(accessToken);
    if (access === 'subscriber' && !principal.user.subscriptionActive) {
      throw new ApiError('subscription_required', 'This needs an active subscription.');
    }
    context.set('principal', principal);
    return next();
  };
}

function limitBodySize({ maxBodyBytes = DEFAULT_MAX_BODY_BYTES }: Endpoint): MiddlewareHandler {
  function refuseBody(): never {
    const limit = `${maxBodyBytes / BYTES_PER_MEGABYTE} MB`;
    throw new ApiError('payload_too_large', `That is larger than the limit of ${limit}.`);
  }
  const limitChunkedBody = bodyLimit({ maxSize: maxBodyBytes, onError: refuseBody });

  // Node reads no more than `Content-Length`, so only a chunked body has to be counted as a stream.
  return async (context, next) => {
    if (context.req.header('Transfer-Encoding')) return limitChunkedBody(context, next);
    return Number(context.req.header('Content-Length')) > maxBodyBytes ? refuseBody() : next();
  };
}

const setDefaultHeaders: MiddlewareHandler = async (context, next) => {
  await next();
  const { headers } = context.res;
  // Any origin is safe: requests are authorised by bearer token and never by cookie.
  headers.set('Access-Control-Allow-Origin', '*');
  headers.set('Access-Control-Expose-Headers', 'Retry-After');
  headers.set('X-Content-Type-Options', 'nosniff');
  // The HTTP cache of iOS would keep a user's data on disk after sign-out.
  if (!headers.has('Cache-Control')) headers.set('Cache-Control', 'no-store');
};

export function createApp(dependencies: Dependencies, routes: readonly Route[]) {
  const app = new Hono<RouteEnvironment>();
  app.use(setDefaultHeaders);
  // Preflights only: on other requests `cors` makes Hono copy each response body through a stream.
  app.options('*', cors({ maxAge: PREFLIGHT_MAX_AGE_SEC }));

  for (const route of routes) {
    const { endpoint } = route;
    app.on(
      endpoint.method,
      endpoint.path,
      requireAccess(endpoint, dependencies),
      limitBodySize(endpoint),
      (context) => route.handle(context),
    );
  }

  app.notFound(() => new ApiError('not_found', 'There is no such route.').toResponse());
  app.onError((err, context) => {
    if (err instanceof ApiError) return err.toResponse();
    dependencies.logger.error({ err, route: routePath(context) }, 'Request failed');
    return mapToApiError(err).toResponse();
  });
  return app;
}
