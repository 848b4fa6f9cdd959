// A task's client in the list and its standing order, or the way to save its client.
import { useNavigation } from '@react-navigation/native';
import {
  clientApi,
  describeHoursOn,
  standingOrderApi,
  t,
  type Task,
} from '@vanward/shared';
import BookUser from 'lucide-react-native/icons/book-user';
import KeyRound from 'lucide-react-native/icons/key-round';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { describeRhythm } from '../../../components/clients/orderWords';
import { useClientWrites } from '../../../components/clients/useClientWrites';
import {
  Card,
  IconTile,
  ListRow,
  UnloadedRow,
  type IconShape,
} from '../../../components/ui';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useAttempt } from '../../../hooks/useAttempt';
import type { DispatcherNavigation } from '../../../navigation/dispatcherRoutes';

interface LinkedClientCardProps {
  task: Task;
}

const tile = (icon: IconShape) => (
  <IconTile icon={icon} tone="neutral" size={32} />
);

export default function LinkedClientCard({ task }: LinkedClientCardProps) {
  const { id, clientId, standingOrderId } = task;
  const navigation = useNavigation<DispatcherNavigation>();
  const attempt = useAttempt();
  const write = useClientWrites();
  const {
    data: client,
    error,
    refetch,
  } = useApiQuery(
    clientApi.get,
    clientId ? { params: { id: clientId } } : null
  );
  const order = useApiQuery(
    standingOrderApi.get,
    standingOrderId ? { params: { id: standingOrderId } } : null
  ).data;
  const open = (opened: string) =>
    navigation.navigate('ClientDetail', { clientId: opened }, { pop: true });
  const save = () =>
    attempt(
      () => write(clientApi.saveFromTask, { params: { id } }),
      t('Saved to Clients')
    );

  return (
    <Card rows>
      {clientId ? (
        <ListRow
          leading={tile(BookUser)}
          title={
            client
              ? t('{client}, no. {number}', {
                  client: client.name,
                  number: client.number,
                })
              : t('In Clients')
          }
          detail={describeHoursOn(task)}
          onPress={() => open(clientId)}
        />
      ) : (
        <ListRow
          leading={tile(UserRoundPlus)}
          tone="info"
          title={t('Save as a client')}
          trailing={null}
          onPress={save}
        />
      )}
      {!client && error?.retryable && (
        <UnloadedRow
          title={t('The client could not be loaded')}
          onRetry={refetch}
        />
      )}
      {!!client?.notes && (
        <ListRow
          leading={tile(KeyRound)}
          title={client.notes}
          detail={t('Standing note')}
        />
      )}
      {order && (
        <ListRow
          leading={tile(Repeat)}
          title={describeRhythm(order)}
          detail={t('Standing order')}
          onPress={() => open(order.clientId)}
        />
      )}
    </Card>
  );
}
