// Takes an e-mail address, then mails it a code or checks its password.
import { emailSchema, t, withError } from '@vanward/shared';
import { useState } from 'react';
import { z } from 'zod';
import {
  FailureBanner,
  PasswordField,
  TextField,
  useZodForm,
} from '../../../components/forms';
import { Button } from '../../../components/ui';
import { useAppDispatch } from '../../../store/hooks';
import { requestCode, signIn } from '../../../store/session/sessionThunks';

interface EmailFormProps {
  initialEmail: string;
  onCodeRequested: () => void;
}

const codeSchema = z.object({ email: emailSchema, password: z.string() });
const passwordSchema = codeSchema.extend({
  password: z.string().min(1, withError('Enter your password')),
});

export default function EmailForm({
  initialEmail,
  onCodeRequested,
}: EmailFormProps) {
  const dispatch = useAppDispatch();
  const [byPassword, setByPassword] = useState(false);
  const { form, control, submit, busy, failure } = useZodForm(
    byPassword ? passwordSchema : codeSchema,
    { email: initialEmail, password: '' },
    async ({ email, password }) => {
      if (byPassword) await dispatch(signIn({ email, password }));
      else await dispatch(requestCode(email)).then(onCodeRequested);
    }
  );

  const handleSwitch = () => {
    form.clearErrors();
    setByPassword(!byPassword);
  };
  return (
    <>
      <TextField
        control={control}
        name="email"
        label={t('E-mail address')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="go"
        autoFocus
        onSubmitEditing={submit}
      />
      {byPassword && (
        <PasswordField
          control={control}
          name="password"
          label={t('Password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      )}
      <FailureBanner failure={failure} />
      <Button
        large
        label={byPassword ? t('Sign in') : t('Mail me a code')}
        busy={busy}
        onPress={submit}
      />
      <Button
        variant="plain"
        label={
          byPassword
            ? t('Use a mailed code instead')
            : t('Use a password instead')
        }
        onPress={handleSwitch}
      />
    </>
  );
}
