// The Express application: the API below /api, and the site everywhere else.
import compression from 'compression';
import express, { type RequestHandler } from 'express';
import type { ServerContext } from './context';
import { answerError, answerUnknownPath } from './middleware/errors';
import { securityHeaders } from './middleware/securityHeaders';
import { handleRoute } from './middleware/serve';
import { apiRoutes } from './routes';
import { withOpenApi } from './routes/openApi';

export function buildApp(context: ServerContext, site: RequestHandler[]) {
  const app = express();
  app.set('trust proxy', context.settings.PROXY_COUNT);
  app.disable('etag');
  app.use(securityHeaders(context.settings), compression({ threshold: 4096 }));
  for (const route of withOpenApi(apiRoutes)) {
    const { method, path } = route.endpoint;
    app[method](`/api${path}`, handleRoute(context, route));
  }
  app.use('/api', answerUnknownPath);
  app.use(...site, answerUnknownPath);
  app.use(answerError(context.log));
  return app;
}
