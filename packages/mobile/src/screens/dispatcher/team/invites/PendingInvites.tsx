// The invites that nobody has accepted yet.
import {
  dateIn,
  formatDate,
  teamApi,
  toMillis,
  type Invite,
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
import { ROLE_WORDS } from '../../../../helpers/words/roles';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useWide } from '../../../../hooks/useWide';
import { useTeamQuery } from '../useTeamQuery';

interface PendingInvitesProps {
  now: number;
}

export default function PendingInvites({ now }: PendingInvitesProps) {
  const { timezone } = useOrganisation();
  const wide = useWide();
  const attempt = useAttempt();
  const { data, error, refetch } = useTeamQuery(teamApi.listInvites, {});
  const [renew] = useApiMutation(teamApi.invite, teamApi.listInvites);
  const [revoke] = useApiMutation(teamApi.revokeInvite, teamApi.listInvites);

  if (!data && error)
    return (
      <ErrorState
        title="The invites could not be loaded"
        error={error}
        onRetry={refetch}
      />
    );
  if (!data?.invites.length) return null;

  const actionsFor = ({ id, email, role, name }: Invite): MenuItem[] => [
    {
      label: 'Send again',
      icon: Send,
      onPress: () =>
        attempt(
          () => renew({ body: { email, role, name: name ?? undefined } }),
          'Invite sent again'
        ),
    },
    {
      label: 'Revoke',
      icon: Ban,
      destructive: true,
      onPress: () =>
        attempt(() => revoke({ params: { id } }), 'Invite revoked'),
    },
  ];
  return (
    <ScreenSection title="Invited">
      <Card rows>
        {data.invites.map(invite => {
          const expired = toMillis(invite.expiresAt) <= now;
          const day = formatDate(dateIn(invite.expiresAt, timezone));
          return (
            <ListRow
              key={invite.id}
              leading={
                wide && (
                  <IconTile
                    icon={Mail}
                    tone={expired ? 'progress' : 'neutral'}
                  />
                )
              }
              title={invite.email}
              detail={`${ROLE_WORDS[invite.role].label} · ${expired ? 'Expired' : 'Expires'} ${day}`}
              trailing={
                <MenuButton
                  label={`Invite for ${invite.email}`}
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
