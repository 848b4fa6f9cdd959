// Asks before a member stops working, saying what becomes of their tasks, unsent work and API keys.
import { t, teamApi, type TeamMember } from '@vanward/shared';
import { useConfirm } from '../../../../components/ui';
import { apiKeyWarning } from '../../../../helpers/words/apiKeyWarning';
import { useHttp } from '../../../../hooks/server/useHttp';

export function useStandDown(member: TeamMember) {
  const confirm = useConfirm();
  const http = useHttp();
  return async (title: string, consequence: string, confirmLabel: string) => {
    // The warning must be about the phone as it is now.
    const { members } = await http.call(teamApi.list, {});
    const { openTaskCount, mayHoldUnsentWork, apiKeyCount } =
      members.find(({ id }) => id === member.id) ?? member;
    const tasks = t(
      '{count, plural, one {# open task will return to Unassigned.} other {# open tasks will return to Unassigned.}}',
      { count: openTaskCount }
    );
    return confirm({
      title,
      message: openTaskCount > 0 ? `${consequence} ${tasks}` : consequence,
      warning: mayHoldUnsentWork
        ? t(
            'Their phone may hold unsent work. It can arrive only while they are an active driver.'
          )
        : apiKeyWarning(apiKeyCount, member.name),
      confirmLabel,
      destructive: true,
    });
  };
}
