// The server's roads: the current area's graph, or the operator's own Valhalla server.
import {
  openBundledEngine,
  openRemoteEngine,
  RoadNetwork,
} from '@vanward/region';
import { ApiError } from '../errors';
import { areaFolder, findCurrentArea, type AreaStorage } from '../region/areas';
import { measureDetours } from './detours';
import { measureMatrix, measureRoute, type Coverage } from './measure';
import type { Roads } from './types';

type RoadParts = AreaStorage & { settings: { VALHALLA_URL?: string } };

function openNetwork(
  parts: RoadParts,
  area?: { key: string; hasRoads: boolean }
) {
  const { VALHALLA_URL } = parts.settings;
  if (VALHALLA_URL) return new RoadNetwork(openRemoteEngine(VALHALLA_URL));
  if (!area?.hasRoads) return undefined;
  return new RoadNetwork(
    openBundledEngine(areaFolder(parts, area.key, 'roads'))
  );
}

const failUnlessAborted = (signal?: AbortSignal) => (cause: unknown) => {
  signal?.throwIfAborted();
  throw new ApiError(
    502,
    'road_engine',
    'Road distances could not be worked out. Try again in a moment.',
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
    route: async (points, vehicle) =>
      measureRoute(await currentCoverage(), points, vehicle).catch(
        failUnlessAborted()
      ),
    detours: async (stop, paths, vehicle) =>
      measureDetours(await currentCoverage(), stop, paths, vehicle).catch(
        failUnlessAborted()
      ),
    close() {
      closed = true;
      open?.network?.close();
    },
  };
}
