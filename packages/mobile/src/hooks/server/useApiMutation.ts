// Writes to the server, then reads again whatever the write affects.
import type { Endpoint, EndpointInput } from '@vanward/shared';
import { useCallback, useState } from 'react';
import type { CallOptions } from '../../services/http';
import { useAppDispatch } from '../../store/hooks';
import { refreshQueries } from '../../store/queryCache';
import { useHttp } from './useHttp';

/** Gives a function that rejects with an `ApiError`, and whether it is running. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  refreshes?: Endpoint
) {
  const http = useHttp();
  const dispatch = useAppDispatch();
  const [running, setRunning] = useState(0);

  const send = useCallback(
    async (input: EndpointInput<E>, options?: CallOptions) => {
      setRunning(count => count + 1);
      try {
        return await http.call(endpoint, input, options);
      } finally {
        setRunning(count => count - 1);
        // A refusal often means that what is shown is stale.
        if (refreshes) dispatch(refreshQueries([refreshes]));
      }
    },
    [dispatch, endpoint, http, refreshes]
  );
  return [send, running > 0] as const;
}
