// A leg's line, kept encoded so that a route's polyline is made by joining text.
import polyline from '@mapbox/polyline';

type Corner = [lat: number, lng: number];

export interface RoadLine {
  first: Corner;
  last: Corner;
  /** A polyline of precision 5, less its first corner. */
  steps: string;
}

const stepsAlong = (path: Corner[]) =>
  polyline.encode(path).slice(polyline.encode(path.slice(0, 1)).length);

export const lineThrough = (path: Corner[]): RoadLine => ({
  first: path[0]!,
  last: path.at(-1)!,
  steps: stepsAlong(path),
});

export const joinLines = (lines: RoadLine[]) =>
  lines
    .map(
      ({ first, steps }, index) =>
        stepsAlong([lines[index - 1]?.last ?? [0, 0], first]) + steps
    )
    .join('');
