// Optimising one route, and pricing moves.
import { optimiseApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { optimiseRoute } from '../../services/planning/optimise';
import { priceMove, rankDrivers } from '../../services/planning/prices';

export const optimiseRoutes = [
  serve(optimiseApi.optimise, ({ context, actor, body }) =>
    optimiseRoute(context, actor, body)
  ),
  serve(optimiseApi.price, ({ context, actor, body }) =>
    priceMove(context, actor, body)
  ),
  serve(optimiseApi.bestDriver, ({ context, actor, params }) =>
    rankDrivers(context, actor, params.id)
  ),
];
