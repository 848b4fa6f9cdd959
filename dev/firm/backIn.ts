// The sample firm's past is made by the real services, with an earlier clock handed in.
import type { ServerContext } from '../../packages/server/src/context';

export const HISTORY_DAYS = 30;

export const backIn = (context: ServerContext, ms: number): ServerContext => ({
  ...context,
  clock: { now: () => new Date(Math.min(ms, Date.now())) },
});
