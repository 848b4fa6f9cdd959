// Analytics.
import { analyticsApi, breakdownApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { readClients } from '../../services/analytics/clients';
import { readDrivers } from '../../services/analytics/drivers';
import { readFailures } from '../../services/analytics/failures';
import { readPlan } from '../../services/analytics/plan';
import { readRatings } from '../../services/analytics/ratings';
import { readTaskPage } from '../../services/analytics/taskPages';
import { readTotals } from '../../services/analytics/totals';

export const analyticsRoutes = [
  serve(analyticsApi.totals, ({ context, actor, query }) =>
    readTotals(context, actor, query)
  ),
  serve(analyticsApi.tasks, ({ context, actor, query }) =>
    readTaskPage(context, actor, query)
  ),
  serve(breakdownApi.drivers, ({ context, actor, query }) =>
    readDrivers(context, actor, query)
  ),
  serve(breakdownApi.failures, ({ context, actor, query }) =>
    readFailures(context, actor, query)
  ),
  serve(breakdownApi.ratings, ({ context, actor, query }) =>
    readRatings(context, actor, query)
  ),
  serve(breakdownApi.plan, ({ context, actor, query }) =>
    readPlan(context, actor, query)
  ),
  serve(breakdownApi.clients, ({ context, actor, query }) =>
    readClients(context, actor, query)
  ),
];
