// Tasks, and moving them between routes.
import { routeApi, taskApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { listLeftActive } from '../../services/tasks/leftActive';
import { moveTasks } from '../../services/tasks/moves';
import { readTaskDetail } from '../../services/tasks/detail';
import { createPair, createTask } from '../../services/tasks/createTasks';
import { retryTask } from '../../services/tasks/retryTask';
import { updateTask } from '../../services/tasks/updateTasks';

export const taskRoutes = [
  serve(taskApi.create, ({ context, actor, body }) =>
    createTask(context, actor, body)
  ),
  serve(taskApi.createPair, ({ context, actor, body }) =>
    createPair(context, actor, body)
  ),
  serve(taskApi.listLeftActive, async ({ context, actor }) => ({
    tasks: await listLeftActive(context, actor),
  })),
  serve(taskApi.get, ({ context, actor, params }) =>
    readTaskDetail(context, actor, params.id)
  ),
  serve(taskApi.update, ({ context, actor, params, body }) =>
    updateTask(context, actor, { ...body, id: params.id })
  ),
  serve(taskApi.review, ({ context, actor, params, body }) =>
    updateTask(context, actor, { ...body, id: params.id })
  ),
  serve(taskApi.retry, ({ context, actor, params, body }) =>
    retryTask(context, actor, params.id, body)
  ),
  serve(routeApi.move, ({ context, actor, body }) =>
    moveTasks(context, actor, body)
  ),
];
