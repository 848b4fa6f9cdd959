// Saves previewed rows in one change. Each is matched and merged afresh, since others may have worked meanwhile.
import { randomUUID } from 'node:crypto';
import {
  inLocale,
  t,
  type importApi,
  type ImportedRow,
  type ImportOutcome,
  type ParsedInput,
  type TaskDraft,
  type TaskFields,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import { changeOrg } from '../../../db/changeOrg';
import type { ImportedTask, RowDigests } from '../../../db/schema';
import type { Actor } from '../../actor';
import { loadRoutes } from '../../rows/routeRows';
import type { TaskRow } from '../../rows/taskRows';
import { createTasks } from '../../tasks/createTasks';
import { editsFor, type TaskUpdate } from '../../tasks/updateTasks';
import { changedFields } from './changes';
import { digestOf, digestsOfFields, keysOf, partOf } from './digests';
import { loadDrivers } from './drivers';
import { changedRoutes } from './formerRoutes';
import { recordImport } from './history';
import { keepDigests, type KnownTask } from './importedRows';
import { rememberLayout } from './layouts';
import { matchTasks, referenceTaken, type TaskMatch } from './matching';
import { effectOn, fieldsOf, moveWindowToTask, type Refusal } from './merge';
import { keepsPin } from './pins';
import { settlePairs } from './savePairs';

type SentRow = ReturnType<typeof openRow>;

const pick = (
  fields: Partial<TaskFields>,
  names: (keyof TaskFields)[]
): Partial<TaskFields> =>
  Object.fromEntries(names.map(name => [name, fields[name]]));

function openRow(
  { task: { sheetDigests, ...draft }, assumed }: ImportedRow,
  pickupIds: Set<unknown>,
  timezone: string
) {
  const { id, ...fields } = draft;
  const given = pick(
    fields,
    keysOf(fields).filter(name => !assumed.includes(name))
  );
  const said = {
    ...digestsOfFields(given, draft.date, timezone),
    ...sheetDigests,
  };
  const digests: RowDigests = { date: digestOf(draft.date), ...said };
  return {
    id,
    reference: draft.reference,
    day: draft.date,
    isPickup: draft.type === 'pickup',
    isPaired: !!draft.pickupId || pickupIds.has(id),
    draft,
    given,
    said,
    sheetDigests,
    digests,
  };
}

/** What an import has brought since the preview is not applied again, and a pin corrected since then stands. */
function fieldsToApply(
  { draft, given, said, sheetDigests }: SentRow,
  known?: KnownTask
) {
  if (!known) return draft;
  const pinStands =
    given.pinSource !== 'manual' &&
    !!given.address &&
    keepsPin(known.stored, given);
  const applies = (name: keyof TaskFields) => {
    const part = partOf(name)!;
    if (name === 'pickupId') return !known.stored.pickupId;
    if (pinStands && part === 'place' && name !== 'address') return false;
    return !!sheetDigests?.[part] || said[part] !== known.lastImport?.[part];
  };
  return pick(given, keysOf(given).filter(applies));
}

function refusalOf(
  { driverId }: Partial<TaskFields>,
  { repeats, holder }: TaskMatch,
  driverIds: Set<string>
): Refusal | null {
  if (repeats !== undefined)
    return {
      field: 'reference',
      words: () => t('An earlier row is for the same task.'),
    };
  if (holder) return { field: 'reference', words: referenceTaken };
  if (driverId && !driverIds.has(driverId))
    return {
      field: 'driver',
      words: () => t('This driver is no longer in your team.'),
    };
  return null;
}

function undoingOf({ stored, lastImport }: KnownTask, after: TaskRow) {
  const before = fieldsOf(stored);
  return {
    before: pick(before, changedFields(before, fieldsOf(after))),
    digestsBefore: lastImport,
  };
}

export const saveImport = (
  context: ServerContext,
  actor: Actor,
  {
    layout,
    importId = randomUUID(),
    name,
    ...body
  }: ParsedInput<typeof importApi.save>['body']
) => {
  const pickupIds = new Set(body.rows.map(row => row.task.pickupId));
  const rows = body.rows.map(row => openRow(row, pickupIds, actor.timezone));
  return changeOrg(
    context,
    actor.orgId,
    async (change): Promise<ImportOutcome> => {
      const { tx, orgId } = change;
      const matches = await matchTasks(tx, orgId, rows);
      const driverIds = new Set(
        (await loadDrivers(tx, orgId)).map(driver => driver.id)
      );
      const drafts: TaskDraft[] = [];
      const updates: TaskUpdate[] = [];
      const undoing = new Map<
        string,
        Pick<ImportedTask, 'before' | 'digestsBefore'>
      >();
      const imported: { taskId: string; digests: RowDigests }[] = [];
      const rest = {
        unchanged: 0,
        skipped: 0,
        refused: [] as ImportOutcome['refused'],
      };

      const judged = rows.map((row, index) => {
        const match = matches[index]!;
        const { known } = match;
        const fields = fieldsToApply(row, known);
        if (known)
          moveWindowToTask(fields, row.day, known.stored, actor.timezone);
        const effect = effectOn(known?.stored, fields, actor.timezone);
        const refusal = effect.refusal ?? refusalOf(fields, match, driverIds);
        return { ...row, ...effect, known, fields, refusal };
      });
      await settlePairs(change, judged);

      judged.forEach((row, index) => {
        const { known, fields, action, after, refusal } = row;
        if (action === 'skip') rest.skipped++;
        else if (refusal)
          rest.refused.push({
            index,
            field: refusal.field,
            message: inLocale(actor.locale, refusal.words),
          });
        else {
          const taskId = known?.stored.id ?? row.id;
          imported.push({
            taskId,
            digests: { ...row.digests, ...known?.lastImport, ...row.said },
          });
          if (!known || !after) drafts.push(row.draft);
          else if (action === 'unchanged') rest.unchanged++;
          else {
            updates.push({ ...fields, id: taskId });
            undoing.set(taskId, undoingOf(known, after));
          }
        }
      });

      const edits = await editsFor(change, actor, updates);
      const routesBefore = await loadRoutes(tx, [
        ...edits.flatMap(({ before, after }) => [before, after]),
        ...drafts.map(({ driverId = null, date }) => ({ driverId, date })),
      ]);
      const saved = await createTasks(change, actor, drafts, edits);
      await keepDigests(tx, orgId, imported);
      if (layout) await rememberLayout(tx, orgId, layout);
      const summary = await recordImport(
        change,
        { id: importId, name },
        saved.map(({ id, date, version }) => ({
          id,
          date,
          version,
          ...(undoing.get(id) ?? { before: null, digestsBefore: null }),
        })),
        await changedRoutes(change, routesBefore)
      );
      return {
        created: drafts.length,
        updated: updates.length,
        ...rest,
        import: summary,
      };
    }
  );
};
