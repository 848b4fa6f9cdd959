// The invites that nobody has accepted yet.
import {
  t,
  teamApi,
  toMillis,
  type Invite,
  type Member,
} from '@vanward/shared';
import Ban from 'lucide-react-native/icons/ban';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import ScreenSection from '../../../../components/layout/ScreenSection';
import {
  Card,
  ErrorState,
  IconTile,
  ListRow,
  MenuButton,
  type MenuItem,
} from '../../../../components/ui';
import { roleWords } from '../../../../helpers/words/roles';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useWide } from '../../../../hooks/useWide';
import { useFocusedQuery } from '../../../../hooks/server/useFocusedQuery';
import { describeExpiry, inviteTrouble } from './inviteWords';
import { useInvite } from './useInvite';

interface PendingInvitesProps {
  /** Invited drivers are among these, and need no second row. */
  listed: Member[];
  now: number;
}

export default function PendingInvites({ listed, now }: PendingInvitesProps) {
  const { timezone } = useOrganisation();
  const sendAgain = useInvite();
  const wide = useWide();
  const attempt = useAttempt();
  const { data, error, refetch } = useFocusedQuery(teamApi.listInvites, {});
  const [revoke] = useApiMutation(teamApi.revokeInvite, teamApi.listInvites);

  if (!data && error)
    return (
      <ErrorState
        title={t('The invites could not be loaded')}
        error={error}
        onRetry={refetch}
      />
    );
  const invites = data?.invites.filter(({ email }) =>
    listed.every(member => member.email !== email)
  );
  if (!invites?.length) return null;

  const actionsFor = ({ id, email, role }: Invite): MenuItem[] => [
    {
      label: t('Send again'),
      icon: Send,
      onPress: () => attempt(() => sendAgain({ email, role })),
    },
    {
      label: t('Revoke'),
      icon: Ban,
      destructive: true,
      onPress: () =>
        attempt(() => revoke({ params: { id } }), t('Invite revoked')),
    },
  ];
  return (
    <ScreenSection title={t('Invited')}>
      <Card rows>
        {invites.map(invite => {
          const expired = toMillis(invite.expiresAt) <= now;
          const trouble = inviteTrouble(invite.mailStatus);
          return (
            <ListRow
              key={invite.id}
              leading={
                wide && (
                  <IconTile
                    icon={Mail}
                    tone={expired || trouble ? 'progress' : 'neutral'}
                  />
                )
              }
              title={invite.email}
              detail={
                trouble
                  ? `${trouble.message}\n${trouble.detail}`
                  : `${roleWords()[invite.role].label} · ${describeExpiry(invite.expiresAt, now, timezone)}`
              }
              detailTone={trouble ? 'progress' : 'neutral'}
              trailing={
                <MenuButton
                  label={t('Invite for {email}', { email: invite.email })}
                  items={actionsFor(invite)}
                />
              }
            />
          );
        })}
      </Card>
    </ScreenSection>
  );
}
