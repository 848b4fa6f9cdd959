// What a firm has learnt: durations, paces and better pins.
import { betterPinApi, learningApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { answerPin } from '../../services/betterPins/answerPin';
import { findBetterPins } from '../../services/betterPins/findBetterPins';
import { readUsualDurations } from '../../services/learning/durations';
import { readPaces } from '../../services/learning/paces';

export const learningRoutes = [
  serve(learningApi.durations, ({ context, actor, query }) =>
    readUsualDurations(context.db, actor.orgId, query.clientId ?? null)
  ),
  serve(learningApi.paces, ({ context, actor }) =>
    readPaces(context.db, actor.orgId)
  ),
  serve(betterPinApi.list, async ({ context, actor, query }) => ({
    pins: await findBetterPins(context, actor.orgId, query.clientId),
  })),
  serve(betterPinApi.answer, ({ context, actor, body }) =>
    answerPin(context, actor, body)
  ),
];
