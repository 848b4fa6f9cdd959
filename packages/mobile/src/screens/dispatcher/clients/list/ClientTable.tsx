// The clients as a table, for a desk.
import { t, type ListedClient, type Member } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import {
  describeRhythm,
  describeStanding,
} from '../../../../components/clients/orderWords';
import {
  AppText,
  Avatar,
  DataTable,
  type TableColumn,
} from '../../../../components/ui';
import { useToday } from '../../../../hooks/useNow';
import { useAppSelector } from '../../../../store/hooks';
import { selectMembersById } from '../../../../store/live/liveSelectors';
import type { Tone } from '../../../../theme/themes';
import { space } from '../../../../theme/tokens';
import type { ClientRowsProps } from './ClientList';

const renderLines = (
  first: string | null,
  second?: string | null,
  tone: Tone = 'neutral'
) => (
  <>
    {!!first && <AppText numberOfLines={1}>{first}</AppText>}
    {!!second && (
      <AppText variant="detail" tone={tone} numberOfLines={1}>
        {second}
      </AppText>
    )}
  </>
);

function renderOrders(
  { recurrences: [first, ...others] }: ListedClient,
  today: string
) {
  if (!first) return null;
  const standing = describeStanding(first, today);
  return others.length > 0
    ? renderLines(
        describeRhythm(first),
        t('And {count, number} more', { count: others.length })
      )
    : renderLines(describeRhythm(first), standing?.label, standing?.tone);
}

const renderDriver = (driver?: Member) =>
  driver?.active && (
    <View style={styles.driver}>
      <Avatar member={driver} size={24} />
      <AppText numberOfLines={1} style={styles.driverName}>
        {driver.name}
      </AppText>
    </View>
  );

export default function ClientTable({ clients, onOpen }: ClientRowsProps) {
  const today = useToday();
  const members = useAppSelector(selectMembersById);
  const columns: TableColumn<ListedClient>[] = [
    {
      key: 'number',
      title: t('No.', { context: 'number' }),
      width: 100,
      render: ({ number }) => (
        <AppText tone="neutral" tabular numberOfLines={1}>
          {number}
        </AppText>
      ),
    },
    {
      key: 'name',
      title: t('Name'),
      flex: 1.2,
      render: ({ name }) => (
        <AppText variant="row" numberOfLines={2}>
          {name}
        </AppText>
      ),
    },
    {
      key: 'address',
      title: t('Address'),
      flex: 1.4,
      render: ({ address }) => address,
    },
    {
      key: 'contact',
      title: t('Contact'),
      flex: 1.1,
      render: ({ phone, email }) => renderLines(phone, email),
    },
    {
      key: 'orders',
      title: t('Standing orders'),
      flex: 1.3,
      render: client => renderOrders(client, today),
    },
  ];
  if (clients.some(client => client.usualDriverId))
    columns.push({
      key: 'driver',
      title: t('Usual driver'),
      render: ({ usualDriverId }) => renderDriver(members[usualDriverId ?? '']),
    });
  return (
    <DataTable
      label={t('Clients')}
      columns={columns}
      rows={clients}
      rowKey={({ id }) => id}
      onRowPress={onOpen}
    />
  );
}

const styles = StyleSheet.create({
  driver: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    maxWidth: '100%',
  },
  driverName: { flexShrink: 1 },
});
