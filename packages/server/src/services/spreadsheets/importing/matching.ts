// Finds the stored task that a row stands for, and works out what the row would do to it.
import type { ImportRow, TaskFields } from '@vanward/shared';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { isAnyOf } from '../../../db/bulk';
import { prepared, type Queryable } from '../../../db/database';
import { tasks } from '../../../db/schema';
import { ApiError } from '../../errors';
import { withFields } from '../../tasks/buildTask';
import { loadTasks, type TaskRow } from '../../rows/taskRows';

interface Identity {
  id: string;
  reference?: string | null;
}

const firstTriesByReference = prepared(db =>
  db
    .select()
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, sql.placeholder('orgId')),
        isAnyOf(tasks.reference, 'references'),
        isNotNull(tasks.reference),
        isNull(tasks.retryOfId)
      )
    )
    .prepare('first_tries_by_reference')
);

export interface TaskMatch {
  stored?: TaskRow;
  /** The place in the list of an earlier row for the same task. */
  repeats?: number;
  /** Its id is one task's, and its reference another's. */
  referenceTaken: boolean;
}

/** By id, as in our own export, and otherwise by reference. */
export async function matchTasks(
  db: Queryable,
  orgId: string,
  rows: Identity[]
) {
  const byId = await loadTasks(
    db,
    orgId,
    rows.map(row => row.id)
  );
  const references = rows.flatMap(row => row.reference || []);
  const found = await firstTriesByReference(db).execute({ orgId, references });
  const byReference = new Map<Identity['reference'], TaskRow>(
    found.map(task => [task.reference, task])
  );
  const seen = new Map<string, number>();

  return rows.map(({ id, reference }, index): TaskMatch => {
    const holder = byReference.get(reference);
    const stored = byId.get(id) ?? holder;
    // A second try rightly shares the reference of the first.
    const claimsReference = !!reference && !stored?.retryOfId;
    const keys = [
      stored?.id ?? id,
      ...(claimsReference ? [`reference ${reference}`] : []),
    ];
    const [repeats] = keys.flatMap(key => seen.get(key) ?? []);
    if (repeats === undefined) for (const key of keys) seen.set(key, index);
    return {
      stored,
      repeats,
      referenceTaken: claimsReference && !!holder && holder.id !== stored?.id,
    };
  });
}

const hasStarted = (task?: TaskRow) =>
  !!task && task.state !== 'unassigned' && task.state !== 'assigned';

/** The fields that the sheet itself gave. */
export function givenFields({
  task,
  assumed,
}: Pick<ImportRow, 'task' | 'assumed'>): Partial<TaskFields> {
  const left = new Set(['id', ...assumed]);
  return Object.fromEntries(
    Object.entries(task).filter(([name]) => !left.has(name))
  );
}

/** Null when the window would end before it starts. */
export function actionOn(
  stored: TaskRow | undefined,
  fields: Partial<TaskFields>,
  timezone: string
): ImportRow['action'] | null {
  if (hasStarted(stored)) return 'skip';
  const { windowStart, windowEnd } = fields;
  if (!stored)
    return windowStart &&
      windowEnd &&
      Date.parse(windowEnd) < Date.parse(windowStart)
      ? null
      : 'create';
  try {
    return withFields(stored, fields, timezone, stored.updatedAt) === stored
      ? 'unchanged'
      : 'update';
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

export const BACKWARD_WINDOW = 'The window ends before it starts.';
export const REFERENCE_TAKEN = 'Another task already has this reference.';
