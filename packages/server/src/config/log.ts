// Structured logs, one JSON object a line.
import { pino, type Logger } from 'pino';

export type Log = Logger;

/** PostgreSQL's class of errors about a bad value. */
const QUOTES_A_VALUE = /^22\w{3}$/;

/** Query errors quote their parameters and rows, so only the root cause's own words are kept. */
function describeError(error: unknown): unknown {
  if (!(error instanceof Error)) return { message: String(error) };
  if (error.cause instanceof Error) return describeError(error.cause);
  const code = 'code' in error ? error.code : undefined;
  const message = QUOTES_A_VALUE.test(String(code))
    ? error.message.replace(/".*"/s, '"…"')
    : error.message;
  return {
    type: error.name,
    code,
    message,
    stack: error.stack?.replace(error.message, () => message),
  };
}

export const openLog = (level: string): Log =>
  pino({
    level,
    serializers: { err: describeError },
    formatters: { level: label => ({ level: label }) },
    timestamp: pino.stdTimeFunctions.isoTime,
  });
