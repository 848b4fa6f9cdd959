// A client's standing orders.
import {
  formatClockSpan,
  hasEndedBy,
  t,
  type ClientDetail,
  type Organisation,
  type StandingOrder,
} from '@vanward/shared';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  describeRhythm,
  describeStanding,
} from '../../../../components/clients/orderWords';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { describeGoods } from '../../../../components/tasks/loadWords';
import {
  Badge,
  Card,
  IconTile,
  ListRow,
  MenuButton,
} from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useToday } from '../../../../hooks/useNow';
import { useWide } from '../../../../hooks/useWide';
import OrderSheet from './OrderSheet';
import PauseSheet from './PauseSheet';

interface OrdersSectionProps {
  client: ClientDetail;
}

function describeWork(order: StandingOrder, firm: Organisation) {
  const {
    windowStart,
    windowEnd,
    load = 0,
    weight = 0,
    byWeekday,
    pickup,
  } = order;
  const differs = order.weekdays.some(day => day in byWeekday);
  return [
    describeRhythm(order),
    ...(differs
      ? [t('Window and load by weekday')]
      : [
          formatClockSpan(windowStart, windowEnd),
          describeGoods({ load, weight }, firm),
        ]),
    pickup && t('With a pickup'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function OrdersSection({ client }: OrdersSectionProps) {
  const firm = useOrganisation();
  const today = useToday();
  const wide = useWide();
  const [sheet, setSheet] = useState<{
    kind: 'terms' | 'dates';
    id?: string;
  }>();
  const opened = client.standingOrders.find(({ id }) => id === sheet?.id);
  const closeSheet = () => setSheet(undefined);
  const orders = [...client.standingOrders].sort(
    (a, b) => Number(hasEndedBy(a, today)) - Number(hasEndedBy(b, today))
  );

  function renderOrder(order: StandingOrder) {
    const { id, title } = order;
    const standing = describeStanding(order, today);
    const items = [
      {
        label: t('Edit'),
        icon: Pencil,
        onPress: () => setSheet({ kind: 'terms', id }),
      },
      {
        label: t('Pause or end…'),
        icon: CirclePause,
        onPress: () => setSheet({ kind: 'dates', id }),
      },
    ];
    return (
      <ListRow
        key={id}
        leading={
          wide && (
            <IconTile
              icon={Repeat}
              tone={hasEndedBy(order, today) ? 'neutral' : 'info'}
              size={32}
            />
          )
        }
        title={title}
        detail={describeWork(order, firm)}
        aside={standing && <Badge {...standing} />}
        trailing={
          <MenuButton
            label={t('Change {order}', { order: title })}
            items={items}
          />
        }
        style={styles.order}
      />
    );
  }

  return (
    <ScreenSection title={t('Standing orders')}>
      <Card rows>
        {orders.map(renderOrder)}
        <ListRow
          icon={Plus}
          tone="info"
          title={t('Add a standing order')}
          trailing={null}
          onPress={() => setSheet({ kind: 'terms' })}
        />
      </Card>
      {sheet?.kind === 'terms' && (
        <OrderSheet client={client} order={opened} onClose={closeSheet} />
      )}
      {sheet?.kind === 'dates' && opened && (
        <PauseSheet order={opened} onClose={closeSheet} />
      )}
    </ScreenSection>
  );
}

const styles = StyleSheet.create({ order: { paddingRight: 6 } });
