// Makes a call that answers with the changed account, and keeps that answer.
import type {
  Account,
  accountApi,
  Endpoint,
  EndpointInput,
} from '@vanward/shared';
import { useAppDispatch } from '../../store/hooks';
import { accountReceived } from '../../store/session/sessionSlice';
import { useApiMutation } from './useApiMutation';

type AccountEndpoint = Endpoint & Pick<typeof accountApi.get, 'response'>;

export function useAccountMutation<E extends AccountEndpoint>(endpoint: E) {
  const dispatch = useAppDispatch();
  const [send, busy] = useApiMutation(endpoint);
  const sendAndKeep = async (input: EndpointInput<E>) => {
    dispatch(accountReceived((await send(input)) as Account));
  };
  return [sendAndKeep, busy] as const;
}
