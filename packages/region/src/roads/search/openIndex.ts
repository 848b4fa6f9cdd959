// Reads an area's index, each vehicle's part when it is first needed.
import { readIndexPart, type ShapeArrays } from '../indexFiles';
import type { RoadVehicle } from '../vehicles';
import { RoadIndex } from './RoadIndex';

/** Reads once, unless that fails: a file that is put back is then found without a restart. */
function once<Value>(read: () => Promise<Value>) {
  let reading: Promise<Value> | undefined;
  return () =>
    (reading ??= read().catch((error: unknown) => {
      reading = undefined;
      throw error;
    }));
}

export function openIndex(
  folder: string
): Record<RoadVehicle, () => Promise<RoadIndex>> {
  const shapes = once<ShapeArrays>(() => readIndexPart(folder, 'shapes'));
  const partFor = (vehicle: RoadVehicle) =>
    once(
      async () =>
        new RoadIndex(
          ...(await Promise.all([shapes(), readIndexPart(folder, vehicle)]))
        )
    );
  return {
    car: partFor('car'),
    truck: partFor('truck'),
    bicycle: partFor('bicycle'),
  };
}
