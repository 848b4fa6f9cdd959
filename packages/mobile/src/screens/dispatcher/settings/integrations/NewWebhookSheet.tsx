// Adds a webhook, for every task or for one shop's.
import {
  apiKeyApi,
  t,
  webhookApi,
  webhookDraftSchema,
  withError,
} from '@vanward/shared';
import { useState } from 'react';
import {
  SaveSheet,
  SelectField,
  useZodForm,
} from '../../../../components/forms';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import { useApiQuery } from '../../../../hooks/server/useApiQuery';
import SecretSheet from './SecretSheet';
import UrlField from './UrlField';

interface NewWebhookSheetProps {
  onAdded: (id: string) => void;
  onClose: () => void;
}

/** Where there are shops, nothing is chosen at first, so that none gets every task by oversight. */
const withAudienceSchema = webhookDraftSchema.refine(
  ({ keyId }) => keyId !== undefined,
  {
    path: ['keyId'],
    ...withError('Choose whose tasks it carries'),
  }
);

export default function NewWebhookSheet({
  onAdded,
  onClose,
}: NewWebhookSheetProps) {
  const [create] = useApiMutation(webhookApi.create, webhookApi.list);
  const keys = useApiQuery(apiKeyApi.list, {}).data?.keys ?? [];
  const shopKeys = keys.filter(key => key.scope === 'own_tasks');
  const [secret, setSecret] = useState<string>();
  const { control, ...saving } = useZodForm(
    shopKeys.length > 0 ? withAudienceSchema : webhookDraftSchema,
    { url: '', keyId: undefined },
    async body => {
      const added = await create({ body });
      setSecret(added.secret);
      onAdded(added.id);
    }
  );

  if (secret)
    return <SecretSheet of="webhook" secret={secret} onClose={onClose} />;
  return (
    <SaveSheet
      title={t('New webhook')}
      saving={saving}
      saveLabel={t('Add webhook')}
      onClose={onClose}
    >
      <UrlField control={control} name="url" />
      {shopKeys.length > 0 && (
        <SelectField
          control={control}
          name="keyId"
          label={t('Tasks')}
          placeholder={t('Choose whose tasks')}
          options={[
            ...shopKeys.map(({ id, name, hint }) => ({
              value: id,
              label: t('Only those of {shop}', { shop: name }),
              detail: t('The key that ends in {characters}', {
                characters: hint,
              }),
            })),
            {
              value: null,
              label: t('Every task'),
              detail: t('For your own software'),
            },
          ]}
        />
      )}
    </SaveSheet>
  );
}
