// An OpenStreetMap extract in; road graph, address rows and map tiles out.
export { ExtractError } from './osm/ExtractError';
export { readFeatures } from './osm/readFeatures';
export type { OsmFeature, Position, Tags } from './osm/types';
export { readBlocks, type OsmElement } from './osm/blocks';
export * from './addresses';
export { buildRoadGraph } from './roads/buildRoadGraph';
export { openBundledEngine } from './roads/engine/bundled';
export { openRemoteEngine } from './roads/engine/remote';
export { joinLines, lineThrough } from './roads/lines';
export { findStranded } from './roads/reach';
export { RoadNetwork } from './roads/RoadNetwork';
export { emptyTable } from './roads/tables';
export { NO_ROAD } from './roads/types';
export type { RoadLeg, TableOptions, TravelTable, Trip } from './roads/types';
export { buildTiles } from './tiles/buildTiles';
export { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from './tiles/classify';
export { tileFile, type TileAddress } from './tiles/TileWriter';
