// One task, driver or other day that needs attention: all that is wrong, above the likely remedies.
import { useNavigation } from '@react-navigation/native';
import { isOpen, restOf, t, type Concern, type Task } from '@vanward/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import PackageSearch from 'lucide-react-native/icons/package-search';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import Star from 'lucide-react-native/icons/star';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useTaskActions } from '../../../../components/tasks/taskActions';
import { carryItem } from '../../../../components/tasks/taskMenuItems';
import {
  AppText,
  Button,
  IconTile,
  ListRow,
  type UiAction,
} from '../../../../components/ui';
import { driverName } from '../../../../helpers/words/driverName';
import { nameDay } from '../../../../helpers/words/nameDay';
import { useInUse } from '../../../../hooks/useInUse';
import { useOrganisation } from '../../../../hooks/useMembership';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';
import { selectBoard } from '../../../../store/board/boardSlice';
import { stopsOf } from '../../../../store/board/changes';
import { useAppSelector } from '../../../../store/hooks';
import { selectMembersById } from '../../../../store/live/liveSelectors';
import { space, TARGET } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useBoardHandlers } from '../boardContext';
import {
  describeAbsence,
  describeConcern,
  describeAttentionDay,
  type TaskConcern,
} from './concernWords';
import DismissButton from './DismissButton';
import { useMoveToToday } from './useLeftActive';

interface ConcernRowProps {
  concerns: [Concern, ...Concern[]];
  selected: boolean;
  date: string;
  nowMs: number;
}

/** These cannot be dismissed: they go when their cause does. */
const PASSES_BY_ITSELF: Concern['kind'][] = ['late', 'left_active'];

function markOf({ kind }: Concern) {
  if (kind === 'no_contact') return <IconTile icon={WifiOff} tone="trouble" />;
  if (kind === 'invited')
    return <IconTile icon={MailQuestionMark} tone="progress" />;
  if (kind === 'day_off') return <IconTile icon={CalendarOff} tone="trouble" />;
  if (kind === 'left_active' || kind === 'unfinished')
    return <IconTile icon={CalendarClock} tone="trouble" />;
  if (['goods_elsewhere', 'not_loaded', 'items_short'].includes(kind))
    return <IconTile icon={PackageSearch} tone="progress" />;
  if (kind === 'not_dispatched')
    return <IconTile icon={UserRoundSearch} tone="trouble" />;
  if (kind === 'slot_untold' || kind === 'other_day')
    return <IconTile icon={CalendarClock} tone="progress" />;
  if (kind === 'poor_rating') return <IconTile icon={Star} tone="trouble" />;
  if (kind === 'failed') return <IconTile icon={CircleX} tone="trouble" />;
  return (
    <IconTile icon={kind === 'late' ? ClockAlert : Flag} tone="progress" />
  );
}

