// Tasks, and moving them between routes.
import { routeApi, taskApi } from '@vanward/shared';
import { serve, serveChange } from '../../middleware/serve';
import {
  checkShopDrafts,
  checkShopUpdate,
} from '../../services/shops/shopRules';
import { listLeftActive } from '../../services/tasks/leftActive';
import { listAttentionDays } from '../../services/tasks/attentionDays';
import { moveTasks } from '../../services/tasks/moves';
import { readTaskDetail } from '../../services/tasks/detail';
import { createPair, createTask } from '../../services/tasks/createTasks';
import { retryTask } from '../../services/tasks/retryTask';
import { updateTask } from '../../services/tasks/updateTasks';
import { readExpectedTime } from '../../services/tracking/approach';

export const taskRoutes = [
  serveChange(taskApi.create, async ({ context, actor, body }) => {
    await checkShopDrafts(context, actor, body);
    return createTask(context, actor, body);
  }),
  serveChange(taskApi.createPair, async ({ context, actor, body }) => {
    await checkShopDrafts(context, actor, body.pickup, body.drop);
    return createPair(context, actor, body);
  }),
  serve(taskApi.listLeftActive, async ({ context, actor }) => ({
    tasks: await listLeftActive(context, actor),
  })),
  serve(taskApi.listAttentionDays, async ({ context, actor }) => ({
    days: await listAttentionDays(context, actor),
  })),
  serve(taskApi.get, async ({ context, actor, params }) => {
    const task = await readTaskDetail(context, actor, params.id);
    if (!actor.sender) return task;
    return {
      ...task,
      expectedAt: await readExpectedTime(context, actor, task),
    };
  }),
  serveChange(taskApi.update, async ({ context, actor, params, body }) =>
    updateTask(
      context,
      actor,
      await checkShopUpdate(context, actor, { ...body, id: params.id })
    )
  ),
  serveChange(taskApi.review, ({ context, actor, params, body }) =>
    updateTask(context, actor, { ...body, id: params.id })
  ),
  serveChange(taskApi.retry, ({ context, actor, params, body }) =>
    retryTask(context, actor, params.id, body)
  ),
  serveChange(routeApi.move, ({ context, actor, body }) =>
    moveTasks(context, actor, body)
  ),
];
