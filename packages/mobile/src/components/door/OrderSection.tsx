// A task's items, with any that are not in the van, and the amount due until it is paid.
import {
  formatCount,
  formatMoney,
  isOpen,
  loadedCounts,
  missingFromVan,
  parcelsOf,
  t,
  type Item,
  type Task,
} from '@vanward/shared';
import { useOrganisation } from '../../hooks/useMembership';
import ScreenSection from '../layout/ScreenSection';
import { AppText, Badge, Card, ListRow } from '../ui';

interface OrderSectionProps {
  task: Task;
}

export default function OrderSection({ task }: OrderSectionProps) {
  const { currency } = useOrganisation();
  const isPaid = task.outcome?.amountCollected === task.amountDue;
  const amountDue = isPaid ? null : task.amountDue;
  const isLoaded = isOpen(task.state) && loadedCounts(task) !== null;
  const items = isLoaded ? parcelsOf(task) : task.items;
  const missing = missingFromVan(task);
  if (items.length === 0 && !amountDue) return null;

  function renderStanding({ id, quantity }: Item) {
    const lacking = missing.find(item => item.id === id)?.quantity;
    if (!lacking) return <Badge tone="success" label={t('In the van')} />;
    return (
      <Badge
        tone="trouble"
        label={
          lacking < quantity
            ? t(
                '{count, plural, one {# not in the van} other {# not in the van}}',
                { count: lacking }
              )
            : t('Not in the van')
        }
      />
    );
  }
  const figure = (text: string) => (
    <AppText variant="heading" tabular>
      {text}
    </AppText>
  );

  return (
    <ScreenSection title={items.length > 0 ? t('Items') : t('Payment')}>
      <Card rows>
        {items.map(item => (
          <ListRow
            key={item.id}
            title={item.name}
            detail={item.barcode}
            aside={isLoaded && renderStanding(item)}
            trailing={figure(`× ${formatCount(item.quantity)}`)}
          />
        ))}
        {!!amountDue && (
          <ListRow
            title={t('Amount due')}
            aside={figure(formatMoney(amountDue, currency))}
          />
        )}
      </Card>
    </ScreenSection>
  );
}
