// Calls that work for the routes of analytics, exports and PDFs.
import type { Scene } from '../scene';
import { ofDelivered, smallDay, type ValidCalls } from './common';

const ofRange = ({ date, driver }: Scene) => ({
  query: { from: date, to: date, driverId: driver.id },
});

export const REPORT_CALLS: ValidCalls = {
  'GET /analytics': ofRange,
  'GET /analytics/drivers': ofRange,
  'GET /analytics/failures': ofRange,
  'GET /analytics/ratings': ofRange,
  'GET /analytics/plan': ofRange,
  'GET /analytics/clients': ofRange,
  'GET /analytics/tasks': scene => ({
    query: {
      ...ofRange(scene).query,
      sort: 'title',
      direction: 'ascending',
      page: 1,
      pageSize: 10,
    },
  }),
  'GET /exports/tasks': ofRange,
  'GET /exports/visits': ofRange,
  'GET /exports/analytics': ofRange,
  'GET /exports/run-sheets': async scene => ({ query: await smallDay(scene) }),
  'GET /exports/labels': async scene => ({ query: await smallDay(scene) }),
  'GET /payments': async scene => ({ query: await smallDay(scene) }),
  'GET /tasks/:id/proof.pdf': ofDelivered,
};
