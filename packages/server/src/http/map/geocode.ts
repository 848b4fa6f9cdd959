// Address search, the address at a point, and remembered pins.
import { geocodeApi, pinApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { addressAt } from '../../services/addresses/addressAt';
import { geocodeOne, suggestAddresses } from '../../services/addresses/geocode';
import {
  forgetPin,
  listPins,
  rememberPin,
} from '../../services/addresses/rememberedPins';

export const geocodeRoutes = [
  serve(geocodeApi.search, async ({ context, actor, body }) => ({
    results: await suggestAddresses(context.db, actor.orgId, body.query),
  })),
  serve(geocodeApi.verdict, ({ context, actor, body }) =>
    geocodeOne(context.db, actor.orgId, body.query)
  ),
  serve(geocodeApi.reverse, async ({ context, body }) => ({
    result: await addressAt(context.db, body),
  })),
  serve(pinApi.list, ({ context, actor, query }) =>
    listPins(context.db, actor.orgId, query.q)
  ),
  serve(pinApi.remember, ({ context, actor, body }) =>
    rememberPin(context.db, actor.orgId, body)
  ),
  serve(pinApi.forget, ({ context, actor, params }) =>
    forgetPin(context.db, actor.orgId, params.key)
  ),
];
