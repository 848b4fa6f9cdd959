// Makes an API key, for the firm's own software or for one shop.
import { apiKeyApi, apiKeyDraftSchema, KEY_SCOPES } from '@vanward/shared';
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
import { SCOPE_WORDS } from './integrationWords';
import SecretSheet from './SecretSheet';

interface ApiKeySheetProps {
  onClose: () => void;
}

const SCOPE_OPTIONS = KEY_SCOPES.map(value => ({
  value,
  label: SCOPE_WORDS[value].label,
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
      title="New API key"
      saving={saving}
      saveLabel="Create key"
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="What it is for"
        placeholder="Web shop"
        autoFocus
      />
      <SelectField
        control={control}
        name="scope"
        label="What it can reach"
        pills
        options={SCOPE_OPTIONS}
        hint={SCOPE_WORDS[scope].reach}
      />
      {scope === 'own_tasks' && shops.length > 0 && (
        <SelectField
          control={control}
          name="senderId"
          label="Shop"
          hint="To replace a shop’s key, choose that shop. The new key finds its earlier tasks."
          options={[
            { value: null, label: 'A new shop' },
            ...shops.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
    </SaveSheet>
  );
}
