// The calls that tests of tasks make again and again.
import { randomUUID } from 'node:crypto';
import {
  MINUTE_MS,
  toIso,
  type ActionResult,
  type ActionType,
  type Changes,
  type Task,
  type TaskAction,
  type TaskDetail,
} from '@vanward/shared';
import type { Person } from './firm';

/** Times counted back from one fixed moment, so that their differences are exact. */
export const minutesBefore = (now: Date) => (minutes: number) =>
  toIso(now.getTime() - minutes * MINUTE_MS);

export const tap = (
  task: Pick<Task, 'id' | 'version'>,
  type: ActionType,
  rest: Partial<TaskAction> = {}
): TaskAction => ({
  id: randomUUID(),
  taskId: task.id,
  version: task.version,
  type,
  at: toIso(Date.now()),
  ...rest,
});

export async function sendActions(person: Person, ...actions: TaskAction[]) {
  const answer = await person.post('/actions', { actions }).expect(200);
  return (answer.body as { results: ActionResult[] }).results;
}

/** Sends the actions and gives the status of each. */
export const act = async (person: Person, ...actions: TaskAction[]) =>
  (await sendActions(person, ...actions)).map(result => result.status);

export const readTask = async (person: Person, task: Pick<Task, 'id'>) =>
  (await person.get(`/tasks/${task.id}`).expect(200)).body as TaskDetail;

/** Edits the task at whatever version it now has. */
export async function editTask(
  person: Person,
  { id }: Pick<Task, 'id'>,
  fields: Partial<Task>
) {
  const { version } = await readTask(person, { id });
  return (
    await person.patch(`/tasks/${id}`, { ...fields, version }).expect(200)
  ).body as Task;
}

/** Not held, unless the query says so. */
export const poll = async (
  person: Person,
  query: { cursor?: string; from?: string; to?: string; hold?: boolean } = {}
) =>
  (
    await person
      .get('/changes')
      .query({ hold: false, ...query })
      .expect(200)
  ).body as Changes;

/** Ten minutes' driving and five minutes' loading, all tapped at one version. */
export const wholeStop = (
  task: Pick<Task, 'id' | 'version'>,
  ago: (minutes: number) => string
) => [
  tap(task, 'start', { at: ago(30) }),
  tap(task, 'arrive', { at: ago(20) }),
  tap(task, 'load', { at: ago(19) }),
  tap(task, 'complete', { at: ago(14) }),
];
