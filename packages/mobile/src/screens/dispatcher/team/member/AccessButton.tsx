// Deactivates a member or revokes their invite, or lets them back in.
import { hasJoined, teamApi, type TeamMember } from '@vanward/shared';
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

  const [label, question, consequence] = hasJoined(member)
    ? [
        'Deactivate',
        `Deactivate ${name}?`,
        'They will be signed out and lose access. Their history stays.',
      ]
    : [
        'Revoke invite',
        `Revoke the invite of ${name}?`,
        'They will no longer be able to join.',
      ];
  const handlePress = () =>
    attempt(async () => {
      if (active && !(await standDown(question, consequence, label))) return;
      await update({ params: { id }, body: { active: !active } });
    });
  return (
    <Button
      variant={active ? 'dangerTinted' : 'tinted'}
      label={active ? label : 'Reactivate'}
      busy={busy}
      onPress={handlePress}
    />
  );
}
