// Turns every failure into the API's one error shape, in words that a user can act on.
import { t, type ErrorBody } from '@vanward/shared';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Log } from '../config/log';
import { ApiError, notFound } from '../services/errors';
import { localeOf } from './locale';

const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
const STATEMENT_TIMEOUT = '57014';
// Network faults, then PostgreSQL's codes for lost connections, idle transactions, deadlocks, exhaustion and shutdown.
const PASSING_FAULT =
  /^(ECONN|EPIPE|ETIMEDOUT|EAI_AGAIN|ENOTFOUND|08|25P03|40|53|55000|57)/;
// node-postgres gives these no code.
const LOST_CONNECTION =
  /connection terminated|connection error|timeout exceeded when trying to connect|query read timeout/i;

interface Fault {
  code?: string;
  message?: string;
  status?: number;
  syscall?: string;
  cause?: Fault;
}

function explain(fault: Fault): ApiError {
  if (fault instanceof ApiError) return fault;
  if (fault.cause) return explain(fault.cause);
  const { code = '', message = '', status = 500, syscall } = fault;
  if (status === 404) return notFound('file');
  if (status < 500)
    return new ApiError(status, 'invalid', () => t('The request is not valid'));
  if (DISK_FULL.test(code)) {
    return new ApiError(507, 'storage_full', () =>
      t("The server's disk is full. Tell whoever runs it, then try again.")
    );
  }
  if (code === STATEMENT_TIMEOUT) {
    return new ApiError(
      503,
      'unavailable',
      () => t('The database took too long to answer. Try again in a moment.'),
      { retryAfterS: 2 }
    );
  }
  if (
    syscall === 'connect' ||
    PASSING_FAULT.test(code) ||
    LOST_CONNECTION.test(message)
  ) {
    return new ApiError(
      503,
      'unavailable',
      () => t('The server cannot reach its database. Try again in a moment.'),
      { retryAfterS: 2 }
    );
  }
  return new ApiError(500, 'internal', () =>
    t('The server hit a fault. Try again in a moment.')
  );
}

export const answerUnknownPath: RequestHandler = () => {
  throw notFound('address');
};

export const answerError =
  (log: Log): ErrorRequestHandler =>
  (err: Fault, request, response, _next) => {
    if (response.closed) return;
    const refusal = explain(err);
    const { status, code, details } = refusal;
    const route = request.route as { path: string } | undefined;
    const entry = { method: request.method, path: route?.path, status, code };
    if (status >= 500) log.error({ ...entry, err }, 'Request failed');
    else log.info(entry, 'Request refused');

    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details.retryAfterS)
      response.set('Retry-After', String(details.retryAfterS));
    response.removeHeader('Content-Disposition');
    response.removeHeader('Content-Encoding');
    const body: ErrorBody = {
      error: { code, ...refusal.wordedIn(localeOf(request)) },
    };
    response
      .status(status)
      .type('json')
      .set('Cache-Control', 'no-store')
      .json(body);
  };
