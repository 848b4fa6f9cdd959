// Everything about one member, which an admin can change.
import { hasJoined, type TeamMember } from '@vanward/shared';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import {
  Badge,
  Banner,
  Card,
  FormSheet,
  ListRow,
} from '../../../../components/ui';
import { ROLE_WORDS } from '../../../../helpers/words/roles';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useOrganisation } from '../../../../hooks/useMembership';
import { describeExpiry } from '../invites/inviteWords';
import { useInvite } from '../invites/useInvite';
import { diagnose, memberStatus } from '../memberStatus';
import ProfileSheet from '../profile/ProfileSheet';
import { describeProfile, VEHICLE_LOOKS } from '../profile/profileWords';
import AccessButton from './AccessButton';
import PhoneSection from './PhoneSection';
import RoleSheet from './RoleSheet';

interface MemberSheetProps {
  member: TeamMember;
  now: number;
  editable: boolean;
  onClose: () => void;
}

export default function MemberSheet({
  member,
  now,
  editable,
  onClose,
}: MemberSheetProps) {
  const [editing, setEditing] = useState<'role' | 'profile'>();
  const { timezone } = useOrganisation();
  const attempt = useAttempt();
  const invite = useInvite();
  const drives = member.role === 'driver';
  const trouble = diagnose(member, now);
  const edit = (part: typeof editing) =>
    editable && member.active ? () => setEditing(part) : undefined;
  const handleEdited = () => setEditing(undefined);

  return (
    <FormSheet
      title={member.name}
      subtitle={member.email}
      width={560}
      onClose={onClose}
    >
      <Badge {...memberStatus(member, now)} />
      {trouble && <Banner tone="progress" {...trouble} />}
      <Card rows>
        <ListRow
          icon={UserRound}
          title="Name and role"
          detail={ROLE_WORDS[member.role].label}
          onPress={edit('role')}
        />
        {drives && (
          <ListRow
            icon={VEHICLE_LOOKS[member.vehicle].icon}
            title="Vehicle and hours"
            detail={describeProfile(member)}
            onPress={edit('profile')}
          />
        )}
        {editable && !hasJoined(member) && member.inviteExpiresAt && (
          <ListRow
            icon={Send}
            title="Send the invite again"
            detail={describeExpiry(member.inviteExpiresAt, now, timezone)}
            trailing={null}
            onPress={() =>
              attempt(() => invite({ email: member.email, role: member.role }))
            }
          />
        )}
      </Card>
      {drives && hasJoined(member) && (
        <PhoneSection driver={member} now={now} />
      )}
      {editable && <AccessButton member={member} />}
      {editing === 'role' && (
        <RoleSheet member={member} onClose={handleEdited} />
      )}
      {editing === 'profile' && (
        <ProfileSheet driver={member} onClose={handleEdited} />
      )}
    </FormSheet>
  );
}
