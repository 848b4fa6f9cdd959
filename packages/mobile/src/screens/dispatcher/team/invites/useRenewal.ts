// Says when an invite lapses, and sends it again.
import {
  dateIn,
  formatDate,
  teamApi,
  toMillis,
  type Invite,
} from '@vanward/shared';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useOrganisation } from '../../../../hooks/useMembership';

export function useRenewal(now: number) {
  const { timezone } = useOrganisation();
  const attempt = useAttempt();
  const [invite] = useApiMutation(teamApi.invite, teamApi.listInvites);
  return {
    describeExpiry: (expiresAt: string) =>
      `${toMillis(expiresAt) <= now ? 'Expired' : 'Expires'} ${formatDate(dateIn(expiresAt, timezone))}`,
    sendAgain: ({ email, role }: Pick<Invite, 'email' | 'role'>) =>
      attempt(() => invite({ body: { email, role } }), 'Invite sent again'),
  };
}
