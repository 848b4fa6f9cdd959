// What the driver, the office and the audit share during a simulation.
import type { ActionType, ItemCount, OutcomeReport } from '@vanward/shared';
import type { WorkEntry } from '../../../../packages/mobile/src/store/outbox/entries';
import {
  below,
  seededRandom,
} from '../../../../packages/planner/src/search/random';
import type { Phone } from '../eachPhone';
import { launchApp } from '../phone';

/** All that the phone confirmed. */
const emptyRecord = () => ({
  taskIds: [] as string[],
  steps: [] as {
    id: string;
    taskId: string;
    type: ActionType;
    at: number;
    signature?: number;
    outcome?: OutcomeReport;
  }[],
  /** The tasks whose completion the driver marked as a mistake. */
  mistakes: [] as string[],
  /** The last report of loading for each task. */
  loads: new Map<string, ItemCount[]>(),
  photos: [] as { id: string; taskId: string; at: number }[],
  reloads: [] as { date: string; at: number }[],
  pointTimes: [] as number[],
  /** Taken in a shift that a change of role may have ended, unknown to the phone. */
  doubtfulPointTimes: [] as number[],
  refusals: new Map<string, WorkEntry>(),
  events: {} as Record<string, number>,
});

export async function beginDay(phone: Phone, seed: number) {
  const { firm, driver, network, hardware } = phone;
  const colleague = await firm.addMember('driver');
  const startPlace = { address: 'Depot', lat: 52, lng: -1 };
  await firm.admin.patch(`/members/${driver.id}`, { startPlace }).expect(200);
  const random = seededRandom(seed);
  const record = emptyRecord();
  return {
    ...phone,
    colleague,
    random,
    record,
    pick: <Item>(items: readonly Item[], from = random) =>
      items[below(from, items.length)]!,
    count: (name: string) =>
      (record.events[name] = (record.events[name] ?? 0) + 1),
    app: await launchApp(hardware, network.url, driver),
    role: 'driver',
    shiftInDoubt: false,
    pad: null as { taskId: string; close: () => void } | null,
  };
}
export type Day = Awaited<ReturnType<typeof beginDay>>;
