// The map area and its street tiles.
import { gunzipSync } from 'node:zlib';
import { regionApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { describeArea } from '../../services/region/areas';
import { readTile } from '../../services/region/tiles';

export const regionRoutes = [
  serve(regionApi.get, async ({ context }) => ({
    area: await describeArea(context),
  })),

  serve(regionApi.tile, async ({ context, params, request, response }) => {
    const tile = await readTile(context, params);
    if (!tile) {
      response.status(204).end();
      return;
    }
    response
      .type(regionApi.tile.produces)
      .vary('Accept-Encoding')
      // eslint-disable-next-line words/untranslated -- A header.
      .set('Cache-Control', 'public, max-age=31536000, immutable');
    if (request.acceptsEncodings('gzip'))
      response.set('Content-Encoding', 'gzip').send(tile);
    else response.send(gunzipSync(tile));
  }),
];
