// Keeps a save from making half of a pair or interrupting one, whatever has happened since its preview.
import { isActive, routeKey, t, type TaskFields } from '@vanward/shared';
import type { OrgChange } from '../../../db/changeOrg';
import { loadTasks, type TaskRow } from '../../rows/taskRows';
import { loadOpenDrops } from '../../tasks/linkedTasks';
import type { KnownTask } from './importedRows';
import type { Refusal } from './merge';

interface RowToSave {
  /** As the preview gave it. */
  id: string;
  known?: KnownTask;
  fields: Partial<TaskFields>;
  refusal?: Refusal | null;
}

const NO_PICKUP: Refusal = {
  field: 'pair',
  words: () => t('Its pickup was not imported, or has another drop.'),
};
const NO_DROP: Refusal = {
  field: 'pair',
  words: () => t('Its drop was not imported.'),
};

export const PICKUP_UNDER_WAY = {
  field: 'driver',
  words: () =>
    t(
      'Its pickup is under way, so it keeps its driver. Hand it over on Dispatch.'
    ),
} as const satisfies Refusal;

/** A pickup follows its drop to another driver, and an import stops no task that is under way. */
export const interruptsPickup = (
  drop: TaskRow,
  { driverId = drop.driverId, date = drop.date }: Partial<TaskFields>,
  pickup?: TaskRow
) =>
  !!pickup &&
  isActive(pickup.state) &&
  date <= pickup.date &&
  routeKey({ driverId, date }) !== routeKey(pickup);

async function keepPickupsUnderWay(
  { tx, orgId }: OrgChange,
  rows: RowToSave[]
) {
  const pickupIds = rows.flatMap(row => row.known?.stored.pickupId ?? []);
  const pickups = await loadTasks(tx, orgId, pickupIds);
  for (const row of rows) {
    const drop = row.known?.stored;
    if (
      drop?.pickupId &&
      interruptsPickup(drop, row.fields, pickups.get(drop.pickupId))
    )
      row.refusal ??= PICKUP_UNDER_WAY;
  }
}

export async function settlePairs(change: OrgChange, rows: RowToSave[]) {
  await keepPickupsUnderWay(change, rows);
  const drops = rows.filter(row => row.fields.pickupId);
  if (drops.length === 0) return;
  const byId = new Map(rows.map(row => [row.id, row]));
  const pairs = drops.map(drop => {
    const pickup = byId.get(drop.fields.pickupId!);
    return {
      drop,
      pickup,
      pickupId: pickup?.known?.stored.id ?? drop.fields.pickupId!,
    };
  });
  const stored = await loadTasks(
    change.tx,
    change.orgId,
    pairs.map(pair => pair.pickupId)
  );
  const linked = await loadOpenDrops(change, [...stored.values()]);
  const takenIds = new Set(linked.map(drop => drop.pickupId));

  for (const { drop, pickup, pickupId } of pairs) {
    drop.fields.pickupId = pickupId;
    const isNew = !!pickup && !pickup.known && !pickup.refusal;
    if (takenIds.has(pickupId) || !(isNew || stored.has(pickupId)))
      drop.refusal ??= NO_PICKUP;
    else if (!drop.refusal) takenIds.add(pickupId);
    else if (isNew) pickup.refusal = NO_DROP;
  }
}
