// The members as rows, where a table has no room.
import type { TeamMember } from '@vanward/shared';
import { Avatar, Badge, Card, ListRow } from '../../../components/ui';
import { roleWords } from '../../../helpers/words/roles';
import { diagnose, memberStatus } from './memberStatus';

export interface MembersProps {
  members: TeamMember[];
  now: number;
  onOpen: (member: TeamMember) => void;
}

export default function MemberList({ members, now, onOpen }: MembersProps) {
  return (
    <Card rows>
      {members.map(member => {
        const trouble = diagnose(member, now);
        return (
          <ListRow
            key={member.id}
            leading={<Avatar member={member} />}
            title={member.name}
            detail={trouble?.message ?? roleWords()[member.role].label}
            detailTone={trouble ? 'progress' : 'neutral'}
            trailing={null}
            aside={<Badge {...memberStatus(member, now)} />}
            onPress={() => onOpen(member)}
          />
        );
      })}
    </Card>
  );
}
