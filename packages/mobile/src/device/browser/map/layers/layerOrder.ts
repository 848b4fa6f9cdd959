// From the bottom up. Names lie over routes, so that a route never hides its own streets' names.

export const LAYER_ORDER = {
  world: 0,
  streets: 1,
  lines: 2,
  labels: 3,
  dots: 4,
};
