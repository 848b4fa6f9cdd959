// What is labelled, loaded and scanned: each of a task's items, or the task itself if it lists none.
import type { Item, ItemCount } from '../../api/work/items';
import type { Task } from '../../api/work/tasks';
import { t } from '../../i18n/translate';
import { routeKey } from '../routeSteps';
import { isDelivered } from './mistakes';
import { shortHash } from './shortHash';

export type Consignment = Pick<
  Task,
  'id' | 'items' | 'reference' | 'pickupId' | 'retryOfId'
>;

export const parcelsOf = ({ id, items }: Pick<Task, 'id' | 'items'>): Item[] =>
  items.length > 0 ? items : [{ id, name: t('Parcel'), quantity: 1 }];

/** Whether the firm keeps track of this task's parcels. */
export const tracksParcels = ({
  items,
  scanRequired,
}: Pick<Task, 'items' | 'scanRequired'>) => items.length > 0 || scanRequired;

function madeCode(task: Consignment, parcel: Item, originId: string) {
  const source = parcel.id === task.id ? originId : originId + parcel.id;
  return `V${String(shortHash(source)).padStart(10, '0')}`;
}

/** What its printed label says. Both halves of a pair share one. */
export const labelCodeOf = (task: Consignment, parcel: Item) =>
  parcel.barcode || madeCode(task, parcel, task.pickupId ?? task.id);

/** Scanners and spreadsheets disagree about letter case, spacing and a product code's leading zeros. */
const comparable = (code: string) =>
  code
    .replace(/[^!-~\u00a1-\uffff]/g, '')
    .toUpperCase()
    .replace(/^0+(?=\d{6,}$)/, '');

/** A parcel with no barcode answers to its label, the label of the last try, and its task's reference. */
function codesOf(task: Consignment, parcel: Item) {
  if (parcel.barcode) return [parcel.barcode];
  const labels = [task.id, task.pickupId, task.retryOfId].flatMap(id =>
    id ? madeCode(task, parcel, id) : []
  );
  return task.reference ? [...labels, task.reference] : labels;
}

export const parcelCodesOf = (task: Consignment) =>
  parcelsOf(task).flatMap(parcel => codesOf(task, parcel));

/** One scan stands for the whole of an item's quantity. */
export function scannedParcels(task: Consignment, scans: readonly string[]) {
  const read = new Set(scans.map(comparable));
  if (read.size === 0) return [];
  return parcelsOf(task).filter(parcel =>
    codesOf(task, parcel).some(code => read.has(comparable(code)))
  );
}

/** A pair carries one set of parcels, so a code that either half knows counts at both. */
export function scannedInPair(
  task: Consignment,
  otherHalf: Consignment | undefined,
  code: string
) {
  const ids = [task, otherHalf ?? task].flatMap(half =>
    scannedParcels(half, [code]).map(({ id }) =>
      id === half.id ? task.id : id
    )
  );
  return parcelsOf(task).filter(({ id }) => ids.includes(id));
}

/** Where scans are required: the items with barcodes, or every label if none has one. */
export function parcelsToScan(
  task: Pick<Task, 'id' | 'items' | 'scanRequired'>
) {
  if (!task.scanRequired) return [];
  const coded = task.items.filter(item => item.barcode);
  return coded.length > 0 ? coded : parcelsOf(task);
}

/** What is left of the items once the counts are taken off. */
export function remainderOf(items: Item[], counts: ItemCount[]): Item[] {
  const counted = new Map(counts.map(({ id, quantity }) => [id, quantity]));
  return items
    .map(item => ({
      ...item,
      quantity: item.quantity - (counted.get(item.id) ?? 0),
    }))
    .filter(item => item.quantity > 0);
}

type Loadable = Pick<Task, 'id' | 'items' | 'loaded' | 'driverId' | 'date'>;

/** Null unless it was loaded by its present driver for its present day. */
export const loadedCounts = ({ loaded, ...task }: Loadable) =>
  loaded && routeKey(loaded) === routeKey(task) ? loaded.items : null;

/** An item that was added after the van was loaded is missing too. */
export function missingFromVan(task: Loadable) {
  const counts = task.loaded && loadedCounts(task);
  return counts ? remainderOf(parcelsOf(task), counts) : [];
}

type Drop = Pick<Task, 'state' | 'flags' | 'items' | 'outcome'>;

/** What a pickup collected that none of its drops has delivered. */
export const leftAboard = (collected: Item[], drops: Drop[]) =>
  drops
    .filter(isDelivered)
    .reduce(
      (left, { outcome, items }) => remainderOf(left, outcome?.items ?? items),
      collected
    );

/** What a driver cannot hand over, as it was never picked up or loaded. */
export function missingAtDoor(
  task: Loadable,
  pickup?: Pick<Task, 'state' | 'outcome'>,
  otherDrops: Drop[] = []
) {
  const collected = pickup?.state === 'completed' && pickup.outcome?.items;
  if (!collected || loadedCounts(task)) return missingFromVan(task);
  const counted = task.items.filter(item =>
    collected.some(({ id }) => id === item.id)
  );
  return remainderOf(counted, leftAboard(collected, otherDrops));
}

/** What was loaded for a task, as it stands for its next try `id`. */
export const loadedAs = ({ id: lastId, loaded }: Loadable, id: string) =>
  loaded && {
    ...loaded,
    items: loaded.items.map(count =>
      count.id === lastId ? { ...count, id } : count
    ),
  };

export const totalQuantity = (lines: readonly { quantity: number }[]) =>
  lines.reduce((sum, { quantity }) => sum + quantity, 0);

export const hasLabels = (
  task: Pick<Task, 'type' | 'items' | 'scanRequired'>
) => task.type === 'delivery' || tracksParcels(task);
