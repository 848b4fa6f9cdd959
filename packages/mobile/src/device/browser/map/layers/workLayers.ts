// Routes and trails, and the dots that stand in for pins too many to read.
import { LineString, Point } from 'ol/geom';
import { Circle, Fill, Stroke, Style } from 'ol/style';
import type { MapColours } from '../../../../theme/mapColours';
import { lineLook } from '../../../common/mapMarks';
import type { MapLine, MapPin, MapPoint } from '../../../types';
import { toCoordinate } from '../coordinates';
import { LAYER_ORDER } from './layerOrder';
import { SyncedLayer } from './SyncedLayer';

const isSameSpot = (a: MapPoint, b?: MapPoint) =>
  a.lat === b?.lat && a.lng === b.lng;

export const lineLayer = ({ halo }: MapColours) =>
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
      const stroke = (color: string, extra: number) =>
        new Stroke({ color, width: width + extra, lineDash: dashes });
      return [
        new Style({ stroke: stroke(halo, 2.5), zIndex: 0 }),
        new Style({ stroke: stroke(line.colour, 0), zIndex: 1 }),
      ];
    },
  });

export function dotLayer({ halo }: MapColours) {
  const stroke = new Stroke({ color: halo, width: 1.25 });
  return new SyncedLayer<MapPin>({
    zIndex: LAYER_ORDER.dots,
    isSame: (before, now) =>
      before.colour === now.colour &&
      before.look === now.look &&
      !before.label === !now.label &&
      isSameSpot(before, now),
    geometryOf: pin => new Point(toCoordinate(pin)),
    styleOf({ colour, look, label }) {
      // A stop that is on no route is a ring, as it is in the list.
      const paint = label
        ? { fill: new Fill({ color: colour }), stroke }
        : {
            fill: new Fill({ color: halo }),
            stroke: new Stroke({ color: colour, width: 3 }),
          };
      const radius = look === 'done' ? 3 : 5;
      return [new Style({ image: new Circle({ radius, ...paint }) })];
    },
  });
}
