// Takes an e-mail address, then mails it a code or checks its password.
import { authApi, emailSchema } from '@vanward/shared';
import { useState } from 'react';
import { z } from 'zod';
import {
  FailureBanner,
  PasswordField,
  TextField,
  useZodForm,
} from '../../../components/forms';
import { Button } from '../../../components/ui';
import { useApiMutation } from '../../../hooks/server/useApiMutation';
import { useAppDispatch } from '../../../store/hooks';
import { signIn } from '../../../store/session/sessionThunks';
import type { MailedCode } from './CodeStep';

interface EmailFormProps {
  initialEmail: string;
  onCodeMailed: (mailed: MailedCode) => void;
}

const codeSchema = z.object({ email: emailSchema, password: z.string() });
const passwordSchema = codeSchema.extend({
  password: z.string().min(1, 'Enter your password'),
});

export default function EmailForm({
  initialEmail,
  onCodeMailed,
}: EmailFormProps) {
  const dispatch = useAppDispatch();
  const [requestCode] = useApiMutation(authApi.requestCode);
  const [byPassword, setByPassword] = useState(false);
  const { form, control, submit, busy, failure } = useZodForm(
    byPassword ? passwordSchema : codeSchema,
    { email: initialEmail, password: '' },
    async ({ email, password }) => {
      if (byPassword) await dispatch(signIn({ email, password }));
      else onCodeMailed({ email, ...(await requestCode({ body: { email } })) });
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
        label="E-mail address"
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
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      )}
      <FailureBanner failure={failure} />
      <Button
        large
        label={byPassword ? 'Sign in' : 'Mail me a code'}
        busy={busy}
        onPress={submit}
      />
      <Button
        variant="plain"
        label={
          byPassword ? 'Use a mailed code instead' : 'Use a password instead'
        }
        onPress={handleSwitch}
      />
    </>
  );
}
