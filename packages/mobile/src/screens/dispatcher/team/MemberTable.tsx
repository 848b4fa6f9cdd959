// The members as a table, for a desk.
import {
  hasJoined,
  NO_DATA,
  t,
  type LoadUnits,
  type TeamMember,
} from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  Badge,
  DataTable,
  type TableColumn,
} from '../../../components/ui';
import { formatAge } from '../../../helpers/words/formatAge';
import { roleWords } from '../../../helpers/words/roles';
import { useOrganisation } from '../../../hooks/useMembership';
import { space } from '../../../theme/tokens';
import { inviteTrouble } from './invites/inviteWords';
import type { MembersProps } from './MemberList';
import { diagnose, memberStatus } from './memberStatus';
import { describeLimits, vehicleLooks } from './profile/profileWords';

const renderTrouble = (trouble: { message: string } | null) =>
  trouble && (
    <AppText variant="detail" weight={500} tone="progress">
      {trouble.message}
    </AppText>
  );

const renderPerson = (member: TeamMember) => (
  <View style={styles.person}>
    <Avatar member={member} />
    <View style={styles.names}>
      <AppText variant="row" numberOfLines={1}>
        {member.name}
      </AppText>
      <AppText variant="detail" tone="neutral" numberOfLines={1}>
        {member.email}
      </AppText>
      {member.active && renderTrouble(inviteTrouble(member.inviteMailStatus))}
    </View>
  </View>
);

const renderVehicle = (member: TeamMember, units: LoadUnits) =>
  member.role === 'driver' && (
    <>
      <AppText>
        {[vehicleLooks()[member.vehicle].label, ...member.skills].join(' · ')}
      </AppText>
      <AppText variant="detail" tone="neutral">
        {describeLimits(member, units)}
      </AppText>
    </>
  );

function renderPosition(member: TeamMember, now: number) {
  if (member.role !== 'driver' || !hasJoined(member)) return null;
  return (
    <>
      <AppText>
        {member.lastFixAt ? formatAge(member.lastFixAt, now) : NO_DATA}
      </AppText>
      {renderTrouble(diagnose(member, now))}
    </>
  );
}

export default function MemberTable({ members, now, onOpen }: MembersProps) {
  const units = useOrganisation();
  const columns: TableColumn<TeamMember>[] = [
    { key: 'name', title: t('Name'), flex: 1.3, render: renderPerson },
    {
      key: 'role',
      title: t('Role'),
      width: 124,
      render: ({ role }) => roleWords()[role].label,
    },
    {
      key: 'status',
      title: t('Status'),
      width: 170,
      render: member => <Badge {...memberStatus(member, now)} />,
    },
    {
      key: 'vehicle',
      title: t('Vehicle and hours'),
      flex: 1.1,
      render: member => renderVehicle(member, units),
    },
    {
      key: 'position',
      title: t('Last position'),
      render: member => renderPosition(member, now),
    },
  ];
  return (
    <DataTable
      label={t('Members')}
      columns={columns}
      rows={members}
      rowKey={({ id }) => id}
      onRowPress={onOpen}
    />
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  names: { flex: 1 },
});
