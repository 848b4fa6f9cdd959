// Where a mailed link or an invite leads while someone is already signed in.
import { t } from '@vanward/shared';
import { useState } from 'react';
import { FailureBanner } from '../../components/forms';
import { Button } from '../../components/ui';
import { useDevice } from '../../device/DeviceProvider';
import { errorMessage } from '../../helpers/words/errorMessage';
import { useAccount } from '../../hooks/useMembership';
import {
  homeOf,
  type RootScreenProps,
  type SignInParams,
} from '../../navigation/rootRoutes';
import { ApiError } from '../../services/ApiError';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectServerUrl } from '../../store/session/sessionSlice';
import { signOut, switchByLink } from '../../store/session/sessionThunks';
import AuthFrame from './AuthFrame';
import { breakable } from '../../helpers/words/breakable';
import OpenInAppCard from './signIn/OpenInAppCard';
import SignedInCard from './SignedInCard';
import { useDriverSignOut } from './useDriverSignOut';

interface SwitchAccountScreenProps extends RootScreenProps<'SwitchAccount'> {
  /** Keeps the invite's details for Sign-in. */
  onCarry: (invite: SignInParams) => void;
}

export default function SwitchAccountScreen({
  navigation,
  route,
  onCarry,
}: SwitchAccountScreenProps) {
  const { email, link, server } = route.params ?? {};
  const dispatch = useAppDispatch();
  const account = useAccount();
  const serverUrl = useAppSelector(selectServerUrl);
  const elsewhere =
    useDevice().serverUrl === null && !!server && server !== serverUrl;
  const { warning, windDown } = useDriverSignOut();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [spent, setSpent] = useState(false);

  const handleStay = () =>
    navigation.reset({ routes: [{ name: homeOf(account) }] });
  async function handleSwitch() {
    setBusy(true);
    try {
      if (!link || spent) {
        await windDown();
        onCarry({ email, server });
        dispatch(signOut());
      } else if (!(await dispatch(switchByLink(link, windDown)))) handleStay();
    } catch (error) {
      setFailure(errorMessage(error));
      setSpent(error instanceof ApiError && !error.retryable);
      setBusy(false);
    }
  }

  const invitee = email?.toLowerCase() ?? account.email;
  if (!link && !elsewhere && invitee === account.email) {
    return (
      <AuthFrame
        title={t('You are signed in')}
        intro={
          account.organisation
            ? t(
                'You can belong to one organisation at a time. If this invite is from another, first leave or delete yours in Settings.'
              )
            : t('Your invites are on the next screen.')
        }
      >
        <SignedInCard />
        <Button large label={t('Continue')} onPress={handleStay} />
        <OpenInAppCard email={invitee} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame
      title={t('Switch account?')}
      intro={
        link
          ? t(
              'This link signs in whoever it was mailed to, in place of the account below.'
            )
          : elsewhere
            ? t(
                'This invite is for {email} at {server}. Switching to it signs out the account below.',
                { email: breakable(invitee), server }
              )
            : t(
                'This invite is for {email}. Switching to it signs out the account below.',
                { email: breakable(invitee) }
              )
      }
    >
      <SignedInCard warning={warning} />
      <FailureBanner failure={failure} />
      <Button
        large
        label={spent ? t('Sign out and ask for a code') : t('Switch account')}
        busy={busy}
        onPress={handleSwitch}
      />
      <Button
        variant="plain"
        label={t('Stay signed in')}
        onPress={handleStay}
      />
    </AuthFrame>
  );
}
