// Which edges a vehicle may drive.
import type { RoadGraph } from '../graph/readGraph';
import { ACCESS_BITS, IMPASSABLE_SURFACE } from '../graph/records';
import { VEHICLE_SIZES, type RoadVehicle, type VehicleSize } from '../vehicles';

export const Access = { closed: 0, localOnly: 1, open: 2 };

export function accessFor(graph: RoadGraph, vehicle: RoadVehicle): Uint8Array {
  const bit = ACCESS_BITS[vehicle];
  const access = new Uint8Array(graph.edgeEnds.length);
  for (let id = 0; id < access.length; id++) {
    const edge = graph.edge(id);
    if (!(edge.access & bit) || edge.surface === IMPASSABLE_SURFACE) continue;
    const isLocalOnly =
      vehicle === 'truck' ? edge.isLocalOnlyForTrucks : edge.isLocalOnly;
    access[id] = isLocalOnly ? Access.localOnly : Access.open;
  }

  const size: Partial<VehicleSize> = VEHICLE_SIZES[vehicle];
  for (const { edge, above, exceptLocal, ...limit } of graph.limits) {
    const fits = above && (size[above.measure] ?? 0) <= above.most;
    if (fits || !(limit.access & bit)) continue;
    const left = exceptLocal ? Access.localOnly : Access.closed;
    access[edge] = Math.min(access[edge]!, left);
  }
  return access;
}
