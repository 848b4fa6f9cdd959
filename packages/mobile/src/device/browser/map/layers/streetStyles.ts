// How each kind of thing in the street tiles is drawn at a given zoom.
import { Fill, Stroke, Style, Text } from 'ol/style';
import type { Options as TextOptions } from 'ol/style/Text';
import type { MapColours } from '../../../../theme/mapColours';
import { font, type FontWeight } from '../../../../theme/tokens';

/** By kind. A kind that is missing or false is not drawn. */
export type StyleTable = Record<string, Style[] | false>;

type Zoomed = [zoom: number, value: number][];

// Above the ground, every road's edge is drawn before any road's surface.
const ROAD_EDGES = 20;
const ROADS = 30;

function valueAt(zoom: number, stops: Zoomed): number {
  const [fromZoom, from] = stops.findLast(([at]) => at <= zoom) ?? [zoom, 0];
  const [toZoom, to] = stops.find(([at]) => at > zoom) ?? [Infinity, from];
  return from + ((to - from) * (zoom - fromZoom)) / (toZoom - fromZoom);
}

const line = (
  color: string,
  width: number,
  zIndex: number,
  lineDash?: number[]
) => new Style({ stroke: new Stroke({ color, width, lineDash }), zIndex });

function groundStyles(colours: MapColours, zoom: number): StyleTable {
  const area = (color: string, order: number, stroke?: Stroke) => [
    new Style({ fill: new Fill({ color }), stroke, zIndex: order }),
  ];
  const buildingEdge = new Stroke({ color: colours.buildingEdge, width: 1 });
  return {
    sea: area(colours.water, 0),
    island: area(colours.land, 1),
    homes: area(colours.homes, 2),
    works: area(colours.works, 3),
    wood: area(colours.wood, 4),
    park: area(colours.park, 5),
    water: area(colours.water, 6),
    river: [line(colours.water, Math.max(1, zoom - 10), 6)],
    stream: [line(colours.water, Math.max(1, zoom - 15), 6)],
    pier: area(colours.land, 7),
    building:
      zoom >= 16 &&
      area(colours.building, 8, zoom >= 17 ? buildingEdge : undefined),
    path: zoom >= 16 && [line(colours.path, 1.2, 9, [3, 4])],
    rail: [line(colours.rail, zoom < 16 ? 1 : 2, 10)],
  };
}

/** In pixels, at each of these zooms; a road is left out while it is hair-thin. */
const WIDTH_ZOOMS = [6, 10, 12, 13, 14, 15, 16, 17, 18, 20];
const ROAD_WIDTHS = {
  lane: [0, 0, 0, 0, 0, 1.2, 2.2, 4, 8, 20],
  street: [0, 0, 0, 1, 2, 3.5, 6, 11, 18, 44],
  through: [0, 0, 1.2, 2, 3.2, 5, 8, 13, 22, 52],
  slip: [0, 0, 1, 1.5, 2.4, 3.5, 6, 10, 16, 40],
  main: [0, 1.2, 2.2, 3.2, 4.8, 7, 10, 16, 26, 60],
  motorway: [1, 2, 3, 4, 5.5, 8, 11, 17, 28, 64],
};

function roadStyles(colours: MapColours, zoom: number): StyleTable {
  const road = (kind: keyof typeof ROAD_WIDTHS, fill: string, edge: string) => {
    const order = Object.keys(ROAD_WIDTHS).indexOf(kind);
    const width = valueAt(
      zoom,
      ROAD_WIDTHS[kind].map((pixels, index) => [WIDTH_ZOOMS[index]!, pixels])
    );
    if (width < 2)
      return width >= 0.8 && [line(colours.thinRoad, width, ROAD_EDGES)];
    return [
      line(edge, width + 2, ROAD_EDGES + order),
      line(fill, width, ROADS + order),
    ];
  };
  return {
    lane: road('lane', colours.road, colours.roadEdge),
    street: road('street', colours.road, colours.roadEdge),
    through: road('through', colours.road, colours.roadEdge),
    slip: road('slip', colours.motorway, colours.motorwayEdge),
    main: road('main', colours.mainRoad, colours.mainRoadEdge),
    motorway: road('motorway', colours.motorway, colours.motorwayEdge),
  };
}

export function labelStyles(colours: MapColours, zoom: number): StyleTable {
  // The later label wins a crowded spot.
  let rank = 0;
  const label = (
    size: number,
    weight: FontWeight,
    color: string,
    options?: TextOptions
  ) => [
    new Style({
      zIndex: rank++,
      text: new Text({
        // eslint-disable-next-line words/untranslated -- It is CSS.
        font: `${weight} ${size}px ${font(weight).fontFamily}`,
        fill: new Fill({ color }),
        stroke: new Stroke({ color: colours.halo, width: 3 }),
        padding: [8, 12, 8, 12],
        ...options,
      }),
    }),
  ];
  const alongLine = { placement: 'line', maxAngle: Math.PI / 7 } as const;
  const roadSize = zoom >= 17 ? 12 : 11;
  return {
    'one-way':
      zoom >= 17 &&
      label(13, 400, colours.arrow, {
        ...alongLine,
        text: '→',
        keepUpright: false,
        repeat: 160,
        stroke: undefined,
      }),
    'house-number':
      zoom >= 18 &&
      label(10, 400, colours.text, {
        padding: [1, 1, 1, 1],
        stroke: undefined,
      }),
    'business-name': zoom >= 18 && label(11, 500, colours.text),
    'park-name': zoom >= 16 && label(11, 500, colours.parkText),
    'landmark-name': zoom >= 17 && label(11, 500, colours.text),
    'street-name': zoom >= 16 && label(roadSize, 400, colours.text, alongLine),
    'water-name': zoom >= 15 && label(11, 500, colours.waterText),
    'river-name': label(12, 500, colours.waterText, alongLine),
    'road-name': zoom >= 14 && label(roadSize, 500, colours.text, alongLine),
    'district-name': zoom >= 13 && zoom <= 17 && label(12, 600, colours.text),
    'village-name':
      zoom >= 11 && zoom <= 17 && label(13, 600, colours.placeText),
    'town-name': zoom <= 15 && label(15, 600, colours.placeText),
    'city-name': zoom <= 15 && label(17, 600, colours.placeText),
  };
}

export const shapeStyles = (colours: MapColours, zoom: number): StyleTable => ({
  ...groundStyles(colours, zoom),
  ...roadStyles(colours, zoom),
});
