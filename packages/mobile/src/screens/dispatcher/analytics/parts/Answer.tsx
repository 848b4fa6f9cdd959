// Shows a call's answer once it is in, and until then that it is awaited or has failed.
import {
  t,
  type Endpoint,
  type EndpointInput,
  type EndpointOutput,
} from '@vanward/shared';
import type { ReactNode } from 'react';
import { ErrorState, LoadingState } from '../../../../components/ui';
import { useFreshQuery } from '../useFreshQuery';

interface AnswerProps<E extends Endpoint> {
  to: E;
  input: EndpointInput<E>;
  children: (answer: EndpointOutput<E>, fetching: boolean) => ReactNode;
}

export default function Answer<E extends Endpoint>({
  to,
  input,
  children,
}: AnswerProps<E>) {
  const { data, error, fetching, refetch } = useFreshQuery(to, input);
  if (error)
    return (
      <ErrorState
        title={t('The figures could not be loaded')}
        error={error}
        onRetry={refetch}
      />
    );
  return data ? children(data, fetching) : <LoadingState />;
}
