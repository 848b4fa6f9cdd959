// Finds the stored task that a row stands for. An id always means its task; a reference, only on its own day.
import { isUnstarted, t, UNSTARTED_STATES } from '@vanward/shared';
import { groupBy } from '@vanward/region';
import { and, desc, eq, inArray, isNull, not, or, sql } from 'drizzle-orm';
import { isAmong } from '../../../db/bulk';
import type { Queryable } from '../../../db/database';
import { importedRows, tasks, type RowDigests } from '../../../db/schema';
import { digestOf } from './digests';
import {
  findKnownTasks,
  KNOWN_TASK,
  OF_TASK,
  type KnownTask,
} from './importedRows';

interface Identity {
  id: string;
  reference?: string | null;
  /** Undefined while the row's date cannot be read. */
  day?: string;
  digests: RowDigests;
  isPickup: boolean;
  isPaired: boolean;
}

export interface TaskMatch {
  known?: KnownTask;
  /** The place in the list of an earlier row for the same task. */
  repeats?: number;
  /** Another task that has the row's reference on the row's day. */
  holder?: KnownTask;
}

export const referenceTaken = () =>
  t('Another task of that day already has this reference.');

/** A second try shares its reference with the first, and a shop's references are its own. */
const HOLDS_REFERENCE = and(isNull(tasks.retryOfId), not(tasks.fromShop));

/** A task that was moved between days by hand is still its row's, if the place agrees. */
function isRowsTask(
  { stored, lastImport }: KnownTask,
  { day, digests }: Identity
) {
  const isOnDay = stored.date === day;
  if (!lastImport || !digests.place) return isOnDay;
  const wasForDay = lastImport.date === digests.date;
  if (isOnDay && wasForDay) return true;
  // A date that had to be fixed, such as "Friday", comes again next week.
  const namesOneDay = digests.date === digestOf(day) || isUnstarted(stored);
  return (
    (isOnDay || (wasForDay && namesOneDay)) &&
    lastImport.place === digests.place
  );
}

/** The two halves of a pair may share a reference, and are then told apart by their type. */
function ofSameKind(namesakes: KnownTask[], { isPickup, isPaired }: Identity) {
  const isLinkedToOne = ({ stored: { pickupId } }: KnownTask) =>
    pickupId && namesakes.some(({ stored }) => stored.id === pickupId);
  return isPaired || namesakes.some(isLinkedToOne)
    ? namesakes.filter(({ stored }) => (stored.type === 'pickup') === isPickup)
    : namesakes;
}

export async function matchTasks(
  db: Queryable,
  orgId: string,
  rows: Identity[]
) {
  const named = await findKnownTasks(
    db,
    orgId,
    isAmong(
      tasks.id,
      rows.map(row => row.id)
    )
  );
  const byId = new Map(named.map(known => [known.stored.id, known]));
  const unsettled = rows.filter(
    ({ id, reference }) =>
      reference && reference !== byId.get(id)?.stored.reference
  );
  const days = unsettled.flatMap(({ id, day }) =>
    [day ?? [], byId.get(id)?.stored.date ?? []].flat()
  );
  const byReference = groupBy(
    await findKnownTasks(
      db,
      orgId,
      isAmong(
        tasks.reference,
        unsettled.map(row => row.reference)
      ),
      HOLDS_REFERENCE,
      or(
        isAmong(tasks.date, days),
        isAmong(
          sql`${importedRows.digests}->>'date'`,
          unsettled.flatMap(row => row.digests.date ?? [])
        )
      )
    ),
    known => known.stored.reference
  );
  const seen = new Map<string, number>();

  return rows.map((row, index): TaskMatch => {
    const { id, reference, day } = row;
    const namesakes = ofSameKind(byReference.get(reference ?? null) ?? [], row);
    const known = byId.get(id) ?? namesakes.find(each => isRowsTask(each, row));
    const { stored } = known ?? {};
    // A task may keep the reference that it has, as a second try shares the first's.
    const takesReference =
      !!reference && !stored?.retryOfId && reference !== stored?.reference;
    const keys = [
      stored?.id ?? id,
      ...(takesReference && day
        ? [`${day} ${row.isPaired && row.isPickup} ${reference}`]
        : []),
    ];
    const [repeats] = keys.flatMap(key => seen.get(key) ?? []);
    if (repeats === undefined) for (const key of keys) seen.set(key, index);
    const holder = takesReference
      ? namesakes.find(each => [day, stored?.date].includes(each.stored.date))
      : undefined;
    return { known, repeats, holder };
  });
}

/** For each reference, the task of any day that it would most likely mean: one that still waits, or else the latest. Of a pair, the drop. */
export async function likeliestTasks(
  db: Queryable,
  orgId: string,
  references: string[]
) {
  const found: KnownTask[] = await db
    .selectDistinctOn([tasks.reference], KNOWN_TASK)
    .from(tasks)
    .leftJoin(importedRows, OF_TASK)
    .where(
      and(
        eq(tasks.orgId, orgId),
        isAmong(tasks.reference, references),
        HOLDS_REFERENCE
      )
    )
    .orderBy(
      tasks.reference,
      desc(inArray(tasks.state, UNSTARTED_STATES)),
      desc(tasks.date),
      isNull(tasks.pickupId)
    );
  return new Map(found.map(known => [known.stored.reference, known]));
}
