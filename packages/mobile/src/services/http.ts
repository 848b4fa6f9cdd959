// The one way to the server, typed by the shared endpoint definitions.
import {
  currentLocale,
  IDEMPOTENCY_HEADER,
  isWrite,
  type Endpoint,
  type EndpointInput,
  type EndpointOutput,
} from '@vanward/shared';
import axios from 'axios';
import { FileError } from '../device/FileError';
import type { Files, Upload } from '../device/types';
import { ApiError } from './ApiError';
import { createWriter } from './writes';

interface HttpParts {
  files: Files;
  readSession: () => { serverUrl: string | null; token: string | null };
  onUnauthorised?: () => void;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** How long to keep asking after a write whose answer was lost. 0 is for a caller that retries by itself. */
  retryForMs?: number;
}

type Transport = (target: {
  url: string;
  headers: Record<string, string>;
}) => Promise<{ status: number; body: unknown }>;

export interface AnyInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

const DEFAULT_TIMEOUT_MS = 30_000;

const fillPath = (path: string, params: unknown) =>
  path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name]))
  );

export function createHttp({ files, readSession, onUnauthorised }: HttpParts) {
  const write = createWriter();

  /** Where a call goes and as whom, for the device's own transfers. */
  function locate<E extends Endpoint>(endpoint: E, input: EndpointInput<E>) {
    const { params, query }: AnyInput = input;
    const { serverUrl, token } = readSession();
    const headers: Record<string, string> = {
      'Accept-Language': currentLocale(),
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    const url = `${serverUrl}/api${fillPath(endpoint.path, params)}`;
    return { url: axios.getUri({ url, params: query }), headers };
  }

  async function settle<E extends Endpoint>(
    endpoint: E,
    answer: ReturnType<Transport>
  ) {
    const { token } = readSession();
    const { status, body } = await answer;
    if (status >= 300) {
      const error = new ApiError(status, body);
      // Neither a proxy's own 401 nor a late answer to an earlier session ends this one.
      const ours = !error.retryable && token && token === readSession().token;
      if (status === 401 && ours) onUnauthorised?.();
      throw error;
    }
    // A Wi-Fi login page answers 200 to anything.
    const genuine = endpoint.response
      ? typeof body === 'object' && body !== null
      : status === (endpoint.status ?? 204);
    if (!genuine) throw new ApiError(0);
    return body as EndpointOutput<E>;
  }

  /** A driver's own calls are tried once, since the outbox decides when to send them again. */
  function exchange<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    transport: Transport,
    { signal, retryForMs }: CallOptions
  ) {
    const { url, headers } = locate(endpoint, input);
    if (!isWrite(endpoint) || endpoint.access === 'driver' || retryForMs === 0)
      return settle(endpoint, transport({ url, headers }));
    const { token } = readSession();
    return write({
      request: [endpoint.method, url, input],
      send: key =>
        settle(
          endpoint,
          transport({ url, headers: { ...headers, [IDEMPOTENCY_HEADER]: key } })
        ),
      retryForMs,
      isWanted: () => !signal?.aborted && token === readSession().token,
    });
  }

  function call<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options: CallOptions = {}
  ) {
    const { body }: AnyInput = input;
    const { signal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const transport: Transport = target =>
      axios
        .request<unknown>({
          ...target,
          method: endpoint.method,
          data: body,
          signal,
          timeout: timeoutMs,
          validateStatus: null,
        })
        .then(
          ({ status, data }) => ({ status, body: data }),
          () => Promise.reject(new ApiError(0))
        );
    return exchange(endpoint, input, transport, options);
  }

  /** Rejects with a `FileError` only when the file itself is at fault. */
  function upload<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    transfer: Pick<Upload, 'file' | 'onProgress' | 'signal'>
  ) {
    const { body }: AnyInput = input;
    const fields = Object.fromEntries(
      Object.entries(body ?? {})
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => [name, String(value)])
    );
    const transport: Transport = target =>
      files
        .upload({ ...target, ...transfer, fields })
        .catch((error: unknown) => {
          throw error instanceof FileError && error.code === 'network'
            ? new ApiError(0)
            : error;
        });
    return exchange(endpoint, input, transport, transfer);
  }

  return { call, upload, locate };
}

export type Http = ReturnType<typeof createHttp>;
