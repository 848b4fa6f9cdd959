// The imported map area and its street tiles. Tracking pages show them too, so both are public.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idSchema } from '../fields';

const mapAreaSchema = z.object({
  /** New for each import, so a tile's address can be cached for ever. */
  key: idSchema,
  /** West, south, east, north. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  minZoom: z.int(),
  maxZoom: z.int(),
});
export type MapArea = z.infer<typeof mapAreaSchema>;

const tileNumber = z.coerce.number().int().min(0);

export const regionApi = {
  get: endpoint({
    method: 'get',
    path: '/region',
    summary: 'The imported map area, if there is one',
    access: 'public',
    response: z.object({ area: mapAreaSchema.nullable() }),
  }),
  tile: endpoint({
    method: 'get',
    path: '/tiles/:key/:z/:x/:y',
    summary: 'A street map tile, or 204 where there is nothing to draw',
    access: 'public',
    params: z.object({
      key: idSchema,
      z: tileNumber,
      x: tileNumber,
      y: tileNumber,
    }),
    produces: 'application/vnd.mapbox-vector-tile',
  }),
};
