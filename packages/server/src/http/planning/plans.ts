// Planning a whole day.
import { planApi } from '@vanward/shared';
import { hangUpSignal, serve, serveChange } from '../../middleware/serve';
import { applyPlan, undoPlan } from '../../services/planning/plans/apply';
import { moveInPlan } from '../../services/planning/plans/moveInPlan';
import {
  proposePlan,
  proposeRemedy,
} from '../../services/planning/plans/propose';

export const planRoutes = [
  serve(planApi.propose, ({ context, actor, body, response }) =>
    proposePlan(context, actor, body, hangUpSignal(response))
  ),
  serve(planApi.remedy, ({ context, actor, params, body, response }) =>
    proposeRemedy(
      context,
      actor,
      { planId: params.id, ...body },
      hangUpSignal(response)
    )
  ),
  serve(planApi.move, ({ context, actor, params, body }) =>
    moveInPlan(context, actor, params.id, body)
  ),
  serveChange(planApi.apply, ({ context, actor, params, body }) =>
    applyPlan(context, actor, params.id, body.routes)
  ),
  serveChange(planApi.undo, ({ context, actor, params, body }) =>
    undoPlan(context, actor, params.id, body.routes)
  ),
];
