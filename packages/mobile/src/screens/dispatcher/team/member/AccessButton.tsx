// Deactivates a member, or lets them back in.
import { teamApi, type TeamMember } from '@vanward/shared';
import { AppText, Button } from '../../../../components/ui';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useStandDown } from './useStandDown';

interface AccessButtonProps {
  member: TeamMember;
}

export default function AccessButton({ member }: AccessButtonProps) {
  const { id, name, active, leftAt } = member;
  const attempt = useAttempt();
  const standDown = useStandDown(member);
  const [update, busy] = useApiMutation(teamApi.update, teamApi.list);

  if (!active && leftAt)
    return (
      <AppText tone="neutral">
        They chose to leave. A new invite brings them back.
      </AppText>
    );

  const handlePress = () =>
    attempt(async () => {
      const consequence =
        'They will be signed out and lose access. Their history stays.';
      if (
        active &&
        !(await standDown(`Deactivate ${name}?`, consequence, 'Deactivate'))
      )
        return;
      await update({ params: { id }, body: { active: !active } });
    });
  return (
    <Button
      variant={active ? 'dangerTinted' : 'tinted'}
      label={active ? 'Deactivate' : 'Reactivate'}
      busy={busy}
      onPress={handlePress}
    />
  );
}
