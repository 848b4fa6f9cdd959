// Asks before a member stops working, saying what becomes of their tasks and unsent work.
import { countOf, teamApi, type TeamMember } from '@vanward/shared';
import { useConfirm } from '../../../../components/ui';
import { useHttp } from '../../../../hooks/server/useHttp';

export function useStandDown(member: TeamMember) {
  const confirm = useConfirm();
  const http = useHttp();
  return async (title: string, consequence: string, confirmLabel: string) => {
    // The warning must be about the phone as it is now.
    const { members } = await http.call(teamApi.list, {});
    const { openTaskCount, mayHoldUnsentWork } =
      members.find(({ id }) => id === member.id) ?? member;
    const tasks =
      openTaskCount > 0
        ? ` ${countOf(openTaskCount, 'open task')} will return to Unassigned.`
        : '';
    return confirm({
      title,
      message: consequence + tasks,
      warning: mayHoldUnsentWork
        ? 'Their phone may hold unsent work. It can arrive only while they are an active driver.'
        : null,
      confirmLabel,
      destructive: true,
    });
  };
}
