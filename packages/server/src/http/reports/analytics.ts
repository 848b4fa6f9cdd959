// Analytics.
import { analyticsApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { readTaskPage } from '../../services/analytics/taskPages';
import { readTotals } from '../../services/analytics/totals';

export const analyticsRoutes = [
  serve(analyticsApi.totals, ({ context, actor, query }) =>
    readTotals(context, actor, query)
  ),
  serve(analyticsApi.tasks, ({ context, actor, query }) =>
    readTaskPage(context, actor, query)
  ),
];
