// Takes the mailed code, and signs in as soon as it is whole.
import { authApi, CODE_LENGTH, CODE_LIFETIME_MIN, t } from '@vanward/shared';
import { useState } from 'react';
import {
  FailureBanner,
  FieldFrame,
  FieldRow,
  useField,
  useZodForm,
} from '../../../components/forms';
import { Banner, Button } from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import { useAttempt } from '../../../hooks/useAttempt';
import { ApiError } from '../../../services/ApiError';
import { useAppDispatch } from '../../../store/hooks';
import { requestCode, signIn } from '../../../store/session/sessionThunks';
import type { AwaitedCode } from '../../../store/session/signInSlice';
import AuthFrame from '../AuthFrame';
import { breakable } from '../../../helpers/words/breakable';

interface CodeStepProps extends AwaitedCode {
  onBack: () => void;
}

function introOf({ email, delayed, invitedOnly }: AwaitedCode) {
  const address = breakable(email);
  const minutes = CODE_LIFETIME_MIN;
  if (invitedOnly)
    return t(
      'If {address} has an account or an invite here, it will get a six-digit code that works for {minutes} minutes. If none comes, ask your admin for an invite.',
      { address, minutes }
    );
  return delayed
    ? t(
        'We are sending a six-digit code to {address}. It works for {minutes} minutes.',
        { address, minutes }
      )
    : t(
        'We sent a six-digit code to {address}. It works for {minutes} minutes.',
        { address, minutes }
      );
}

export default function CodeStep({ onBack, ...awaited }: CodeStepProps) {
  const { email, delayed } = awaited;
  const { CodeInput } = useDevice();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [mailing, setMailing] = useState(false);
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
  const code = useField({ control, name: 'code', label: t('Code') });

  const handleChange = (digits: string) => {
    form.clearErrors();
    form.setValue('code', digits);
    if (digits.length === CODE_LENGTH) submit();
  };
  const handleResend = async () => {
    form.reset();
    setMailing(true);
    await attempt(
      () => dispatch(requestCode(email)),
      t('Asked for a new code. Earlier ones no longer work.')
    );
    setMailing(false);
  };
  return (
    <AuthFrame title={t('Check your mail')} intro={introOf(awaited)}>
      {delayed && (
        <Banner
          tone="progress"
          message={t('The mail is held up')}
          detail={t(
            'We will keep trying to send it. If you have a password, you can use that instead.'
          )}
        />
      )}
      <FieldFrame {...code.frame}>
        <CodeInput
          autoFocus
          length={CODE_LENGTH}
          accessibilityLabel={t('Code')}
          value={code.value ?? ''}
          invalid={code.invalid || !!failure}
          onChange={handleChange}
        />
      </FieldFrame>
      {!code.invalid && <FailureBanner failure={failure} />}
      <Button large label={t('Sign in')} busy={busy} onPress={submit} />
      <FieldRow>
        <Button variant="plain" label={t('Go back')} onPress={onBack} />
        <Button
          variant="plain"
          label={t('Send again')}
          busy={mailing}
          onPress={handleResend}
        />
      </FieldRow>
    </AuthFrame>
  );
}
