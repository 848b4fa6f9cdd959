// Reads a request's body and checks every part against its endpoint's schemas.
import { promisify } from 'node:util';
import {
  formatBytes,
  inLocale,
  MEGABYTE,
  t,
  type Endpoint,
  type Words,
} from '@vanward/shared';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { alreadyWorded, ApiError } from '../services/errors';
import { localeOf } from './locale';

const MAX_JSON_BYTES = 2 * MEGABYTE;
const MAX_NAMED_FAULTS = 20;
const MAX_NAME_LENGTH = 100;

/** A caller who stops sending or reading for this long is cut off, which frees their turn and memory. */
export const STALL_MS = 60_000;

const tooLarge = (words: Words) => new ApiError(413, 'too_large', words);

function jsonReader(maxBytes: number) {
  const read = promisify(express.json({ limit: maxBytes }));
  return (request: Request, response: Response) =>
    read(request, response).catch((error: { status?: number }) => {
      if (error.status === 413)
        throw tooLarge(() =>
          t('The request is larger than the limit of {size}', {
            size: formatBytes(maxBytes),
          })
        );
      throw new ApiError(400, 'invalid', () =>
        t('The request is not valid JSON')
      );
    });
}

function uploadReader(maxBytes: number) {
  const limits = { fileSize: maxBytes, files: 1, fields: 20 };
  const read = promisify(
    multer({ limits, defParamCharset: 'utf8' }).single('file')
  );
  const malformed = () =>
    new ApiError(400, 'invalid', () =>
      t('Send one file, as multipart form data in the field "file"')
    );
  return async (request: Request, response: Response) => {
    await read(request, response).catch((error: { code?: string }) => {
      throw error.code === 'LIMIT_FILE_SIZE'
        ? tooLarge(() =>
            t('This file is larger than the limit of {size}', {
              size: formatBytes(maxBytes),
            })
          )
        : malformed();
    });
    if (!request.file) throw malformed();
  };
}

function check(schema: z.ZodType, value: unknown) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const faults = result.error.issues
    .flatMap(issue =>
      issue.code === 'unrecognized_keys'
        ? issue.keys.map(key => ({
            message: issue.message,
            path: [...issue.path, key.slice(0, MAX_NAME_LENGTH)],
          }))
        : [issue]
    )
    .slice(0, MAX_NAMED_FAULTS)
    .map(({ path, message }) => [path.join('.'), message] as const);
  const summary = faults.map(([field, message]) =>
    field ? `${field}: ${message}` : message
  );
  throw alreadyWorded(400, 'invalid', {
    message: summary.join('; '),
    fields: Object.fromEntries(faults.toReversed()),
  });
}

export function inputReader(endpoint: Endpoint) {
  const { upload, maxBodyBytes = MAX_JSON_BYTES } = endpoint;
  const [params, query, body] = [
    endpoint.params,
    endpoint.query,
    endpoint.body,
  ].map(schema => schema && z.compile(schema));
  const readBody = upload
    ? uploadReader(upload.maxBytes)
    : body && jsonReader(maxBodyBytes);
  return async (request: Request, response: Response) => {
    if (readBody) {
      request.setTimeout(STALL_MS);
      await readBody(request, response);
      request.setTimeout(0);
    }
    if (request.body === undefined && body?.safeParse(undefined).error) {
      throw new ApiError(400, 'invalid', () =>
        t('Send a JSON body with Content-Type: application/json')
      );
    }
    return inLocale(localeOf(request), () => ({
      params: params && check(params, request.params),
      query: query && check(query, request.query),
      body: body && check(body, request.body),
      file: request.file && {
        name: request.file.originalname,
        bytes: request.file.buffer,
      },
    }));
  };
}
