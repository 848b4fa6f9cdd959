// The invites from which someone without an organisation chooses.
import { accountApi, t, type OfferedInvite } from '@vanward/shared';
import { Button, Card, ListRow } from '../../../components/ui';
import { roleWords } from '../../../helpers/words/roles';
import { useAccountMutation } from '../../../hooks/server/useAccountMutation';
import { useAttempt } from '../../../hooks/useAttempt';

interface InviteChoicesProps {
  invites: OfferedInvite[];
}

export default function InviteChoices({ invites }: InviteChoicesProps) {
  const attempt = useAttempt();
  const [accept, busy] = useAccountMutation(accountApi.acceptInvite);
  return invites.map(({ id, organisationName, inviterName, role }) => (
    <Card key={id}>
      <ListRow
        flush
        title={organisationName}
        detail={roleWords()[role].invitedBy(inviterName)}
      />
      <Button
        label={t('Join')}
        aria-label={t('Join {organisation}', {
          organisation: organisationName,
        })}
        disabled={busy}
        onPress={() => attempt(() => accept({ params: { id } }))}
      />
    </Card>
  ));
}
