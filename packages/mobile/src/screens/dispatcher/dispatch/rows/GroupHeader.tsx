// The head of a group: whose it is, how they are getting on, and what can be done with their route.
import { formatCount, isOpen, t } from '@vanward/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type KeyboardEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import DriverMark from '../../../../components/tasks/DriverMark';
import {
  describePresence,
  PRESENCE_TONES,
} from '../../../../components/tasks/presenceWords';
import { AppIcon, AppText, Badge, PressArea } from '../../../../components/ui';
import { driverName } from '../../../../helpers/words/driverName';
import { radius, space, TARGET } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useBoardHandlers } from '../boardContext';
import type { Group } from '../day/buildDay';
import { useDropHighlight } from '../../../../components/tasks/dragging/useDropHighlight';
import GroupActions from './GroupActions';
import RouteLimits from './RouteLimits';
import RouteProgress from './RouteProgress';

interface GroupHeaderProps {
  group: Group;
  date: string;
  nowMs: number;
  collapsed: boolean;
}

export default memo(function GroupHeader({
  group,
  date,
  nowMs,
  collapsed,
}: GroupHeaderProps) {
  const { driver, driverId, presence, tasks } = group;
  const { colours } = useTheme();
  const { drag, onEnterGroup, onToggleGroup } = useBoardHandlers();
  const dropHighlight = useDropHighlight(drag, driverId);
  const handleKey = (event: KeyboardEvent) => {
    if (event.key !== 'ArrowDown') return;
    event.preventDefault();
    onEnterGroup(driverId);
  };
  return (
    <View
      role="group"
      aria-label={driverName(driver)}
      style={[
        styles.header,
        { backgroundColor: colours.card, borderColor: colours.divider },
        dropHighlight,
      ]}
    >
      <View style={styles.line}>
        <PressArea
          aria-expanded={!collapsed}
          fill="transparent"
          onPress={() => onToggleGroup(driverId)}
          onKeyDown={handleKey}
          style={styles.toggle}
        >
          <DriverMark driver={driver} />
          <View style={styles.shrinking}>
            <View style={styles.name}>
              <AppText
                variant="row"
                weight={600}
                numberOfLines={1}
                style={styles.shrinking}
              >
                {driverName(driver)}
              </AppText>
              {!driver && (
                <Badge
                  label={formatCount(
                    tasks.filter(({ state }) => isOpen(state)).length
                  )}
                />
              )}
              {group.off && (
                <Badge
                  label={t('Day off')}
                  tone={group.brokenLimits.length > 0 ? 'trouble' : 'neutral'}
                />
              )}
              {tasks.length > 0 && (
                <AppIcon
                  icon={collapsed ? ChevronRight : ChevronDown}
                  size={14}
                />
              )}
            </View>
            {presence && (
              <AppText
                variant="detail"
                tone={PRESENCE_TONES[presence.kind]}
                numberOfLines={1}
              >
                {describePresence(presence, nowMs)}
              </AppText>
            )}
          </View>
        </PressArea>
        <GroupActions group={group} date={date} />
      </View>
      {driver && <RouteProgress group={group} />}
      {driver && <RouteLimits group={group} driver={driver} date={date} />}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flex: 1,
    justifyContent: 'center',
    paddingRight: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TARGET,
    marginLeft: space.s,
    paddingLeft: space.s,
    borderRadius: radius.control,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
});
