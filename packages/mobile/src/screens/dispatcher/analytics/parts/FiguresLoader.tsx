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

interface FiguresLoaderProps<E extends Endpoint> {
  endpoint: E;
  input: EndpointInput<E>;
  children: (answer: EndpointOutput<E>, fetching: boolean) => ReactNode;
}

export default function FiguresLoader<E extends Endpoint>({
  endpoint,
  input,
  children,
}: FiguresLoaderProps<E>) {
  const { data, error, fetching, refetch } = useFreshQuery(endpoint, input);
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
