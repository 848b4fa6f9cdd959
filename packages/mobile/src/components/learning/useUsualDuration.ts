// The duration that a task gets if nobody types one, and what that rests on.
import { learningApi, t, type Task, type UsualDuration } from '@vanward/shared';
import { useApiQuery } from '../../hooks/server/useApiQuery';

export function useUsualDuration(stop: Pick<Task, 'type' | 'clientId'> | null) {
  const { data } = useApiQuery(
    learningApi.durations,
    stop && { query: { clientId: stop.clientId ?? undefined } }
  );
  return stop && data?.[stop.type];
}

export const describeDurationSource = ({ source, visits }: UsualDuration) =>
  ({
    typed: t('This client’s usual duration'),
    client: t(
      '{count, plural, one {Learnt from # visit to this client} other {Learnt from # visits to this client}}',
      { count: visits }
    ),
    type: t(
      '{count, plural, one {Learnt from # visit of this type} other {Learnt from # visits of this type}}',
      { count: visits }
    ),
    default: t('The standard time at a stop'),
  })[source];
