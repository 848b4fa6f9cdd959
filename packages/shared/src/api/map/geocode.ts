// Address search.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { pointSchema, text } from '../fields';

export const geocodeResultSchema = pointSchema.extend({
  label: z.string(),
  precision: z.enum(['house', 'street', 'place']),
});
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

/** What came of looking up a whole address. Only an `exact` pin needs no checking. */
export interface GeocodeVerdict {
  quality: 'exact' | 'approximate' | 'ambiguous' | 'none';
  result: GeocodeResult | null;
  /** The next best, without `result`. */
  alternatives: GeocodeResult[];
}

export const geocodeApi = {
  search: endpoint({
    method: 'post',
    path: '/geocode',
    readOnly: true,
    summary: 'Find an address, best match first',
    access: 'dispatcher',
    body: z.object({ query: text(500) }),
    response: z.object({ results: z.array(geocodeResultSchema) }),
  }),
  reverse: endpoint({
    method: 'post',
    path: '/geocode/reverse',
    readOnly: true,
    summary: 'Find the address nearest to a point',
    access: 'dispatcher',
    body: pointSchema,
    response: z.object({ result: geocodeResultSchema.nullable() }),
  }),
};
