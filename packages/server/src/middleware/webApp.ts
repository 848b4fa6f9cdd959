// The built browser app. Every screen's address answers with its one page.
import { sep } from 'node:path';
import express, { type RequestHandler } from 'express';

// Vite names each asset after its content.
const cachingOf = (file: string) =>
  file.includes(`${sep}assets${sep}`)
    ? 'public, max-age=31536000, immutable' // eslint-disable-line words/untranslated -- A header.
    : 'no-cache';

// A link at the end of a sentence may keep its full stop, which is no extension.
const namesFile = (path: string) => /\.\w+$/.test(path);

export const serveWebApp = (folder: string): RequestHandler[] => [
  express.static(folder, {
    setHeaders: (response, file) =>
      response.setHeader('Cache-Control', cachingOf(file.slice(folder.length))),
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
