// Everything about one member, which an admin can change.
import { hasJoined, t, type TeamMember } from '@vanward/shared';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Phone from 'lucide-react-native/icons/phone';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import {
  Badge,
  Banner,
  Card,
  FormSheet,
  ListRow,
} from '../../../../components/ui';
import { roleWords } from '../../../../helpers/words/roles';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useOrganisation } from '../../../../hooks/useMembership';
import { describeExpiry } from '../invites/inviteWords';
import { useInvite } from '../invites/useInvite';
import { diagnose, memberStatus } from '../memberStatus';
import ProfileSheet from '../profile/ProfileSheet';
import { describeProfile, vehicleLooks } from '../profile/profileWords';
import SkillsSheet from '../profile/SkillsSheet';
import { describeWeekdays } from '../week/dayHours';
import WeekdaysSheet from '../week/WeekdaysSheet';
import AccessButton from './AccessButton';
import PhoneNumberSheet from './PhoneNumberSheet';
import PhoneSection from './PhoneSection';
import RoleSheet from './RoleSheet';

interface MemberSheetProps {
  member: TeamMember;
  now: number;
  editable: boolean;
  onClose: () => void;
}

const DRIVER_SHEETS = {
  profile: ProfileSheet,
  weekdays: WeekdaysSheet,
  skills: SkillsSheet,
  phone: PhoneNumberSheet,
};

export default function MemberSheet({
  member,
  now,
  editable,
  onClose,
}: MemberSheetProps) {
  const [editing, setEditing] = useState<'role' | keyof typeof DRIVER_SHEETS>();
  const { timezone, ...units } = useOrganisation();
  const attempt = useAttempt();
  const invite = useInvite();
  const drives = member.role === 'driver';
  const trouble = diagnose(member, now);
  const edit = (part: typeof editing) =>
    editable && member.active ? () => setEditing(part) : undefined;
  const handleEdited = () => setEditing(undefined);
  const DriverSheet = editing && editing !== 'role' && DRIVER_SHEETS[editing];
  const driverRows = [
    {
      icon: vehicleLooks()[member.vehicle].icon,
      title: t('Vehicle and hours'),
      detail: describeProfile(member, units),
      onPress: edit('profile'),
    },
    {
      icon: CalendarDays,
      title: t('Ordinary week'),
      detail: describeWeekdays(member),
      onPress: edit('weekdays'),
    },
    {
      icon: Wrench,
      title: t('Skills'),
      detail: member.skills.join(', ') || t('None', { context: 'skills' }),
      onPress: edit('skills'),
    },
    {
      icon: Phone,
      title: t('Phone number'),
      detail: member.phone ?? t('None', { context: 'phone number' }),
      onPress: edit('phone'),
    },
  ];

  return (
    <FormSheet
      title={member.name}
      subtitle={member.email}
      width={560}
      onClose={onClose}
    >
      <Badge {...memberStatus(member, now)} />
      {trouble && <Banner tone="progress" {...trouble} />}
      <Card rows tabIndex={editable ? undefined : 0}>
        <ListRow
          icon={UserRound}
          title={t('Name and role')}
          detail={roleWords()[member.role].label}
          onPress={edit('role')}
        />
        {drives &&
          driverRows.map((row, index) => <ListRow key={index} {...row} />)}
        {editable && !hasJoined(member) && member.inviteExpiresAt && (
          <ListRow
            icon={Send}
            title={t('Send the invite again')}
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
      {DriverSheet && <DriverSheet driver={member} onClose={handleEdited} />}
    </FormSheet>
  );
}
