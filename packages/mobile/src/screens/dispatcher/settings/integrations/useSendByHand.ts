// Sends a test or a delivery now, and says in a toast how it went.
import { t, webhookApi, type EndpointInput } from '@vanward/shared';
import { useToast } from '../../../../components/ui';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useAppDispatch } from '../../../../store/hooks';
import { refreshQueries } from '../../../../store/queryCache';
import { describeTry } from './integrationWords';

type Call = typeof webhookApi.test | typeof webhookApi.sendAgain;

export function useSendByHand<E extends Call>(
  call: E,
  input: EndpointInput<E> & EndpointInput<Call>
) {
  const [send, busy] = useApiMutation<Call>(call, webhookApi.listDeliveries);
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();

  async function sendAndTell() {
    const tried = await send(input);
    dispatch(refreshQueries([webhookApi.list]));
    toast(
      tried.fault
        ? { message: describeTry(tried), tone: 'trouble' }
        : { message: t('The receiver accepted it') }
    );
  }
  return { busy, onPress: () => attempt(sendAndTell) };
}
