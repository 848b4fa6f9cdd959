// The duration that a task gets if nobody types one, and what that rests on.
import {
  formatCount,
  learningApi,
  type Task,
  type UsualDuration,
} from '@vanward/shared';
import { useApiQuery } from '../../hooks/server/useApiQuery';

export function useUsualDuration(stop: Pick<Task, 'type' | 'clientId'> | null) {
  const { data } = useApiQuery(
    learningApi.durations,
    stop && { query: { clientId: stop.clientId ?? undefined } }
  );
  return stop && data?.[stop.type];
}

export const describeGrounds = ({ source, visits }: UsualDuration) =>
  ({
    typed: 'This client’s usual duration',
    client: `Learnt from ${formatCount(visits)} visits to this client`,
    type: `Learnt from ${formatCount(visits)} visits of this type`,
    default: 'The standard time at a stop',
  })[source];
