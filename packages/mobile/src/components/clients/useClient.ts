// The client that a task names, once they have been read.
import { clientApi } from '@vanward/shared';
import { useApiQuery } from '../../hooks/server/useApiQuery';

export const useClient = (id?: string | null) =>
  useApiQuery(clientApi.get, id ? { params: { id } } : null).data;
