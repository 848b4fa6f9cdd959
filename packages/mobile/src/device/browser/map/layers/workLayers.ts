// Routes and trails, and the dots that stand in for pins too many to read.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { LineString, Point } from 'ol/geom';
import { Circle, Fill, Stroke, Style } from 'ol/style';
import type { MapColours } from '../../../../theme/mapColours';
import { dotLook, lineLook } from '../../../common/mapMarks';
import type { MapLine, MapPin, MapPoint } from '../../../types';
import { toCoordinate } from '../coordinates';
import { LAYER_ORDER } from './layerOrder';
import { SyncedLayer } from './SyncedLayer';

/** More broad lines than this bury the streets, and are slow to draw. */
export const MOST_BROAD_LINES = 50;

const isSameSpot = (a: MapPoint, b?: MapPoint) =>
  a.lat === b?.lat && a.lng === b.lng;

export const lineLayer = ({ halo }: MapColours, fine: boolean) =>
  new SyncedLayer<MapLine>({
    zIndex: LAYER_ORDER.lines,
    isSame: (before, now) =>
      before.colour === now.colour &&
      before.kind === now.kind &&
      before.estimated === now.estimated &&
      before.points.length === now.points.length &&
      before.points.every((point, index) =>
        isSameSpot(point, now.points[index])
      ),
    geometryOf: line => new LineString(line.points.map(toCoordinate)),
    styleOf(line) {
      const { width, dashes } = lineLook(line);
      const pen = (color: string, across: number, zIndex: number) =>
        new Style({
          stroke: new Stroke({ color, width: across, lineDash: dashes }),
          zIndex,
        });
      return fine
        ? [pen(line.colour, 1, 0)]
        : [pen(halo, width + 2.5, 0), pen(line.colour, width, 1)];
    },
  });

export function dotLayer({ halo }: MapColours) {
  const dot = weakMapMemoize(
    (radius: number, fill: string, edge: string, width: number) => [
      new Style({
        image: new Circle({
          radius,
          fill: new Fill({ color: fill }),
          stroke: new Stroke({ color: edge, width }),
        }),
      }),
    ]
  );
  return new SyncedLayer<MapPin>({
    zIndex: LAYER_ORDER.dots,
    isSame: (before, now) =>
      before.colour === now.colour &&
      before.look === now.look &&
      !before.label === !now.label &&
      isSameSpot(before, now),
    geometryOf: pin => new Point(toCoordinate(pin)),
    styleOf(pin) {
      const { radius, fill, edge, edgeWidth } = dotLook(pin, halo);
      return dot(radius, fill, edge, edgeWidth);
    },
  });
}
