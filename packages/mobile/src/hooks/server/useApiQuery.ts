// Reads from the server, through the cache.
import type { Endpoint, EndpointInput, EndpointOutput } from '@vanward/shared';
import { useMemo } from 'react';
import type { ApiError } from '../../services/ApiError';
import { nameOf, queryCache, type CachedCall } from '../../store/queryCache';

interface QueryOptions {
  /** Reads again at this interval. */
  everyMs?: number;
  /** Shows the last input's answer until the new one is in, or has failed. */
  keepPrevious?: boolean;
}

/** A null input reads nothing. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> | null,
  { everyMs, keepPrevious }: QueryOptions = {}
) {
  const send = useMemo<CachedCall['send']>(
    () => (http, given) => http.call(endpoint, given as EndpointInput<E>),
    [endpoint]
  );
  const query = queryCache.useReadQuery(
    { name: nameOf(endpoint), input: input ?? {}, send },
    { skip: !input, pollingInterval: everyMs }
  );
  return {
    data: (keepPrevious && !query.error ? query.data : query.currentData) as
      EndpointOutput<E> | undefined,
    error: query.error as ApiError | undefined,
    fetching: query.isFetching,
    refetch: query.refetch,
  };
}
