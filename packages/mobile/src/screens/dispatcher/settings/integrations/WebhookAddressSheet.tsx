// Changes the address that a webhook calls.
import {
  t,
  webhookApi,
  webhookDraftSchema,
  type Webhook,
} from '@vanward/shared';
import { SaveSheet, useZodForm } from '../../../../components/forms';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import UrlField from './UrlField';

interface WebhookAddressSheetProps {
  webhook: Webhook;
  onClose: () => void;
}

const schema = webhookDraftSchema.pick({ url: true });

export default function WebhookAddressSheet({
  webhook: { id, url },
  onClose,
}: WebhookAddressSheetProps) {
  const [update] = useApiMutation(webhookApi.update, webhookApi.list);
  const { control, ...saving } = useZodForm(schema, { url }, (_values, body) =>
    update({ params: { id }, body }).then(onClose)
  );
  return (
    <SaveSheet title={t('Webhook address')} saving={saving} onClose={onClose}>
      <UrlField
        control={control}
        name="url"
        hint={t(
          'The signing secret stays the same. Whatever has not been delivered goes to the new address.'
        )}
      />
    </SaveSheet>
  );
}
