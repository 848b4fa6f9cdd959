// Optimising one route, pricing moves, and finding a slot.
import { bookingApi, optimiseApi } from '@vanward/shared';
import { hangUpSignal, serve, serveChange } from '../../middleware/serve';
import { bookOffer } from '../../services/booking/book';
import { findOffers } from '../../services/booking/findOffers';
import { rankDriversForTask } from '../../services/planning/offers/rankDrivers';
import { optimiseRoute } from '../../services/planning/optimise';
import { priceMove } from '../../services/planning/offers/prices';

export const optimiseRoutes = [
  serve(optimiseApi.optimise, ({ context, actor, body, response }) =>
    optimiseRoute(context, actor, body, hangUpSignal(response))
  ),
  serve(optimiseApi.price, ({ context, actor, body }) =>
    priceMove(context, actor, body)
  ),
  serve(optimiseApi.bestDriver, ({ context, actor, params }) =>
    rankDriversForTask(context, actor, params.id)
  ),
  serve(bookingApi.offers, ({ context, actor, body }) =>
    findOffers(context, actor, body)
  ),
  serveChange(bookingApi.book, ({ context, actor, body }) =>
    bookOffer(context, actor, body)
  ),
];
