// The built browser app. Every screen's address answers with its one page.
import { join } from 'node:path';
import express, { type RequestHandler } from 'express';
import serveCompressed from 'express-static-gzip';

// A link at the end of a sentence may keep its full stop, which is no extension.
const namesFile = (path: string) => /\.\w+$/.test(path);

/** The build names each after its content, and puts compressed copies beside it. */
const serveAssets = (folder: string) =>
  serveCompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: { immutable: true, maxAge: '1y' },
  });

export const serveWebApp = (folder: string): RequestHandler[] => [
  express.Router().use('/assets', serveAssets(join(folder, 'assets'))),
  express.static(folder, {
    setHeaders: response => response.setHeader('Cache-Control', 'no-cache'),
  }),
  (request, response, next) => {
    const isScreen =
      ['GET', 'HEAD'].includes(request.method) && !namesFile(request.path);
    if (!isScreen) return next();
    response
      .set('Cache-Control', 'no-cache')
      .sendFile('index.html', { root: folder });
  },
];
