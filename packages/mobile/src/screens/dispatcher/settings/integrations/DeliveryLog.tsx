// A webhook's deliveries, newest first.
import {
  formatDateTime,
  t,
  webhookApi,
  type Webhook,
  type WebhookDelivery,
} from '@vanward/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import ButtonRow from '../../../../components/layout/ButtonRow';
import ScreenSection from '../../../../components/layout/ScreenSection';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  ErrorState,
  ListRow,
  LoadingState,
  PillGroup,
} from '../../../../components/ui';
import { useApiQuery } from '../../../../hooks/server/useApiQuery';
import { useOrganisation } from '../../../../hooks/useMembership';
import DeliverySheet from './DeliverySheet';
import {
  deliveryStanding,
  deliveryTitle,
  describeTry,
} from './integrationWords';

interface DeliveryLogProps {
  webhook: Webhook;
}

type Filter = 'all' | 'undelivered';

/** A delivery does not wake the poll. */
const REFRESH_MS = 3000;

const filterOptions = () =>
  [
    { value: 'all', label: t('All') },
    { value: 'undelivered', label: t('Not delivered', { context: 'webhook' }) },
  ] as const;

const emptyWords = () => ({
  all: {
    icon: Inbox,
    title: t('No recent deliveries', { context: 'webhook' }),
    message: t('Send a test, or change a task.'),
  },
  undelivered: {
    icon: CircleCheck,
    title: t('Every change has been delivered'),
  },
});

export default function DeliveryLog({ webhook }: DeliveryLogProps) {
  const { timezone } = useOrganisation();
  const [filter, setFilter] = useState<Filter>('all');
  /** The last delivery of each newer page. */
  const [pageEnds, setPageEnds] = useState<string[]>([]);
  const [opened, setOpened] = useState<WebhookDelivery>();
  const query = {
    only: filter === 'all' ? undefined : filter,
    before: pageEnds.at(-1),
  };
  const { data, error, refetch } = useApiQuery(
    webhookApi.listDeliveries,
    { params: { id: webhook.id }, query },
    { everyMs: REFRESH_MS }
  );
  // Keeps the webhook's own standing in step with its log.
  useApiQuery(webhookApi.list, {}, { everyMs: REFRESH_MS });
  const deliveries = data?.deliveries ?? [];
  const lastId = deliveries.at(-1)?.id;

  function handleFilter(chosen: Filter) {
    setFilter(chosen);
    setPageEnds([]);
  }
  function factsOf(delivery: WebhookDelivery) {
    const facts = `${delivery.type} · ${formatDateTime(delivery.timestamp, timezone)}`;
    return delivery.fault ? `${facts}\n${describeTry(delivery)}` : facts;
  }

  return (
    <ScreenSection title={t('Deliveries', { context: 'webhook' })}>
      <PillGroup
        label={t('Deliveries to show', { context: 'webhook' })}
        options={filterOptions()}
        value={filter}
        onChange={handleFilter}
      />
      {!data &&
        (error ? (
          <ErrorState
            title={t('The log could not be loaded')}
            error={error}
            onRetry={refetch}
          />
        ) : (
          <LoadingState />
        ))}
      {data && !lastId && <EmptyState {...emptyWords()[filter]} />}
      {!!lastId && (
        <Card rows>
          {deliveries.map(delivery => (
            <ListRow
              key={delivery.id}
              title={deliveryTitle(delivery)}
              titleLines={2}
              detail={factsOf(delivery)}
              trailing={<Badge {...deliveryStanding(delivery, webhook)} />}
              onPress={() => setOpened(delivery)}
            />
          ))}
        </Card>
      )}
      <ButtonRow>
        {pageEnds.length > 0 && (
          <Button
            variant="secondary"
            label={t('Newer')}
            onPress={() => setPageEnds(pageEnds.slice(0, -1))}
          />
        )}
        {!!lastId && data?.more && (
          <Button
            variant="secondary"
            label={t('Older')}
            onPress={() => setPageEnds([...pageEnds, lastId])}
          />
        )}
      </ButtonRow>
      {opened && (
        <DeliverySheet
          webhook={webhook}
          delivery={deliveries.find(({ id }) => id === opened.id) ?? opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </ScreenSection>
  );
}
