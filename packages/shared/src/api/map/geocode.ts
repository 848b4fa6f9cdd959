// Address search, and the pins that an organisation has asked to have remembered.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { instantSchema, placeSchema, pointSchema, text } from '../fields';

export const geocodeResultSchema = pointSchema.extend({
  label: z.string(),
  precision: z.enum(['house', 'street', 'place']),
  /** The typed postcode is not this place's, or its street lacks the typed compass word. */
  doubt: z.enum(['postcode', 'compass']).optional(),
  /** Names the remembered pin that stands in for the map's. */
  pinKey: z.string().optional(),
});
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

/** What came of looking up a whole address. Only an `exact` pin needs no checking. */
const verdictSchema = z.object({
  quality: z.enum(['exact', 'approximate', 'ambiguous', 'none']),
  result: geocodeResultSchema.nullable(),
  /** The next best, without `result`. */
  alternatives: z.array(geocodeResultSchema),
});
export type GeocodeVerdict = z.infer<typeof verdictSchema>;

const rememberedPinSchema = placeSchema.extend({
  key: z.string(),
  savedAt: instantSchema,
});
export type RememberedPin = z.infer<typeof rememberedPinSchema>;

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
  verdict: endpoint({
    method: 'post',
    path: '/geocode/verdict',
    summary: 'Look up a whole address, and say how sure its pin is',
    access: 'dispatcher',
    readOnly: true,
    body: z.object({ query: text(500) }),
    response: verdictSchema,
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

export const pinApi = {
  list: endpoint({
    method: 'get',
    path: '/pins',
    summary: 'List the newest 100 remembered pins whose address holds `q`',
    access: 'dispatcher',
    query: z.object({ q: text(200).optional() }),
    response: z.object({ pins: z.array(rememberedPinSchema), total: z.int() }),
  }),
  remember: endpoint({
    method: 'post',
    path: '/pins',
    summary: 'Use this pin for this address from now on',
    access: 'dispatcher',
    body: placeSchema,
    response: rememberedPinSchema,
  }),
  forget: endpoint({
    method: 'delete',
    path: '/pins/:key',
    summary: 'Forget a pin; tasks that have it keep it',
    access: 'dispatcher',
    params: z.object({ key: text(100) }),
  }),
};
