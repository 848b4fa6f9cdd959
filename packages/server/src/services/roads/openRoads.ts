// The server's roads: the current area's index or, failing that, Valhalla, bundled or the operator's own.
import {
  DAMAGED_INDEX,
  openBundledEngine,
  openRemoteEngine,
  ValhallaNetwork,
} from '@vanward/region';
import { t } from '@vanward/shared';
import { ApiError } from '../errors';
import {
  AreaFormat,
  areaFolder,
  findCurrentArea,
  type AreaStorage,
} from '../region/areas';
import { IndexedNetwork } from './IndexedNetwork';
import {
  measureMatrix,
  measureRoute,
  measureTrips,
  type Coverage,
} from './measure';
import type { Roads } from './types';

type RoadParts = AreaStorage & { settings: { VALHALLA_URL?: string } };

function openNetwork(
  parts: RoadParts,
  area?: { key: string; hasRoads: boolean; format: number }
) {
  const { VALHALLA_URL } = parts.settings;
  if (VALHALLA_URL) return new ValhallaNetwork(openRemoteEngine(VALHALLA_URL));
  if (!area?.hasRoads) return undefined;
  if (area.format === AreaFormat.indexed)
    return new IndexedNetwork(areaFolder(parts, area.key, 'index'), parts.log);
  return new ValhallaNetwork(
    openBundledEngine(areaFolder(parts, area.key, 'roads'))
  );
}

const failUnlessAborted = (signal?: AbortSignal) => (cause: Error) => {
  signal?.throwIfAborted();
  throw new ApiError(
    502,
    'road_engine',
    cause.cause === DAMAGED_INDEX
      ? () =>
          t(
            "The map area's road index is damaged. Ask whoever runs the server to import the area again."
          )
      : () =>
          t('Road distances could not be worked out. Try again in a moment.'),
    { cause }
  );
};

export function openRoads(parts: RoadParts): Roads {
  let open: (Coverage & { key?: string }) | undefined;
  let closed = false;

  async function currentCoverage(): Promise<Coverage> {
    const area = await findCurrentArea(parts);
    if (!open || open.key !== area?.key) {
      open?.network?.close();
      open = {
        key: area?.key,
        bounds: area?.bounds,
        network: openNetwork(parts, area),
      };
      if (closed) open.network?.close();
    }
    return open;
  }

  return {
    matrix: async (points, vehicle, options) =>
      measureMatrix(await currentCoverage(), points, vehicle, options).catch(
        failUnlessAborted(options?.signal)
      ),
    trips: async (points, vehicle, wanted) =>
      measureTrips(await currentCoverage(), points, vehicle, wanted).catch(
        failUnlessAborted()
      ),
    route: async (points, vehicle) =>
      measureRoute(await currentCoverage(), points, vehicle).catch(
        failUnlessAborted()
      ),
    close() {
      closed = true;
      open?.network?.close();
    },
  };
}
