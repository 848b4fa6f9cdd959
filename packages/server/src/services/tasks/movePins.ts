// Finds the pin of an address that was changed without one.
import { buildingKey } from '@vanward/region';
import type { GeocodeVerdict, TaskChanges } from '@vanward/shared';
import type { Queryable } from '../../db/database';
import { geocodeAll } from '../addresses/geocode';
import { loadTasks } from '../rows/taskRows';
import { certainPin } from './findPin';

interface FieldEdit {
  id: string;
  version?: number;
  fields: TaskChanges;
}

const isSameDoor = (
  { result: a }: GeocodeVerdict,
  { result: b }: GeocodeVerdict
) => a?.precision === 'house' && a.lat === b?.lat && a.lng === b.lng;

/** The new pins, by task. Another unit or spelling of the same building keeps its pin, and an uncertain address is refused. */
export async function pinsForNewAddresses(
  db: Queryable,
  orgId: string,
  edits: FieldEdit[]
) {
  const pins = new Map<string, TaskChanges>();
  const unpinned = edits.filter(
    ({ fields }) => fields.address && (fields.lat ?? fields.lng) === undefined
  );
  if (unpinned.length === 0) return pins;

  const stored = await loadTasks(
    db,
    orgId,
    unpinned.map(edit => edit.id)
  );
  const moved = unpinned.flatMap(({ id, version, fields }) => {
    const task = stored.get(id);
    // The write refuses a missing task or a stale version.
    if (!task || task.version !== version) return [];
    const [from, to] = [task.address, fields.address!];
    return buildingKey(from) === buildingKey(to) ? [] : { id, from, to };
  });
  const verdicts = await geocodeAll(
    db,
    orgId,
    moved.flatMap(({ from, to }) => [from, to])
  );
  moved.forEach(({ id, to }, index) => {
    const [before, after] = [verdicts[2 * index]!, verdicts[2 * index + 1]!];
    if (!isSameDoor(before, after)) pins.set(id, certainPin(after, to));
  });
  return pins;
}
