// Where someone without an organisation creates one or joins one.
import { useEffect, useState } from 'react';
import { FieldRow } from '../../../components/forms';
import { AppText, Button, Divider } from '../../../components/ui';
import { useAccountExits } from '../../../hooks/useAccountExits';
import { useAccount } from '../../../hooks/useMembership';
import { useAppDispatch } from '../../../store/hooks';
import { refreshAccount } from '../../../store/session/sessionThunks';
import AuthFrame from '../AuthFrame';
import { breakable } from '../breakable';
import InviteChoices from './InviteChoices';
import JoinedStep from './JoinedStep';
import NewOrganisationForm from './NewOrganisationForm';

const LOOK_FOR_INVITES_MS = 5000;

const JOINING = {
  title: 'Join your team',
  intro: 'You can belong to one organisation at a time.',
};
const CREATING = {
  title: 'Create your organisation',
  intro:
    'You will be its admin. Joining a team instead? Ask them for an invite, and it will appear here.',
};

export default function WelcomeScreen() {
  const { email, member, welcomeFrom, invites } = useAccount();
  const dispatch = useAppDispatch();
  const exits = useAccountExits();
  const [creating, setCreating] = useState(invites.length === 0);

  useEffect(() => {
    const timer = setInterval(
      () => void dispatch(refreshAccount()).catch(() => undefined),
      LOOK_FOR_INVITES_MS
    );
    return () => clearInterval(timer);
  }, [dispatch]);

  if (member && welcomeFrom !== null)
    return <JoinedStep inviterName={welcomeFrom} />;
  const invited = invites.length > 0;
  return (
    <AuthFrame {...(invited ? JOINING : CREATING)}>
      {invited && <InviteChoices invites={invites} />}
      {invited && creating && (
        <>
          <Divider />
          <AppText variant="title" level={2}>
            Or create your own
          </AppText>
        </>
      )}
      {creating || !invited ? (
        <NewOrganisationForm />
      ) : (
        <Button
          variant="plain"
          label="Create my own organisation"
          onPress={() => setCreating(true)}
        />
      )}
      <Divider />
      <AppText variant="detail" tone="neutral" centred>
        Signed in as {breakable(email)}
      </AppText>
      <FieldRow>
        <Button variant="plain" label="Sign out" onPress={exits.signOut} />
        <Button variant="plain" label="Delete account" onPress={exits.erase} />
      </FieldRow>
    </AuthFrame>
  );
}
