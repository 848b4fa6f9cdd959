// An OpenStreetMap extract in; road graph, address rows and map tiles out.
export { ExtractError } from './osm/ExtractError';
export { readFeatures } from './osm/readFeatures';
export type { OsmFeature, Position, Tags } from './osm/types';
export { readBlocks, type OsmElement } from './osm/blocks';
export { writeExtract } from './osm/writeExtract';
export * from './addresses';
export {
  buildRoadGraph,
  MAX_INDEXED_ROADS,
} from './roads/graph/buildRoadGraph';
export { joinLines, lineThrough } from './roads/lines';
export { emptyTable, emptyTrips, findStranded } from './roads/tables';
export { DAMAGED_INDEX, NO_ROAD } from './roads/types';
export type {
  RoadLeg,
  RoadNetwork,
  RoadPoint,
  TableOptions,
  TravelTable,
  Trip,
  TripList,
  WantedTrips,
} from './roads/types';
export { openBundledEngine } from './roads/valhalla/bundled';
export { openRemoteEngine } from './roads/valhalla/remote';
export { ValhallaNetwork } from './roads/valhalla/ValhallaNetwork';
export type { RoadVehicle } from './roads/vehicles';
export { buildTiles } from './tiles/buildTiles';
export { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from './tiles/classify';
export { tileFile, type TileAddress } from './tiles/TileWriter';
