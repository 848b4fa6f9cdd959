// Address search, and the address at a point.
import { geocodeApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { addressAt } from '../../services/addresses/addressAt';
import { suggestAddresses } from '../../services/addresses/geocode';

export const geocodeRoutes = [
  serve(geocodeApi.search, async ({ context, actor, body }) => ({
    results: await suggestAddresses(context.db, actor.orgId, body.query),
  })),
  serve(geocodeApi.reverse, async ({ context, body }) => ({
    result: await addressAt(context.db, body),
  })),
];
