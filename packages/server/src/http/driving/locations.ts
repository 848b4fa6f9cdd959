// Shifts, points and a driver's own trail.
import { locationApi } from '@vanward/shared';
import { serve, serveChange } from '../../middleware/serve';
import { receivePoints } from '../../services/locations/points';
import { setShift } from '../../services/locations/shifts';
import { readTrail } from '../../services/locations/trail';

export const locationRoutes = [
  serveChange(locationApi.setShift, ({ context, actor, body }) =>
    setShift(context, actor, body)
  ),
  serve(locationApi.send, ({ context, actor, body }) =>
    receivePoints(context, actor, body.points)
  ),
  serve(locationApi.trail, ({ context, actor, query }) =>
    readTrail(context, actor, query.date)
  ),
];
