// What the timeline says of a block, and under a driver's name.
import {
  clockTimeIn,
  formatDuration,
  isOpen,
  plural,
  stateLabels,
  type Organisation,
} from '@vanward/shared';
import { describeLoad } from '../../../components/tasks/loadWords';
import type { Block, Lane } from './lanes';

const NAMES = { break: 'Break', reload: 'Reload', end: 'End of the route' };

export function describeBlock(block: Block, timezone: string) {
  const [from, to] = [block.fromMs, block.toMs].map(ms =>
    clockTimeIn(ms, timezone)
  );
  const times = from === to ? from : `${from}–${to}`;
  if (block.kind !== 'task') return `${times} · ${NAMES[block.kind]}`;
  const { task, lateS } = block;
  return [
    times,
    task.title,
    task.state !== 'assigned' && stateLabels()[task.state],
    lateS > 0 && `${formatDuration(Math.ceil(lateS / 60) * 60)} late`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeLane(lane: Lane, firm: Organisation) {
  const { driver, tasks, blocks, loads, peakLoad } = lane;
  const last = blocks.at(-1);
  const open = tasks.filter(task => isOpen(task.state)).length;
  if (driver.off) return { text: 'Has the day off', trouble: open > 0 };
  if (loads.length > 0)
    return {
      text: describeLoad(peakLoad, driver, firm),
      trouble: lane.overloaded,
    };
  if (open > 0 && last?.past !== false)
    return {
      text: plural(open, {
        one: '1 stop was not made',
        other: count => `${count} stops were not made`,
      }),
    };
  if (!last) return { text: 'Free all day' };
  const time = clockTimeIn(last.toMs, firm.timezone);
  return {
    text: last.past ? `Finished at ${time}` : `Busy until ${time}`,
    trouble: !last.past && last.toMs > (lane.hours?.toMs ?? Infinity),
  };
}
