// Deactivates a member or revokes their invite, or lets them back in.
import { hasJoined, t, teamApi, type TeamMember } from '@vanward/shared';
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
        {t('They chose to leave. A new invite brings them back.')}
      </AppText>
    );

  const [label, question, consequence] = hasJoined(member)
    ? [
        t('Deactivate'),
        t('Deactivate {member}?', { member: name }),
        t('They will be signed out and lose access. Their history stays.'),
      ]
    : [
        t('Revoke invite'),
        t('Revoke the invite of {member}?', { member: name }),
        t('They will no longer be able to join.'),
      ];
  const handlePress = () =>
    attempt(async () => {
      if (active && !(await standDown(question, consequence, label))) return;
      await update({ params: { id }, body: { active: !active } });
    });
  return (
    <Button
      variant={active ? 'dangerTinted' : 'tinted'}
      label={active ? label : t('Reactivate')}
      busy={busy}
      onPress={handlePress}
    />
  );
}
