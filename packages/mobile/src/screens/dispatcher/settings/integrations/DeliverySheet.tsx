// One delivery: how its last try went, what it carried, and Send again.
import {
  formatCount,
  formatDateTime,
  t,
  webhookApi,
  type Webhook,
  type WebhookDelivery,
} from '@vanward/shared';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScreenSection from '../../../../components/layout/ScreenSection';
import {
  AppText,
  Banner,
  Card,
  FormSheet,
  ListRow,
} from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useTheme } from '../../../../theme/useTheme';
import {
  deliveryStanding,
  deliveryTitle,
  describeTry,
} from './integrationWords';
import { useSendByHand } from './useSendByHand';

interface DeliverySheetProps {
  webhook: Webhook;
  delivery: WebhookDelivery;
  onClose: () => void;
}

export default function DeliverySheet({
  webhook,
  delivery,
  onClose,
}: DeliverySheetProps) {
  const { colours } = useTheme();
  const { timezone } = useOrganisation();
  const { id, type, timestamp, data, tries, triedAt, dueAt } = delivery;
  const { busy, onPress } = useSendByHand(webhookApi.sendAgain, {
    params: { id: webhook.id, deliveryId: id },
  });
  const { label, tone } = deliveryStanding(delivery, webhook);
  const facts = [
    { title: t('Tries'), value: formatCount(tries) },
    {
      title: t('Last try'),
      value: triedAt && formatDateTime(triedAt, timezone),
    },
    {
      title: t('Next try'),
      value: !webhook.pausedAt && dueAt && formatDateTime(dueAt, timezone),
    },
  ];
  return (
    <FormSheet
      title={deliveryTitle(delivery)}
      subtitle={type}
      width={600}
      action={{
        label: t('Send again'),
        icon: RotateCw,
        busy,
        onPress: () => onPress().then(onClose),
      }}
      onClose={onClose}
    >
      <Banner tone={tone} message={label} detail={describeTry(delivery)} />
      <Card rows>
        {facts.map(
          ({ title, value }, index) =>
            !!value && <ListRow key={index} title={title} value={value} />
        )}
      </Card>
      <ScreenSection title={t('Contents')}>
        <Card tabIndex={0} style={{ backgroundColor: colours.inset }}>
          <AppText variant="detail" selectable>{`webhook-id: ${id}`}</AppText>
          <AppText variant="detail" selectable>
            {JSON.stringify({ type, timestamp, data }, null, 4)}
          </AppText>
        </Card>
      </ScreenSection>
    </FormSheet>
  );
}
