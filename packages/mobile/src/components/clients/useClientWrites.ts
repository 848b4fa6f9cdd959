// Writes to clients, standing orders and closed days, each of which may change what the others show.
import {
  clientApi,
  closedDaysApi,
  learningApi,
  standingOrderApi,
  taskApi,
  type Endpoint,
  type EndpointInput,
} from '@vanward/shared';
import { useHttp } from '../../hooks/server/useHttp';
import { useAppDispatch } from '../../store/hooks';
import { refreshQueries } from '../../store/queryCache';

const READS = [
  clientApi.list,
  clientApi.get,
  clientApi.visits,
  standingOrderApi.get,
  closedDaysApi.get,
  learningApi.durations,
  taskApi.get,
];

/** A change may reach thousands of tasks. */
const PATIENCE = { timeoutMs: 120_000 };

export function useClientWrites() {
  const http = useHttp();
  const dispatch = useAppDispatch();
  return <E extends Endpoint>(call: E, input: EndpointInput<E>) =>
    http
      .call(call, input, PATIENCE)
      .finally(() => dispatch(refreshQueries(READS)));
}
