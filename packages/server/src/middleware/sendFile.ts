// Answers with a stored file, which the browser must never run.
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import type { Response } from 'express';

export async function sendFile(
  response: Response,
  { path, mime, fileName }: { path: string; mime: string; fileName: string }
) {
  response
    .attachment(fileName)
    .type(mime)
    .set('Content-Security-Policy', "default-src 'none'; sandbox");
  // The data folder itself may be a hidden one.
  const options = { dotfiles: 'allow', cacheControl: false } as const;
  await promisify((done: (error?: Error) => void) =>
    response.sendFile(resolve(path), options, done)
  )();
}
