// Changes the name by which colleagues and clients know a member.
import { accountApi, t } from '@vanward/shared';
import { SaveSheet, TextField, useZodForm } from '../../components/forms';
import { useAccountMutation } from '../../hooks/server/useAccountMutation';
import { useMember } from '../../hooks/useMembership';

interface NameSheetProps {
  onClose: () => void;
}

export default function NameSheet({ onClose }: NameSheetProps) {
  const { name } = useMember();
  const [update] = useAccountMutation(accountApi.update);
  const { control, ...saving } = useZodForm(
    accountApi.update.body,
    { name },
    body => update({ body }).then(onClose)
  );
  return (
    <SaveSheet title={t('Your name')} saving={saving} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('Name')}
        autoComplete="name"
        autoFocus
      />
    </SaveSheet>
  );
}
