// Where someone without an organisation creates one or joins one.
import { t } from '@vanward/shared';
import { useEffect, useState } from 'react';
import { FieldRow } from '../../../components/forms';
import { AppText, Button, Divider } from '../../../components/ui';
import { useAccountExits } from '../../../hooks/useAccountExits';
import { useAccount } from '../../../hooks/useMembership';
import { useAppDispatch } from '../../../store/hooks';
import { refreshAccount } from '../../../store/session/sessionThunks';
import AuthFrame from '../AuthFrame';
import { breakable } from '../../../helpers/words/breakable';
import InviteChoices from './InviteChoices';
import JoinedStep from './JoinedStep';
import NewOrganisationForm from './NewOrganisationForm';
import { welcomeWords } from './welcomeWords';

const LOOK_FOR_INVITES_MS = 5000;

export default function WelcomeScreen() {
  const account = useAccount();
  const {
    email,
    member,
    welcomeFrom,
    invites,
    shutOut,
    mayCreateOrganisation,
  } = account;
  const onlyCreates = invites.length === 0 && !shutOut;
  const dispatch = useAppDispatch();
  const exits = useAccountExits();
  const [creating, setCreating] = useState(onlyCreates);

  useEffect(() => {
    const timer = setInterval(
      () => void dispatch(refreshAccount()).catch(() => undefined),
      LOOK_FOR_INVITES_MS
    );
    return () => clearInterval(timer);
  }, [dispatch]);

  if (member && welcomeFrom !== null)
    return <JoinedStep inviterName={welcomeFrom} />;
  return (
    <AuthFrame {...welcomeWords(account)}>
      <InviteChoices invites={invites} />
      {mayCreateOrganisation && creating && !onlyCreates && (
        <>
          <Divider />
          <AppText variant="title" level={2}>
            {t('Or create your own')}
          </AppText>
        </>
      )}
      {mayCreateOrganisation &&
        (creating || onlyCreates ? (
          <NewOrganisationForm />
        ) : (
          <Button
            variant="plain"
            label={t('Create my own organisation')}
            onPress={() => setCreating(true)}
          />
        ))}
      <Divider />
      <AppText variant="detail" tone="neutral" centred>
        {t('Signed in as {email}', { email: breakable(email) })}
      </AppText>
      <FieldRow>
        <Button variant="plain" label={t('Sign out')} onPress={exits.signOut} />
        <Button
          variant="plain"
          label={t('Delete account')}
          onPress={exits.erase}
        />
      </FieldRow>
    </AuthFrame>
  );
}
