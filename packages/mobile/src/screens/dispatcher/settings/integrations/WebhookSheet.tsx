// One webhook: how it is doing, what an admin can do with it, and its log.
import { webhookApi, type Webhook } from '@vanward/shared';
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
      title: 'Delete this webhook?',
      message: `${hostOf(webhook)} will hear of no more changes. Its log and secret are deleted too.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (sure) await attempt(() => remove({ params }), 'Webhook deleted');
  }

  const standing = webhookStanding(webhook);
  const remedy = pausedAt
    ? { label: 'Resume', onPress: () => setPaused(false, 'Webhook resumed') }
    : { label: 'Try now', onPress: () => setPaused(false, 'Trying again') };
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
        <Button variant="tinted" icon={Send} label="Send a test" {...testing} />
        <MenuButton
          label="More for this webhook"
          variant="secondary"
          items={[
            {
              label: 'Change the address',
              icon: Pencil,
              onPress: () => setEditing(true),
            },
            !pausedAt && {
              label: 'Pause',
              icon: Pause,
              onPress: () => setPaused(true, 'Webhook paused'),
            },
            {
              label: 'Delete',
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
              : 'Changes are kept, and sent when you resume'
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
