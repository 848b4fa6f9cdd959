// The one way to the server, typed by the shared endpoint definitions.
import type { Endpoint, EndpointInput, EndpointOutput } from '@vanward/shared';
import axios from 'axios';
import { FileError } from '../device/FileError';
import type { Files, Upload } from '../device/types';
import { ApiError } from './ApiError';

interface HttpParts {
  files: Files;
  readSession: () => { serverUrl: string | null; token: string | null };
  onUnauthorised?: () => void;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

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
  /** Where a call goes and as whom, for the device's own transfers. */
  function locate<E extends Endpoint>(endpoint: E, input: EndpointInput<E>) {
    const { params, query }: AnyInput = input;
    const { serverUrl, token } = readSession();
    const headers: Record<string, string> = token
      ? { Authorization: `Bearer ${token}` }
      : {};
    const url = `${serverUrl}/api${fillPath(endpoint.path, params)}`;
    return { url: axios.getUri({ url, params: query }), headers };
  }

  async function settle<E extends Endpoint>(
    endpoint: E,
    answer: Promise<{ status: number; body: unknown }>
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

  function call<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: CallOptions = {}
  ) {
    const { body }: AnyInput = input;
    const answer = axios
      .request<unknown>({
        ...locate(endpoint, input),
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
    return settle(endpoint, answer);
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
    const answer = files
      .upload({ ...locate(endpoint, input), ...transfer, fields })
      .catch((error: unknown) => {
        throw error instanceof FileError && error.code === 'network'
          ? new ApiError(0)
          : error;
      });
    return settle(endpoint, answer);
  }

  return { call, upload, locate };
}

export type Http = ReturnType<typeof createHttp>;
