// Keeps a save from making half of a pair, whatever has happened since its preview.
import type { TaskFields } from '@vanward/shared';
import type { OrgChange } from '../../../db/changeOrg';
import { loadTasks } from '../../rows/taskRows';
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
  message: 'Its pickup was not imported, or has another drop.',
};
const NO_DROP: Refusal = {
  field: 'pair',
  message: 'Its drop was not imported.',
};

export async function settlePairs(change: OrgChange, rows: RowToSave[]) {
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
