// Makes an API key, for the firm's own software or for one shop.
import { apiKeyApi, apiKeyDraftSchema, KEY_SCOPES, t } from '@vanward/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  SaveSheet,
  SelectField,
  TextField,
  useZodForm,
} from '../../../../components/forms';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import { useSenders } from '../../../../hooks/server/useSenders';
import { scopeWords } from './integrationWords';
import SecretSheet from './SecretSheet';

interface ApiKeySheetProps {
  onClose: () => void;
}

const scopeOptions = () =>
  KEY_SCOPES.map(value => ({
    value,
    label: scopeWords()[value].label,
  }));

export default function ApiKeySheet({ onClose }: ApiKeySheetProps) {
  const [create] = useApiMutation(apiKeyApi.create, apiKeyApi.list);
  const shops = useSenders().filter(sender => sender.scope === 'own_tasks');
  const [secret, setSecret] = useState<string>();
  const { control, ...saving } = useZodForm(
    apiKeyDraftSchema,
    { name: '', scope: 'all', senderId: null },
    async ({ senderId, ...key }) => {
      const body = key.scope === 'all' ? key : { ...key, senderId };
      setSecret((await create({ body })).secret);
    }
  );
  const scope = useWatch({ control, name: 'scope' }) ?? 'all';

  if (secret) return <SecretSheet of="key" secret={secret} onClose={onClose} />;
  return (
    <SaveSheet
      title={t('New API key')}
      saving={saving}
      saveLabel={t('Create key')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('What it is for')}
        placeholder={t('Web shop')}
        autoFocus
      />
      <SelectField
        control={control}
        name="scope"
        label={t('What it can reach')}
        pills
        options={scopeOptions()}
        hint={scopeWords()[scope].reach}
      />
      {scope === 'own_tasks' && shops.length > 0 && (
        <SelectField
          control={control}
          name="senderId"
          label={t('Shop')}
          hint={t(
            'To replace a shop’s key, choose that shop. The new key finds its earlier tasks.'
          )}
          options={[
            { value: null, label: t('A new shop') },
            ...shops.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
    </SaveSheet>
  );
}
