// Changes the address that a webhook calls.
import { webhookApi, webhookDraftSchema, type Webhook } from '@vanward/shared';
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
    <SaveSheet title="Webhook address" saving={saving} onClose={onClose}>
      <UrlField
        control={control}
        name="url"
        hint="The signing secret stays the same. Whatever has not been delivered goes to the new address."
      />
    </SaveSheet>
  );
}
