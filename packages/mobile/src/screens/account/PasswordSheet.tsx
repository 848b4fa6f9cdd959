// Sets or changes the password.
import { accountApi, t } from '@vanward/shared';
import { SaveSheet, PasswordField, useZodForm } from '../../components/forms';
import { useToast } from '../../components/ui';
import { useAccountMutation } from '../../hooks/server/useAccountMutation';

interface PasswordSheetProps {
  title: string;
  onClose: () => void;
}

export default function PasswordSheet({ title, onClose }: PasswordSheetProps) {
  const toast = useToast();
  const [setPassword] = useAccountMutation(accountApi.setPassword);
  const { control, ...saving } = useZodForm(
    accountApi.setPassword.body,
    { password: '' },
    async body => {
      await setPassword({ body });
      toast({ message: t('Your password is saved') });
      onClose();
    }
  );
  return (
    <SaveSheet
      title={title}
      subtitle={t('This signs you out on your other devices.')}
      saving={saving}
      onClose={onClose}
    >
      <PasswordField
        control={control}
        name="password"
        label={t('New password')}
        hint={t('At least 10 characters. A mailed code always works too.')}
        autoComplete="new-password"
        autoFocus
      />
    </SaveSheet>
  );
}
