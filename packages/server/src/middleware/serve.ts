// Joins an endpoint's definition to its handler: access, rate limit, validation, its turn, then the answer.
import type {
  Endpoint,
  EndpointOutput,
  Locale,
  ParsedInput,
} from '@vanward/shared';
import type { Request, RequestHandler, Response } from 'express';
import type { ServerContext } from '../context';
import type { Actor, SignedInUser } from '../services/actor';
import type { Turns } from '../services/turns/turns';
import { admitCaller } from './access';
import { withIdempotency } from './idempotency';
import { inputReader, STALL_MS } from './input';
import { localeOf } from './locale';
import { sendJson } from './sendJson';
import { checkScope, withinScope } from './shops';
import { queueOfBody, queueOfCall, type Queue } from './queues';

type Identity<E extends Endpoint> = E['access'] extends 'public'
  ? unknown
  : E['access'] extends 'user'
    ? { user: SignedInUser; actor: Actor | null }
    : { actor: Actor };

type Upload<E extends Endpoint> = E extends { upload: object }
  ? { file: { name: string; bytes: Buffer } }
  : unknown;

type Call<E extends Endpoint> = ParsedInput<E> &
  Identity<E> &
  Upload<E> & {
    context: ServerContext;
    locale: Locale;
    request: Request;
    response: Response;
  };

export interface ApiRoute {
  endpoint: Endpoint;
  handler(call: never): unknown;
  isOneChange?: boolean;
}

/** The handler returns the JSON answer; one whose endpoint `produces` a file sends it itself. */
export const serve = <E extends Endpoint>(
  endpoint: E,
  handler: (call: Call<E>) => EndpointOutput<E> | Promise<EndpointOutput<E>>
): ApiRoute => ({ endpoint, handler });

/** For a handler that makes one `changeOrg`, writes nothing else, and answers with what that gives. No crash can part its answer from its change. */
export const serveChange: typeof serve = (endpoint, handler) => ({
  endpoint,
  handler,
  isOneChange: true,
});

/** Aborts when the caller hangs up, so that work for nobody can stop. */
export function hangUpSignal(response: Response) {
  const controller = new AbortController();
  if (response.closed) controller.abort();
  response.once('close', () => response.writableEnded || controller.abort());
  return controller.signal;
}

/** A caller without a firm has no heavy work to ask for, and waits for nothing. */
const turnTaker =
  (turns: Turns, actor: Actor | null | undefined, response: Response) =>
  <Result>(queue: Queue, work: () => Promise<Result>) =>
    queue && actor
      ? turns[queue].run(
          {
            orgId: actor.orgId,
            // Points are worth storing even if their sender has gone.
            signal: queue === 'locations' ? undefined : hangUpSignal(response),
          },
          work
        )
      : work();

/** The record of changes names the key with which a change was made. */
const contextFor = (
  context: ServerContext,
  actor?: Actor | null
): ServerContext =>
  actor?.sender
    ? { ...context, via: { kind: 'key', name: actor.sender.name } }
    : context;

export function handleRoute(
  context: ServerContext,
  route: ApiRoute
): RequestHandler {
  const { endpoint, handler } = route;
  const readInput = inputReader(endpoint);
  const queue = queueOfCall(endpoint);
  const {
    access,
    method,
    path,
    status = endpoint.response ? 200 : 204,
  } = endpoint;

  return async (request, response) => {
    const startedAt = performance.now();
    response.setHeader('Cache-Control', 'no-store');
    const caller =
      access === 'public'
        ? null
        : await admitCaller(context, request, access, endpoint.formerDrivers);
    await context.limits.requests.spend(caller?.limitKey ?? String(request.ip));
    checkScope(endpoint, caller?.actor);
    const inTurn = turnTaker(context.turns, caller?.actor, response);
    const answer = await inTurn(queueOfBody(request), async () => {
      const input = await readInput(request, response);
      const call = {
        context: contextFor(context, caller?.actor),
        request,
        response,
        ...input,
        ...caller,
        locale: localeOf(request),
      };
      return inTurn(queue, () => {
        if (queue === 'downloads') response.setTimeout(STALL_MS);
        return withinScope(endpoint, call, () =>
          withIdempotency(call.context, route, request, context =>
            handler({ ...call, context } as never)
          )
        );
      });
    });
    if (endpoint.response) {
      response.status(status).setTimeout(STALL_MS);
      await sendJson(request, response, answer as object);
    } else if (!endpoint.produces) response.status(status).end();
    // Reads and drivers' routine writes would drown the log.
    const isRoutine = method === 'get' || caller?.actor?.role === 'driver';
    const level = isRoutine ? 'debug' : 'info';
    // The path's pattern, never the address itself, which may hold a secret.
    context.log[level](
      {
        method,
        path,
        status: response.statusCode,
        memberId: caller?.actor?.memberId,
        ms: Math.round(performance.now() - startedAt),
      },
      'Request'
    );
  };
}
