// What a shop's key may ask of a task. Each check lets any other caller pass.
import { isDeepStrictEqual } from 'node:util';
import {
  isActive,
  isOpen,
  JOB_FIELDS,
  shopFieldsSchema,
  t,
  taskFieldsSchema,
  UNSET_FIELDS,
  type Task,
  type TaskFields,
} from '@vanward/shared';
import { and, eq, or } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { tasks } from '../../db/schema';
import { isShop, mayReach, type Actor } from '../actor';
import { ApiError, conflict, invalidField, notFound } from '../errors';
import { loadTasks, showTask, type TaskRow } from '../rows/taskRows';
import { staleTask } from '../tasks/buildTask';

type Fields = Partial<TaskFields>;

const OFFICE_FIELDS = taskFieldsSchema
  .keyof()
  .options.filter(name => !(name in shopFieldsSchema.shape));

/** A change to one of these may take a task out of its route. */
const MOVING_FIELDS = ['date', 'type', 'pickupId'];
/** And one to these may reach a pair's other half. */
const PAIR_FIELDS = [...MOVING_FIELDS, ...JOB_FIELDS];

async function findOwnTask(db: Queryable, shop: Actor, id: string) {
  const task = (await loadTasks(db, shop.orgId, [id])).get(id);
  return task && mayReach(shop, task) ? task : undefined;
}

/** A task never changes its sender, so this holds outside the firm's lock. */
export async function requireOwnTask(
  { db }: ServerContext,
  shop: Actor,
  id: string
) {
  const task = await findOwnTask(db, shop, id);
  if (!task) throw notFound('task');
  return task;
}

function refuseOfficeFields(fields: Fields, harmless: Fields = {}) {
  const name = OFFICE_FIELDS.find(
    name =>
      fields[name] !== undefined &&
      !isDeepStrictEqual(fields[name], harmless[name])
  );
  if (!name) return;
  const message = () =>
    t('A key that is limited to its own tasks cannot set {field}', {
      field: name,
    });
  throw new ApiError(403, 'forbidden', message, {
    fields: { [name]: message },
  });
}

async function checkPickup(db: Queryable, shop: Actor, { pickupId }: Fields) {
  if (pickupId && !(await findOwnTask(db, shop, pickupId)))
    throw invalidField('pickupId', () => t('That pickup does not exist'));
}

export async function checkShopDrafts(
  { db }: ServerContext,
  actor: Actor,
  ...drafts: Fields[]
) {
  for (const draft of isShop(actor) ? drafts : []) {
    refuseOfficeFields(draft, UNSET_FIELDS);
    await checkPickup(db, actor, draft);
  }
}

async function isPairedByOffice(db: Queryable, shop: Actor, task: TaskRow) {
  const halves = await db
    .select({ senderId: tasks.senderId })
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, shop.orgId),
        or(eq(tasks.pickupId, task.id), eq(tasks.id, task.pickupId ?? task.id))
      )
    );
  return halves.some(half => !mayReach(shop, half));
}

/** Gives the update to make. A task that a shop moves to another day leaves its driver, unless it is locked. */
export async function checkShopUpdate<
  Update extends Fields & Pick<Task, 'id' | 'version'>,
>(context: ServerContext, actor: Actor, update: Update): Promise<Update> {
  if (!isShop(actor)) return update;
  refuseOfficeFields(update);
  const row = await requireOwnTask(context, actor, update.id);
  if (row.version !== update.version) throw staleTask();

  const task = showTask(row);
  const changed = shopFieldsSchema
    .keyof()
    .options.filter(
      name =>
        update[name] !== undefined &&
        !isDeepStrictEqual(update[name], task[name])
    );
  if (!isOpen(task.state) && changed.some(name => name !== 'metadata'))
    throw conflict('task_closed', () =>
      t('Only the metadata of a closed task can change')
    );
  const touches = (names: string[]) =>
    changed.some(name => names.includes(name));
  if (touches(MOVING_FIELDS) && isActive(task.state))
    throw conflict('task_started', () =>
      t('The driver has set off. Ask the office to make this change.')
    );
  if (touches(PAIR_FIELDS) && (await isPairedByOffice(context.db, actor, row)))
    throw conflict('task_paired', () =>
      t(
        'The office has paired this task with another. Ask them to make this change.'
      )
    );
  if (touches(['pickupId'])) await checkPickup(context.db, actor, update);
  const leavesDriver = changed.includes('date') && !task.locked;
  return leavesDriver ? { ...update, driverId: null } : update;
}
