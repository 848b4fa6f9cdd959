// Valhalla's configuration. Its own generator needs Python, so we keep one here.

export const MAX_SPAN_M = 1_000_000;
export const MAX_PAIRS = 250_000;

const travelLimits = {
  max_distance: 5 * MAX_SPAN_M,
  max_locations: 20,
  max_matrix_distance: MAX_SPAN_M,
  max_matrix_location_pairs: MAX_PAIRS,
};

/** Valhalla insists on settings even for the services that we never call. */
const unusedLimits = {
  pedestrian: {
    ...travelLimits,
    min_multimodal_walking_distance: 1,
    max_multimodal_walking_distance: 1,
  },
  centroid: { max_distance: 1, max_locations: 1 },
  skadi: { max_shape: 1, min_resample: 10 },
  status: { allow_verbose: false },
  isochrone: {
    max_contours: 1,
    max_time_contour: 1,
    max_distance: 1,
    max_locations: 1,
    max_distance_contour: 1,
  },
  trace: {
    max_distance: 1,
    max_gps_accuracy: 1,
    max_search_radius: 1,
    max_shape: 1,
    max_alternates: 1,
    max_alternates_shape: 1,
  },
  max_alternates: 0,
  max_exclude_locations: 0,
  max_exclude_polygons_length: 0,
  max_exclude_polygons_vertices: 0,
};

const unusedMatching = {
  mode: 'auto',
  customizable: [],
  default: { breakage_distance: 2000 },
  grid: { size: 500, cache_size: 1 },
};

export const engineConfig = (folder: string) => ({
  logging: { type: '' },
  mjolnir: { tile_dir: folder, max_cache_size: 256 * 1024 * 1024 },
  loki: {
    actions: ['locate', 'route', 'sources_to_targets'],
    // With this on, one stop on an island would fail a whole matrix.
    use_connectivity: false,
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: 35_000,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  thor: {
    // The other algorithm is far slower on many stops, and leaves holes.
    source_to_target_algorithm: 'timedistancematrix',
    max_reserved_labels_count_astar: 200_000,
    max_reserved_labels_count_bidir_astar: 200_000,
    max_reserved_labels_count_dijkstras: 400_000,
  },
  meili: unusedMatching,
  service_limits: {
    ...unusedLimits,
    auto: travelLimits,
    truck: travelLimits,
    bicycle: travelLimits,
    max_reachability: 100,
    max_radius: 200,
    max_timedep_distance: 500_000,
  },
});