export default function ConcernRow({
  concerns,
  selected,
  date,
  nowMs,
}: ConcernRowProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const { colours } = useTheme();
  const { timezone, currency } = useOrganisation();
  const actions = useTaskActions();
  const { today, offline, open: openTask, openSheet, cancel } = actions;
  const hasFleet = useInUse('fleet');
  const moveToToday = useMoveToToday();
  const { onPick, onShowOnly } = useBoardHandlers();
  const members = useAppSelector(selectMembersById);
  const board = useAppSelector(selectBoard);

  const open = ({ id }: Task) => openTask(id);

  function carrying(tasks: readonly Task[]): UiAction | null {
    const item = carryItem(tasks, actions, 'chosen');
    return item ? { label: item.label, onPress: item.onPress } : null;
  }

  function remedyFor({ kind, task }: TaskConcern): UiAction | null {
    if (kind === 'left_active')
      return { label: t('Move to today'), onPress: () => moveToToday(task) };
    if (kind === 'unfinished') return carrying([task]);
    if (kind === 'drop_cancelled')
      return { label: t('Cancel task'), onPress: () => cancel([task]) };
    if (kind === 'failed')
      return {
        label: t('Try again', { context: 'task' }),
        onPress: () => openSheet('retry', [task]),
      };
    if (kind === 'slot_untold')
      return {
        label: t('Tell again'),
        onPress: () => navigation.navigate('TellClients', { date: task.date }),
      };
    if (kind === 'items_short' && restOf(task).length > 0)
      return {
        label: t('Send the rest'),
        onPress: () => openSheet('retry', [task]),
      };
    // With one van, there is no better driver than the one who has it.
    if (!hasFleet && task.driverId) return null;
    const isLate = concerns.some(other => other.kind === 'late');
    if (kind === 'late' || (kind === 'not_dispatched' && !isLate))
      return {
        label: t('Best driver'),
        onPress: () => openSheet('bestDriver', [task]),
      };
    return null;
  }

  function present() {
    const [concern] = concerns;
    if ('task' in concern) {
      const { task } = concern;
      const all = concerns.filter(other => 'task' in other);
      const remedies = all.flatMap(other => remedyFor(other) ?? []);
      const review = {
        label: t('Review', { context: 'verb' }),
        onPress: () => open(task),
      };
      return {
        title: task.title,
        detail: all
          .map(other =>
            describeConcern(other, members, { nowMs, timezone }, currency)
          )
          .join('\n'),
        footnote: driverName(members[task.driverId ?? '']),
        onPress: () => (task.date === date ? onPick(task, 'only') : open(task)),
        remedies: remedies.length > 0 ? remedies : [review],
        dismiss: all.some(({ kind }) => !PASSES_BY_ITSELF.includes(kind)) && (
          <DismissButton task={task} />
        ),
      };
    }
    if (concern.kind === 'other_day') {
      const onPress = () =>
        navigation.navigate('Tabs', {
          screen: 'Dispatch',
          params: { date: concern.date },
        });
      return {
        title: nameDay(concern.date, today),
        detail: describeAttentionDay(concern),
        onPress,
        remedies: [{ label: t('Show'), onPress }],
      };
    }
    const { driverId } = concern;
    const held = stopsOf(board, { driverId, date }).filter(task =>
      isOpen(task.state)
    );
    const show = { label: t('Show'), onPress: () => onShowOnly(driverId) };
    const handOver = {
      label: t('Hand over'),
      onPress: () => openSheet('handOver', held),
    };
    const carry = concern.kind === 'day_off' ? carrying(held) : null;
    return {
      title: driverName(members[driverId]),
      detail: describeAbsence(concern, nowMs),
      footnote: t('{count, plural, one {# open task} other {# open tasks}}', {
        count: held.length,
      }),
      onPress: show.onPress,
      remedies: [hasFleet ? handOver : (carry ?? show)],
    };
  }

  const { remedies, footnote, dismiss, ...row } = present();
  return (
    <View
      style={[
        styles.row,
        { borderColor: colours.divider },
        selected && { backgroundColor: colours.selected },
      ]}
    >
      <View style={styles.top}>
        <ListRow
          flush
          leading={markOf(concerns[0])}
          trailing={null}
          {...row}
          style={styles.words}
        />
        {dismiss}
      </View>
      <View style={styles.foot}>
        <AppText variant="detail" tone="neutral" style={styles.footnote}>
          {footnote}
        </AppText>
        {remedies.map(remedy => (
          <Button
            key={remedy.label}
            variant="plain"
            disabled={offline}
            {...remedy}
            style={styles.remedy}
          />
        ))}
      </View>
    </View>
  );
}

/** Where the title begins, past the mark. */
const INDENT = 64;

const styles = StyleSheet.create({
  row: {
    paddingTop: space.xs,
    paddingRight: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  words: {
    flex: 1,
    alignItems: 'flex-start',
    minHeight: TARGET,
    paddingTop: space.s,
    paddingBottom: 0,
    paddingLeft: space.l,
  },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: INDENT,
  },
  footnote: { flexGrow: 1, flexShrink: 1 },
  remedy: { paddingHorizontal: space.m },
});
