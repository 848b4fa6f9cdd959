// One task that a search found: whose it is, its state, and its day and time.
import type { ExpectedTime, Task } from '@vanward/shared';
import { Platform, StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../hooks/useMembership';
import { useWide } from '../../hooks/useWide';
import { useAppSelector } from '../../store/hooks';
import { selectMembersById } from '../../store/live/liveSelectors';
import { radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { clientBesideTitle } from '../../helpers/words/clientBesideTitle';
import { typeLabels } from '../../helpers/words/taskTypes';
import TaskBadge from '../door/TaskBadge';
import { useSilence } from '../tasks/useSilence';
import { AppText, PressArea } from '../ui';
import { describeTiming } from './foundWords';

interface FoundTaskRowProps {
  id: string;
  task: Task;
  expected?: ExpectedTime;
  today: string;
  /** Enter would open it. */
  active: boolean;
  onPress: () => void;
}

const inLine = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

function scrollIntoView(row: unknown) {
  if (Platform.OS === 'web')
    (row as Element | null)?.scrollIntoView({ block: 'nearest' });
}

export default function FoundTaskRow({
  task,
  expected,
  today,
  active,
  ...rest
}: FoundTaskRowProps) {
  const { colours } = useTheme();
  const { timezone } = useOrganisation();
  const wide = useWide();
  const driverName = useAppSelector(
    state => selectMembersById(state)[task.driverId ?? '']?.name
  );
  const silence = useSilence(task);
  const { title, type, address, clientPhone, reference } = task;
  const { day, time, due, late } = describeTiming(
    task,
    expected,
    today,
    timezone
  );
  const details = [
    inLine(type === 'pickup' && typeLabels().pickup, address),
    inLine(clientBesideTitle(task), reference, clientPhone),
  ];
  return (
    <PressArea
      {...rest}
      ref={active ? scrollIntoView : null}
      role="option"
      tabIndex={-1}
      aria-selected={active}
      fill={active ? colours.selected : undefined}
      style={[
        styles.row,
        wide
          ? styles.onDesk
          : [styles.onPhone, { borderColor: colours.divider }],
      ]}
    >
      <View style={wide && styles.names}>
        <AppText variant="row" weight={600} numberOfLines={2}>
          {title}
        </AppText>
        {details.filter(Boolean).map((detail, line) => (
          <AppText key={line} variant="detail" tone="neutral" numberOfLines={2}>
            {detail}
          </AppText>
        ))}
      </View>
      <View style={[styles.timing, wide && styles.atEnd]}>
        <View style={styles.state}>
          <TaskBadge task={task} />
          {!!time && (
            <AppText variant="row" tone={late ? 'trouble' : undefined} tabular>
              {time}
            </AppText>
          )}
        </View>
        <AppText variant="detail">{inLine(day, due, driverName)}</AppText>
        {!!silence && (
          <AppText variant="detail" tone="trouble">
            {silence}
          </AppText>
        )}
      </View>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 6, columnGap: space.l, paddingVertical: 10 },
  onDesk: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.l,
    borderRadius: radius.card,
  },
  onPhone: {
    paddingHorizontal: space.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  names: { flex: 1 },
  timing: { gap: space.xs },
  atEnd: { width: '42%' },
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
});
