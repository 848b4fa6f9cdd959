// Saves previewed rows in one change. Each is matched afresh, since work may have started meanwhile.
import type {
  importApi,
  ImportedRow,
  ImportOutcome,
  ParsedInput,
  TaskDraft,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import type { Actor } from '../../actor';
import { changeOrg } from '../../../db/changeOrg';
import type { TaskRow } from '../../rows/taskRows';
import { createTasks } from '../../tasks/createTasks';
import { updateTasks, type TaskUpdate } from '../../tasks/updateTasks';
import { loadDrivers } from './drivers';
import { rememberLayout } from './layouts';
import {
  actionOn,
  BACKWARD_WINDOW,
  givenFields,
  matchTasks,
  REFERENCE_TAKEN,
  type TaskMatch,
} from './matching';
import { keepsPin } from './pins';

type Refusal = Omit<ImportOutcome['refused'][number], 'index'>;

/** A pin corrected since the preview stands, unless this row's was placed by hand too. */
function changesBy({ task, assumed }: ImportedRow, stored?: TaskRow) {
  const pinStands =
    task.pinSource !== 'manual' &&
    !assumed.includes('address') &&
    keepsPin(stored, task);
  return givenFields({
    task,
    assumed: pinStands ? [...assumed, 'lat', 'lng', 'pinSource'] : assumed,
  });
}

function refusalOf(
  { driverId }: TaskDraft,
  match: TaskMatch,
  driverIds: Set<string>
): Refusal | null {
  if (match.repeats !== undefined)
    return {
      field: 'reference',
      message: 'An earlier row is for the same task.',
    };
  if (match.referenceTaken)
    return { field: 'reference', message: REFERENCE_TAKEN };
  if (driverId && !driverIds.has(driverId))
    return {
      field: 'driver',
      message: 'This driver is no longer in your team.',
    };
  return null;
}

export const saveImport = (
  context: ServerContext,
  actor: Actor,
  { rows, layout }: ParsedInput<typeof importApi.save>['body']
) =>
  changeOrg(context, actor.orgId, async (change): Promise<ImportOutcome> => {
    const { tx, orgId } = change;
    const matches = await matchTasks(
      tx,
      orgId,
      rows.map(row => row.task)
    );
    const driverIds = new Set(
      (await loadDrivers(tx, orgId)).map(driver => driver.id)
    );
    const drafts: TaskDraft[] = [];
    const updates: TaskUpdate[] = [];
    const rest = {
      unchanged: 0,
      skipped: 0,
      refused: [] as ImportOutcome['refused'],
    };

    rows.forEach((row, index) => {
      const match = matches[index]!;
      const fields = changesBy(row, match.stored);
      const action = actionOn(match.stored, fields, actor.timezone);
      const refusal = refusalOf(row.task, match, driverIds);
      if (action === 'skip') rest.skipped++;
      else if (refusal) rest.refused.push({ index, ...refusal });
      else if (!action)
        rest.refused.push({
          index,
          field: 'windowEnd',
          message: BACKWARD_WINDOW,
        });
      else if (action === 'unchanged') rest.unchanged++;
      else if (match.stored) updates.push({ ...fields, id: match.stored.id });
      else drafts.push(row.task);
    });

    await updateTasks(change, actor, updates);
    await createTasks(change, actor, drafts);
    if (layout) await rememberLayout(tx, orgId, layout);
    return { created: drafts.length, updated: updates.length, ...rest };
  });
