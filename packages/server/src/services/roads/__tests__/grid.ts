// Roads few enough to work every answer out by eye.
import { MapSketch } from '../../../../../../dev/town/MapSketch';

/** Kilometres east and north of the grid's corner, which is in England. */
export const at = (east: number, north: number) => ({
  lat: 52 + north / 111.2,
  lng: -1.1 + east / 68.46,
});
const line = (...spots: [number, number][]) =>
  spots.map(spot => [at(...spot).lng, at(...spot).lat] as [number, number]);

const street = { highway: 'residential' };

//  D ---- E ---- F        A to B is one-way. Turning left from B-C into C-F is banned.
//  |      :      |        B-E is a cycle path, and F-E has a low bridge.
//  A -->- B ---- C -- G   C-G-F is a way round, and the street at (6, 0) joins nothing.
function drawTown(sketch: MapSketch) {
  sketch.way(line([0, 0], [1, 0]), { ...street, oneway: 'yes' });
  sketch.way(line([0, 0], [0, 1], [1, 1]), street);
  sketch.way(line([1, 1], [2, 1]), { ...street, maxheight: '2.5' });
  sketch.way(line([1, 0], [1, 1]), { highway: 'cycleway' });
  sketch.way(line([2, 0], [3, 0], [3, 1], [2, 1]), street);
  sketch.way(line([6, 0], [6, 1]), street);
  const from = sketch.way(line([1, 0], [2, 0]), street);
  const to = sketch.way(line([2, 0], [2, 1]), street);
  sketch.banTurn('no_left_turn', from, line([2, 0])[0], to);
}

//      +---+      Each of these begins so many kilometres east. Its middle kilometre
//  ----+===+----  has the thing that it is named for, and the way round is 2 km longer.
export const CROSSINGS = {
  ban: 10,
  bollard: 15,
  privateRoad: 20,
  weakBridge: 25,
  tunnel: 30,
  motorway: 35,
  mainRoad: 40,
  schoolStreet: 45,
};
const MIDDLES = {
  privateRoad: { access: 'private' },
  weakBridge: { maxweight: '3.5' },
  tunnel: { tunnel: 'yes' },
  motorway: { highway: 'motorway', oneway: 'yes' },
  mainRoad: { highway: 'primary' },
  schoolStreet: { 'motor_vehicle:conditional': 'no @ (Mo-Fr 08:00-16:00)' },
};

function drawCrossing(sketch: MapSketch, name: string, x: number) {
  if (name === 'bollard')
    sketch.node(line([x + 1.5, 0])[0], { barrier: 'bollard' });
  const straightOn = [
    sketch.way(line([x, 0], [x + 1, 0]), street),
    sketch.way(line([x + 1, 0], [x + 1.5, 0], [x + 2, 0]), {
      ...street,
      ...MIDDLES[name],
    }),
    sketch.way(line([x + 2, 0], [x + 3, 0]), street),
  ];
  sketch.way(line([x + 1, 0], [x + 1, 1], [x + 2, 1], [x + 2, 0]), street);
  if (name === 'ban') sketch.banTurnOver('no_straight_on', straightOn);
}

export function drawGrid() {
  const sketch = new MapSketch();
  drawTown(sketch);
  for (const [name, x] of Object.entries(CROSSINGS))
    drawCrossing(sketch, name, x);
  return sketch;
}
