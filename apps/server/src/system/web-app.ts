import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

const WEB_BASE_PATH = '/app';
/** Expo puts a content hash in the name of every file under these paths. */
const HASHED_FILE_PATH = /^\/app\/(_expo|assets)\//;

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // react-native-web writes its styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Serves the exported single-page app from `webDirectory` under `/app`. */
export function createWebApp(webDirectory: string): Hono {
  const app = new Hono();
  app.get('/', (context) => context.redirect(`${WEB_BASE_PATH}/`));
  app.get(
    `${WEB_BASE_PATH}/*`,
    // An OAuth pop-up must keep its opener in order to report its result.
    secureHeaders({
      contentSecurityPolicy: CONTENT_SECURITY_POLICY,
      crossOriginOpenerPolicy: false,
    }),
    async (context, next) => {
      await next();
      const isImmutable = context.res.ok && HASHED_FILE_PATH.test(context.req.path);
      context.header('Cache-Control', isImmutable ? 'max-age=31536000, immutable' : 'max-age=60');
    },
    serveStatic({
      root: webDirectory,
      precompressed: true,
      rewriteRequestPath: (path) =>
        HASHED_FILE_PATH.test(path) || path.endsWith('.ico')
          ? path.slice(WEB_BASE_PATH.length)
          : '/index.html',
    }),
  );
  return app;
}
