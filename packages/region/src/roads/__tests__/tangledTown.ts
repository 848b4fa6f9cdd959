// A seeded town with far more than its share of one-way streets, turn bans, barriers, gaps and equally good ways.
import { MapSketch } from '../../../../../dev/town/MapSketch';

const SIDE = 22;
const STEPS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];
const KINDS = [
  ...Array(8).fill({ highway: 'residential' }),
  { highway: 'residential', oneway: 'yes' },
  { highway: 'residential', oneway: '-1' },
  { highway: 'primary' },
  { highway: 'primary', oneway: 'yes' },
  { highway: 'residential', maxweight: '3.5' },
  { highway: 'service', access: 'private' },
  { highway: 'cycleway' },
  null,
  null,
];

const position = ([x, y]: number[]): [number, number] => [
  8 + x / 700,
  49 + y / 1000,
];

export function drawTangledTown(seed: number) {
  const below = (limit: number) => (seed = (seed * 48271) % 2147483647) % limit;
  const sketch = new MapSketch();
  const ways = new Map<string, number>();
  const keyOf = (...ends: number[][]) => ends.sort().join(' ');

  for (let x = 0; x < SIDE; x++) {
    for (let y = 0; y < SIDE; y++) {
      for (const [east, north] of STEPS.slice(0, 2)) {
        const tags = KINDS[below(KINDS.length)];
        if (!tags) continue;
        const line = [0, 0.5, 1].map(share => [
          x + east * share,
          y + north * share,
        ]);
        if (below(30) === 0)
          sketch.node(position(line[1]), { barrier: 'bollard' });
        ways.set(keyOf(line[0], line[2]), sketch.way(line.map(position), tags));
      }
    }
  }

  for (let ban = 0; ban < 500; ban++) {
    const corners = [[below(SIDE), below(SIDE)]];
    for (let step = 2 + below(3); step > 0; step--) {
      const [[x, y], [east, north]] = [corners.at(-1), STEPS[below(4)]];
      corners.push([x + east, y + north]);
    }
    const walked = corners
      .slice(1)
      .map((to, at) => ways.get(keyOf(corners[at], to)));
    if (!walked.every(Boolean) || new Set(walked).size < walked.length)
      continue;
    if (walked.length > 2) sketch.banTurnOver('no_left_turn', walked);
    else
      sketch.banTurn(
        'no_left_turn',
        walked[0],
        position(corners[1]),
        walked[1]
      );
  }
  return sketch;
}
