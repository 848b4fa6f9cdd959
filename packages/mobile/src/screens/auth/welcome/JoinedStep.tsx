// Names the firm and the inviter, before someone starts work for them.
import { accountApi, t } from '@vanward/shared';
import { Button } from '../../../components/ui';
import { roleWords } from '../../../helpers/words/roles';
import { useAccountExits } from '../../../hooks/useAccountExits';
import { useAccountMutation } from '../../../hooks/server/useAccountMutation';
import { useAttempt } from '../../../hooks/useAttempt';
import { useMember, useOrganisation } from '../../../hooks/useMembership';
import AuthFrame from '../AuthFrame';

interface JoinedStepProps {
  inviterName: string;
}

export default function JoinedStep({ inviterName }: JoinedStepProps) {
  const { name } = useOrganisation();
  const { role } = useMember();
  const attempt = useAttempt();
  const [update, updating] = useAccountMutation(accountApi.update);
  const { leave } = useAccountExits();
  return (
    <AuthFrame
      title={t('Welcome to {organisation}', { organisation: name })}
      intro={`${roleWords()[role].invitedBy(inviterName)} ${role === 'driver' ? t('Your stops for each day will be here, in order.') : t('Plan the day and follow it from here.')}`}
    >
      <Button
        large
        label={t('Continue')}
        busy={updating}
        onPress={() => attempt(() => update({ body: { welcomeFrom: null } }))}
      />
      <Button variant="plain" label={t('Not my firm')} onPress={leave} />
    </AuthFrame>
  );
}
