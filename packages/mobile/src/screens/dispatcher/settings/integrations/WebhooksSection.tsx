// The addresses that Vanward calls when a task changes.
import { t, webhookApi } from '@vanward/shared';
import Plus from 'lucide-react-native/icons/plus';
import WebhookIcon from 'lucide-react-native/icons/webhook';
import { useState } from 'react';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { Badge, Card, ErrorState, ListRow } from '../../../../components/ui';
import { useFocusedQuery } from '../../../../hooks/server/useFocusedQuery';
import {
  describeAudience,
  shortAddress,
  webhookStanding,
} from './integrationWords';
import NewWebhookSheet from './NewWebhookSheet';
import WebhookSheet from './WebhookSheet';

export default function WebhooksSection() {
  const { data, error, refetch } = useFocusedQuery(webhookApi.list, {});
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const open = data?.webhooks.find(({ id }) => id === openId);
  return (
    <ScreenSection
      title={t('Webhooks')}
      note={t(
        'A webhook tells other software at once when a task is created, changed or completed.'
      )}
    >
      <Card rows>
        {!data && error && (
          <ErrorState
            title={t('The webhooks could not be loaded')}
            error={error}
            onRetry={refetch}
          />
        )}
        {data?.webhooks.map(webhook => (
          <ListRow
            key={webhook.id}
            icon={WebhookIcon}
            title={shortAddress(webhook)}
            titleLines={2}
            detail={describeAudience(webhook)}
            trailing={<Badge {...webhookStanding(webhook)} />}
            onPress={() => setOpenId(webhook.id)}
          />
        ))}
        <ListRow
          icon={Plus}
          tone="info"
          title={t('New webhook')}
          trailing={null}
          onPress={() => setAdding(true)}
        />
      </Card>
      {adding && (
        <NewWebhookSheet onAdded={setOpenId} onClose={() => setAdding(false)} />
      )}
      {open && !adding && (
        <WebhookSheet webhook={open} onClose={() => setOpenId(undefined)} />
      )}
    </ScreenSection>
  );
}
