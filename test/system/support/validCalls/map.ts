// Calls that work for the routes of addresses, pins and tiles.
import { randomUUID } from 'node:crypto';
import { point, type ValidCalls } from './common';

export const MAP_CALLS: ValidCalls = {
  'POST /geocode': () => ({ body: { query: '12 High Street' } }),
  'POST /geocode/verdict': () => ({ body: { query: '12 High Street' } }),
  'GET /pins': () => ({ query: { q: 'barn' } }),
  'POST /pins': () => ({ body: { address: 'Old Barn', ...point } }),
  async 'DELETE /pins/:key'({ admin }) {
    const place = { address: `Barn ${randomUUID()}`, ...point };
    return { params: { key: (await admin.post('/pins', place)).body.key } };
  },
  'POST /geocode/reverse': () => ({ body: point }),
  'GET /tiles/:key/:z/:x/:y': async ({ admin }) => ({
    params: {
      key: (await admin.get('/region')).body.area?.key ?? randomUUID(),
      z: 14,
      x: 1,
      y: 1,
    },
  }),
  'POST /better-pins': () => ({
    body: {
      address: 'The Old Forge',
      lat: 52.2,
      lng: -1.2,
      better: { lat: 52.201, lng: -1.2 },
    },
  }),
};
