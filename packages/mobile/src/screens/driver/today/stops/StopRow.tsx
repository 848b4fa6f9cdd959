// A stop in the day's list, with when it should be reached or how it ended.
import {
  formatDue,
  formatMoney,
  formatTime,
  isOpen,
  t,
  type Arrival,
} from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import TaskBadge from '../../../../components/door/TaskBadge';
import UrgentBadge from '../../../../components/ui/content/UrgentBadge';
import { AppText, PressArea } from '../../../../components/ui';
import { describeRequirements } from '../../../../helpers/words/requirements';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import { isForTask } from '../../../../store/outbox/entries';
import { selectUnsentWork } from '../../../../store/outbox/outboxSelectors';
import { useTextScale } from '../../../../theme/textScale';
import { space } from '../../../../theme/tokens';
import type { Stop } from '../../parts/useMyDay';
import { usePairNote } from '../../parts/usePairNote';
import StopNumber from './StopNumber';

interface StopRowProps {
  stop: Stop;
  arrival?: Arrival;
  onOpen: (taskId: string) => void;
}

/** With less room for the title, the time goes below it. */
const LEAST_TITLE_WIDTH = 120;

export default function StopRow({ stop, arrival, onOpen }: StopRowProps) {
  const { task } = stop;
  const { timezone, currency, checklists } = useOrganisation();
  const flexBasis = LEAST_TITLE_WIDTH * useTextScale();
  const unsent = useAppSelector(state =>
    selectUnsentWork(state).some(isForTask(task.id))
  );
  const pairNote = usePairNote(task);
  const open = isOpen(task.state);
  const time = arrival && formatTime(arrival.atMs, timezone);
  const late = !!arrival?.lateS;
  const needs = [
    formatDue(task, timezone),
    describeRequirements(task, checklists),
    !!task.amountDue &&
      t('Collect {amount}', { amount: formatMoney(task.amountDue, currency) }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <PressArea onPress={() => onOpen(task.id)} style={styles.row}>
      <StopNumber stop={stop} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <AppText
            variant="row"
            numberOfLines={2}
            style={[styles.title, { flexBasis }]}
          >
            {task.title}
          </AppText>
          <UrgentBadge task={task} />
          {!open && <TaskBadge task={task} />}
          {!!time && (
            <AppText variant="row" tone={late ? 'trouble' : undefined} tabular>
              {late ? t('{time}, late', { time }) : time}
            </AppText>
          )}
        </View>
        <AppText variant="detail" tone="neutral" numberOfLines={2}>
          {task.address}
        </AppText>
        {open && !!needs && <AppText variant="detail">{needs}</AppText>}
        {open && pairNote && (
          <AppText variant="detail" tone={pairNote.tone} numberOfLines={2}>
            {pairNote.label}
          </AppText>
        )}
        {unsent && (
          <AppText variant="detail" tone="progress">
            {t('Not sent yet')}
          </AppText>
        )}
      </View>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.m,
    paddingVertical: space.m,
    paddingHorizontal: space.l,
  },
  words: { flex: 1, gap: 2, paddingTop: space.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.s,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
