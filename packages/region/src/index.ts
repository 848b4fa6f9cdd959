// An OpenStreetMap extract in; road graph, address rows and map tiles out.
export { ExtractError } from './osm/ExtractError';
export { readFeatures } from './osm/readFeatures';
export type { OsmFeature, Position, Tags } from './osm/types';
export { readBlocks, type OsmElement } from './osm/blocks';
