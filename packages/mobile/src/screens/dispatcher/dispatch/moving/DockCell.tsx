// One driver in the dock, lit while the pointer is over them.
import { isOpen, t } from '@vanward/shared';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import DriverMark from '../../../../components/tasks/DriverMark';
import {
  describePresence,
  isAbsent,
} from '../../../../components/tasks/presenceWords';
import { AppText } from '../../../../components/ui';
import { driverName } from '../../../../helpers/words/driverName';
import { useNow } from '../../../../hooks/useNow';
import { radius, space } from '../../../../theme/tokens';
import { useBoardHandlers } from '../boardContext';
import type { Group } from '../day/buildDay';
import { useDropHighlight } from '../../../../components/tasks/dragging/useDropHighlight';

interface DockCellProps {
  group: Group;
  width: number;
  height: number;
}

export default memo(function DockCell({
  group: { driver, driverId, tasks, presence, off },
  ...size
}: DockCellProps) {
  const nowMs = useNow();
  const { drag } = useBoardHandlers();
  const openCount = tasks.filter(task => isOpen(task.state)).length;
  const facts = [
    t('{count, plural, one {# open} other {# open}}', {
      count: openCount,
      context: 'tasks',
    }),
  ];
  if (off) facts.push(t('Day off'));
  else if (presence && isAbsent(presence))
    facts.push(describePresence(presence, nowMs));
  return (
    <View style={[styles.cell, size, useDropHighlight(drag, driverId)]}>
      <DriverMark driver={driver} size={26} />
      <View style={styles.words}>
        <AppText variant="label" numberOfLines={1}>
          {driverName(driver)}
        </AppText>
        <AppText
          variant="caption"
          weight={400}
          tone="neutral"
          numberOfLines={1}
        >
          {facts.join(' · ')}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.s,
    paddingRight: space.xs,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
