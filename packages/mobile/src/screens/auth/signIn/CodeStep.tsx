// Takes the mailed code, and signs in as soon as it is whole.
import { authApi, CODE_LENGTH } from '@vanward/shared';
import {
  FailureBanner,
  FieldFrame,
  FieldRow,
  useField,
  useZodForm,
} from '../../../components/forms';
import { Banner, Button } from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import { useApiMutation } from '../../../hooks/server/useApiMutation';
import { useAttempt } from '../../../hooks/useAttempt';
import { ApiError } from '../../../services/ApiError';
import { useAppDispatch } from '../../../store/hooks';
import { signIn } from '../../../store/session/sessionThunks';
import AuthFrame from '../AuthFrame';
import { breakable } from '../breakable';

export interface MailedCode {
  email: string;
  delayed: boolean;
}

interface CodeStepProps extends MailedCode {
  onBack: () => void;
}

export default function CodeStep({ email, delayed, onBack }: CodeStepProps) {
  const { CodeInput } = useDevice();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [requestCode, mailing] = useApiMutation(authApi.requestCode);
  const { form, control, submit, busy, failure } = useZodForm(
    authApi.signIn.body,
    { email, code: '' },
    async credentials => {
      try {
        await dispatch(signIn(credentials));
      } catch (error) {
        // Full boxes would leave no room for the next try.
        if (error instanceof ApiError && !error.retryable)
          form.setValue('code', '');
        throw error;
      }
    }
  );
  const code = useField({ control, name: 'code', label: 'Code' });

  const handleChange = (digits: string) => {
    form.clearErrors();
    form.setValue('code', digits);
    if (digits.length === CODE_LENGTH) submit();
  };
  const handleResend = () => {
    form.reset();
    return attempt(
      () => requestCode({ body: { email } }),
      'A new code is on its way'
    );
  };
  return (
    <AuthFrame
      title="Check your mail"
      intro={`We sent a six-digit code to ${breakable(email)}. It works for 10 minutes.`}
    >
      {delayed && (
        <Banner
          tone="progress"
          message="The mail is held up"
          detail="We will keep trying to send it. If you have a password, you can use that instead."
        />
      )}
      <FieldFrame {...code.frame}>
        <CodeInput
          autoFocus
          length={CODE_LENGTH}
          accessibilityLabel="Code"
          value={code.value ?? ''}
          invalid={code.invalid || !!failure}
          onChange={handleChange}
        />
      </FieldFrame>
      <FailureBanner failure={failure} />
      <Button large label="Sign in" busy={busy} onPress={submit} />
      <FieldRow>
        <Button variant="plain" label="Go back" onPress={onBack} />
        <Button
          variant="plain"
          label="Send again"
          busy={mailing}
          onPress={handleResend}
        />
      </FieldRow>
    </AuthFrame>
  );
}
