// The money that drivers have collected.
import { paymentApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { listPayments } from '../../services/visits/payments';

export const paymentRoutes = [
  serve(paymentApi.list, ({ context, actor, query }) =>
    listPayments(context.db, actor.orgId, query.date)
  ),
];
