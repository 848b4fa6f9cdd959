// One webhook: how it is doing, what an admin can do with it, and its log.
import { t, webhookApi, type Webhook } from '@vanward/shared';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Badge,
  Banner,
  Button,
  FormSheet,
  MenuButton,
  useConfirm,
} from '../../../../components/ui';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useOrganisation } from '../../../../hooks/useMembership';
import { space } from '../../../../theme/tokens';
import DeliveryLog from './DeliveryLog';
import {
  countUndelivered,
  describeAudience,
  describeFailing,
  hostOf,
  shortAddress,
  webhookStanding,
} from './integrationWords';
import { useSendByHand } from './useSendByHand';
import WebhookAddressSheet from './WebhookAddressSheet';

interface WebhookSheetProps {
  webhook: Webhook;
  onClose: () => void;
}

export default function WebhookSheet({ webhook, onClose }: WebhookSheetProps) {
  const { timezone } = useOrganisation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [update] = useApiMutation(webhookApi.update, webhookApi.list);
  const [remove] = useApiMutation(webhookApi.remove, webhookApi.list);
  const [editing, setEditing] = useState(false);
  const { id, pausedAt, failingSince, undelivered } = webhook;
  const params = { id };
  const testing = useSendByHand(webhookApi.test, { params });

  const setPaused = (paused: boolean, done: string) =>
    attempt(() => update({ params, body: { paused } }), done);
  async function handleDelete() {
    const sure = await confirm({
      title: t('Delete this webhook?'),
      message: t(
        '{host} will hear of no more changes. Its log and secret are deleted too.',
        { host: hostOf(webhook) }
      ),
      confirmLabel: t('Delete'),
      destructive: true,
    });
    if (sure) await attempt(() => remove({ params }), t('Webhook deleted'));
  }

  const standing = webhookStanding(webhook);
  const remedy = pausedAt
    ? {
        label: t('Resume'),
        onPress: () => setPaused(false, t('Webhook resumed')),
      }
    : {
        label: t('Try now'),
        onPress: () => setPaused(false, t('Trying again')),
      };
  return (
    <FormSheet
      title={hostOf(webhook)}
      subtitle={describeAudience(webhook)}
      width={600}
      onClose={onClose}
    >
      <AppText variant="detail" tone="neutral" selectable>
        {shortAddress(webhook)}
      </AppText>
      <View style={styles.controls}>
        <View style={styles.standing}>
          <Badge {...standing} />
        </View>
        <Button
          variant="tinted"
          icon={Send}
          label={t('Send a test')}
          {...testing}
        />
        <MenuButton
          label={t('More for this webhook')}
          variant="secondary"
          items={[
            {
              label: t('Change the address'),
              icon: Pencil,
              onPress: () => setEditing(true),
            },
            !pausedAt && {
              label: t('Pause', { context: 'verb' }),
              icon: Pause,
              onPress: () => setPaused(true, t('Webhook paused')),
            },
            {
              label: t('Delete'),
              icon: Trash,
              destructive: true,
              onPress: handleDelete,
            },
          ]}
        />
      </View>
      {!!(pausedAt ?? failingSince) && (
        <Banner
          tone={standing.tone}
          message={
            failingSince
              ? describeFailing(failingSince, timezone)
              : t('Changes are kept, and sent when you resume')
          }
          detail={undelivered > 0 ? countUndelivered(webhook) : undefined}
          action={remedy}
        />
      )}
      <DeliveryLog webhook={webhook} />
      {editing && (
        <WebhookAddressSheet
          webhook={webhook}
          onClose={() => setEditing(false)}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
  },
  standing: { flexGrow: 1 },
});
