// The organisation's members and invites, and its drivers' week.
import { t, teamApi, type Member } from '@vanward/shared';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Van from 'lucide-react-native/icons/van';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import OfflineBanner from '../../../components/layout/OfflineBanner';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import {
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  SearchField,
  TabStrip,
} from '../../../components/ui';
import { searchFor } from '../../../helpers/search';
import { roleWords } from '../../../helpers/words/roles';
import { useMember } from '../../../hooks/useMembership';
import { useNow } from '../../../hooks/useNow';
import type { DispatcherTabProps } from '../../../navigation/dispatcherRoutes';
import { useRoomFor } from '../../../theme/textScale';
import { space } from '../../../theme/tokens';
import InviteSheet from './invites/InviteSheet';
import PendingInvites from './invites/PendingInvites';
import MemberSheet from './member/MemberSheet';
import MemberList from './MemberList';
import { inTeamOrder } from './memberStatus';
import MemberTable from './MemberTable';
import { useFocusedQuery } from '../../../hooks/server/useFocusedQuery';
import TeamWeek from './week/TeamWeek';

const SEARCH_FROM = 12;
const TABLE_FROM = 900;
const viewOptions = () => [
  { value: false, label: t('Members') },
  { value: true, label: t('Week') },
];

export default function TeamScreen({
  navigation,
  route,
}: DispatcherTabProps<'Team'>) {
  const admin = useMember().role === 'admin';
  const now = useNow();
  const Members = useRoomFor(TABLE_FROM) ? MemberTable : MemberList;
  const { data, error, refetch } = useFocusedQuery(teamApi.list, {});
  const [inviting, setInviting] = useState(false);
  const [query, setQuery] = useState('');

  if (!data) {
    return (
      <ScreenFrame title={t('Team')}>
        {error ? (
          <ErrorState
            title={t('The team could not be loaded')}
            error={error}
            onRetry={refetch}
          />
        ) : (
          <LoadingState />
        )}
      </ScreenFrame>
    );
  }

  const { members } = data;
  const active = members.filter(member => member.active);
  const matches = searchFor(query);
  const isShown = ({ name, email, role, skills }: Member) =>
    matches(name, email, roleWords()[role].label, ...skills);
  const found = inTeamOrder(members.filter(isShown));
  const hasDrivers = active.some(({ role }) => role === 'driver');
  const showsWeek = hasDrivers && route.params?.view === 'week';
  const opened = members.find(({ id }) => id === route.params?.memberId);
  const open = (memberId?: string) => navigation.setParams({ memberId });
  const size = t('{count, plural, one {# member} other {# members}}', {
    count: active.length,
  });
  const working = t('{count, number} on shift', {
    count: active.filter(({ onShift }) => onShift).length,
  });
  const handleInvite = () => setInviting(true);

  return (
    <ScreenFrame
      title={t('Team')}
      subtitle={`${size} · ${working}`}
      maxWidth={1360}
      actions={
        admin && (
          <Button
            label={t('Invite', { context: 'verb' })}
            icon={UserPlus}
            onPress={handleInvite}
          />
        )
      }
    >
      <OfflineBanner />
      {hasDrivers && (
        <View style={styles.tabs}>
          <TabStrip
            label={t('View')}
            options={viewOptions()}
            value={showsWeek}
            onChange={week =>
              navigation.setParams({ view: week ? 'week' : undefined })
            }
          />
        </View>
      )}
      {members.length >= SEARCH_FROM && (
        <SearchField
          label={t('Search the team')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {showsWeek && <TeamWeek isShown={isShown} />}
      {!showsWeek && found.length > 0 && (
        <Members members={found} now={now} onOpen={({ id }) => open(id)} />
      )}
      {found.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('Nobody matches')}
          message={t(
            'Try part of a name, an e-mail address, a role or a skill.'
          )}
        />
      )}
      {admin && !showsWeek && <PendingInvites listed={active} now={now} />}
      {admin && !hasDrivers && (
        <EmptyState
          icon={Van}
          title={t('No drivers yet')}
          message={t(
            'You can plan a driver’s route as soon as they are invited.'
          )}
          action={{ label: t('Invite a driver'), onPress: handleInvite }}
        />
      )}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {opened && (
        <MemberSheet
          member={opened}
          now={now}
          editable={admin}
          onClose={() => open()}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  tabs: { maxWidth: 380, marginTop: -space.m, marginBottom: -space.s },
});
