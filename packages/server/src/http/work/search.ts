// Finding tasks on any day.
import { searchApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { findTasks } from '../../services/search/findTasks';
import { readExpectedTimes } from '../../services/tracking/expectedTimes';

export const searchRoutes = [
  serve(searchApi.find, async ({ context, actor, query }) => ({
    tasks: await findTasks(context, actor, query),
  })),
  serve(searchApi.expectedTimes, async ({ context, actor, body }) => ({
    times: await readExpectedTimes(context, actor, body.taskIds),
  })),
];
