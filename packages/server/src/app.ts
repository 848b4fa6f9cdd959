// The Express application: the API below /api, and the site everywhere else.
import compression from 'compression';
import express, { type RequestHandler } from 'express';
import type { ServerContext } from './context';
import { answerError, answerUnknownPath } from './middleware/errors';
import { securityHeaders } from './middleware/securityHeaders';
import { COMPRESS_FROM_BYTES } from './middleware/sendJson';
import { handleRoute } from './middleware/serve';
import { apiRoutes } from './http';
import { withOpenApi } from './http/openApi';

const compress = compression({ threshold: COMPRESS_FROM_BYTES });

export function buildApp(context: ServerContext, site: RequestHandler[]) {
  const app = express();
  // eslint-disable-next-line words/untranslated -- A setting of Express.
  app.set('trust proxy', context.settings.PROXY_COUNT);
  app.disable('etag');
  app.use(securityHeaders(context.settings));
  for (const route of withOpenApi(apiRoutes)) {
    const { method, path, produces } = route.endpoint;
    app[method](
      `/api${path}`,
      produces ? compress : [],
      handleRoute(context, route)
    );
  }
  app.use('/api', answerUnknownPath);
  app.use(compress, ...site, answerUnknownPath);
  app.use(answerError(context.log));
  return app;
}
