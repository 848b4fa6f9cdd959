// Where a mailed link leads. It waits for a tap, since mail scanners open links and would use it up.
import { t } from '@vanward/shared';
import { useState } from 'react';
import { FailureBanner } from '../../../components/forms';
import { Button } from '../../../components/ui';
import { errorMessage } from '../../../helpers/words/errorMessage';
import { ApiError } from '../../../services/ApiError';
import { useAppDispatch } from '../../../store/hooks';
import { signIn } from '../../../store/session/sessionThunks';
import AuthFrame from '../AuthFrame';

interface LinkStepProps {
  link: string;
  /** The link will never work, for the reason given. */
  onRefused: (reason: string) => void;
}

export default function LinkStep({ link, onRefused }: LinkStepProps) {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function handleSignIn() {
    setBusy(true);
    try {
      await dispatch(signIn({ link }));
    } catch (error) {
      setBusy(false);
      if (error instanceof ApiError && !error.retryable)
        onRefused(error.message);
      else setFailure(errorMessage(error));
    }
  }
  return (
    <AuthFrame
      title={t('Finish signing in')}
      intro={t(
        'The link from your mail works once, and signs you in on this device.'
      )}
    >
      <FailureBanner failure={failure} />
      <Button large label={t('Sign in')} busy={busy} onPress={handleSignIn} />
    </AuthFrame>
  );
}
