// Makes an API key, and shows its secret the one time that it can be shown.
import { apiKeyApi, apiKeyDraftSchema } from '@vanward/shared';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { SaveSheet, TextField, useZodForm } from '../../../components/forms';
import {
  Banner,
  Button,
  FormSheet,
  TextBox,
  useToast,
} from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import { useApiMutation } from '../../../hooks/server/useApiMutation';
import { useTextScale } from '../../../theme/textScale';

interface ApiKeySheetProps {
  onClose: () => void;
}

const KEY_LINES = 2;

export default function ApiKeySheet({ onClose }: ApiKeySheetProps) {
  const { links } = useDevice();
  const toast = useToast();
  const lines = Math.ceil(KEY_LINES * useTextScale());
  const [create] = useApiMutation(apiKeyApi.create, apiKeyApi.list);
  const [secret, setSecret] = useState<string>();
  const { control, ...saving } = useZodForm(
    apiKeyDraftSchema,
    { name: '' },
    async body => setSecret((await create({ body })).secret)
  );

  if (!secret) {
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
      </SaveSheet>
    );
  }

  const handleCopy = async () =>
    toast(
      (await links.copy(secret))
        ? { message: 'Key copied' }
        : { message: 'Select the key and copy it by hand', tone: 'trouble' }
    );
  return (
    <FormSheet title="New API key" onClose={onClose}>
      <Banner
        tone="progress"
        message="Copy this key now. It is never shown again."
      />
      <TextBox
        label="API key"
        value={secret}
        readOnly
        autoFocus
        selectTextOnFocus
        multiline
        numberOfLines={lines}
      />
      <Button large icon={Copy} label="Copy key" onPress={handleCopy} />
    </FormSheet>
  );
}
