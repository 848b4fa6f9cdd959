// When the driver should be there: the first thing that a client on the phone asks.
import {
  dateIn,
  forecastRoute,
  formatDate,
  formatDuration,
  formatTime,
  routeOn,
  t,
  type Task,
} from '@vanward/shared';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { AppIcon, AppText } from '../../../components/ui';
import { minutesLate } from '../../../helpers/minutesLate';
import { useOrganisation } from '../../../hooks/useMembership';
import { useNow } from '../../../hooks/useNow';
import { selectBoard } from '../../../store/board/boardSlice';
import { stopsOf } from '../../../store/board/changes';
import { useAppSelector } from '../../../store/hooks';
import { selectPositionsByMember } from '../../../store/live/liveSelectors';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

function describeWayThere(name: string, task: Task, stopsBefore: number) {
  if (task.state === 'en_route')
    return t('{driver} is on the way', { driver: name });
  if (stopsBefore === 0)
    return t('It is the next stop for {driver}', { driver: name });
  return t(
    '{count, plural, one {{driver} has # stop before it} other {{driver} has # stops before it}}',
    { count: stopsBefore, driver: name }
  );
}

export default function ExpectedTime({ id }: Pick<Task, 'id'>) {
  const { tones } = useTheme();
  const { timezone } = useOrganisation();
  const nowMs = useNow();
  const board = useAppSelector(selectBoard);
  const positions = useAppSelector(selectPositionsByMember);
  const task = board.tasks[id];
  const driver = board.drivers[task?.driverId ?? ''];
  if (!task || !driver) return null;

  const route = routeOn(board, { driverId: driver.id, date: task.date });
  const { arrivals, steps } = forecastRoute({
    date: task.date,
    timezone,
    nowMs,
    driver,
    route,
    tasks: stopsOf(board, route),
    position: positions[driver.id],
  });
  const arrival = arrivals.get(id);
  if (!arrival) return null;

  const { atMs, lateS } = arrival;
  const time = formatTime(atMs, timezone);
  const date = dateIn(atMs, timezone);
  const tone = lateS > 0 ? 'trouble' : 'info';
  const stopsBefore = steps
    .filter(step => step.kind === 'task')
    .findIndex(step => step.taskId === id);
  return (
    <View style={[styles.card, { backgroundColor: tones[tone].tint }]}>
      <AppIcon icon={Clock} size={24} tone={tone} />
      <View style={styles.words}>
        <AppText variant="figure" tone={tone}>
          {date === dateIn(nowMs, timezone)
            ? t('Expected at {time}', { time })
            : t('Expected {date} at {time}', { date: formatDate(date), time })}
        </AppText>
        {lateS > 0 && (
          <AppText tone="trouble" weight={600}>
            {t('That is {duration} late', {
              duration: formatDuration(minutesLate(lateS) * 60),
            })}
          </AppText>
        )}
        <AppText>{describeWayThere(driver.name, task, stopsBefore)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginBottom: space.s,
    paddingVertical: space.m,
    paddingHorizontal: space.l,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
