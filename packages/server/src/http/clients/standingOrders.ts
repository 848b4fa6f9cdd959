// Standing orders and the firm's closed days.
import { closedDaysApi, standingOrderApi } from '@vanward/shared';
import { serve, serveChange } from '../../middleware/serve';
import { loadOrder, showOrder } from '../../services/rows/standingOrderRows';
import { readClosedDays } from '../../services/standingOrders/calendar';
import {
  previewClosedDays,
  setClosedDays,
} from '../../services/standingOrders/closedDays';
import { keepFromNowOn } from '../../services/standingOrders/fromNowOn';
import { repeatTask } from '../../services/standingOrders/repeatTask';
import {
  createOrder,
  previewOrder,
  updateOrder,
} from '../../services/standingOrders/saveOrders';

export const standingOrderRoutes = [
  serveChange(standingOrderApi.create, ({ context, actor, body }) =>
    createOrder(context, actor, body)
  ),
  serve(standingOrderApi.get, async ({ context, actor, params }) =>
    showOrder(await loadOrder(context.db, actor.orgId, params.id))
  ),
  serve(standingOrderApi.preview, ({ context, actor, params, body }) =>
    previewOrder(context, actor, params.id, body)
  ),
  serveChange(standingOrderApi.update, ({ context, actor, params, body }) =>
    updateOrder(context, actor, params.id, body)
  ),
  serveChange(standingOrderApi.repeatTask, ({ context, actor, params, body }) =>
    repeatTask(context, actor, params.id, body)
  ),
  serveChange(
    standingOrderApi.keepFromNowOn,
    ({ context, actor, params, body }) =>
      keepFromNowOn(context, actor, params.id, body.fields)
  ),
  serve(closedDaysApi.get, ({ context, actor }) =>
    readClosedDays(context.db, actor.orgId)
  ),
  serve(closedDaysApi.preview, ({ context, actor, body }) =>
    previewClosedDays(context, actor, body)
  ),
  serve(closedDaysApi.set, ({ context, actor, body }) =>
    setClosedDays(context, actor, body)
  ),
];
