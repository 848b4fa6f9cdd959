// Serves the app's development entry through Vite, which reloads it as its source changes.
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createServer } from 'vite';
import appConfig from './app/vite.config';

export async function serveAppFromSource() {
  // A port of its own, so that several checkouts can run at once.
  const reloads = createHttpServer().listen(0, '127.0.0.1');
  await once(reloads, 'listening');
  const clientPort = (reloads.address() as AddressInfo).port;

  const vite = await createServer({
    ...appConfig,
    configFile: false,
    logLevel: 'warn',
    server: {
      middlewareMode: true,
      hmr: { server: reloads, clientPort },
      warmup: { clientFiles: ['./browser.tsx'] },
    },
  });
  const handler: RequestHandler = (request, response, next) => {
    // Vite's reloading needs an inline script and a socket.
    response.removeHeader('Content-Security-Policy');
    vite.middlewares(request, response, next);
  };
  return { handler, close: () => vite.close() };
}
