// What the timeline says of a block, and under a driver's name.
import {
  formatDuration,
  formatTime,
  isOpen,
  stateLabels,
  t,
  type Organisation,
} from '@vanward/shared';
import { describeLoad } from '../../../components/tasks/loadWords';
import { minutesLate } from '../../../helpers/minutesLate';
import type { Block, Lane } from './lanes';

const stepNames = () => ({
  break: t('Break'),
  reload: t('Reload'),
  end: t('End of the route'),
});

export function describeBlock(block: Block, timezone: string) {
  const [from, to] = [block.fromMs, block.toMs].map(ms =>
    formatTime(ms, timezone)
  );
  const times = from === to ? from : `${from}–${to}`;
  if (block.kind !== 'task') return `${times} · ${stepNames()[block.kind]}`;
  const { task, lateS } = block;
  return [
    times,
    task.title,
    task.state !== 'assigned' && stateLabels()[task.state],
    lateS > 0 &&
      t('{duration} late', {
        duration: formatDuration(minutesLate(lateS) * 60),
      }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeLane(lane: Lane, firm: Organisation) {
  const { driver, tasks, blocks, loads, peakLoad } = lane;
  const last = blocks.at(-1);
  const open = tasks.filter(task => isOpen(task.state)).length;
  if (driver.off) return { text: t('Has the day off'), trouble: open > 0 };
  if (loads.length > 0)
    return {
      text: describeLoad(peakLoad, driver, firm),
      trouble: lane.overloaded,
    };
  if (open > 0 && last?.past !== false)
    return {
      text: t(
        '{count, plural, one {# stop was not made} other {# stops were not made}}',
        { count: open }
      ),
    };
  if (!last) return { text: t('Free all day') };
  const time = formatTime(last.toMs, firm.timezone);
  return {
    text: last.past
      ? t('Finished at {time}', { time })
      : t('Busy until {time}', { time }),
    trouble: !last.past && last.toMs > (lane.hours?.toMs ?? Infinity),
  };
}
