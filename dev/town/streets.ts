// Lays out main roads as spokes and rings, then cuts the land between them into
// blocks, each cut being a street.
import type { Tags } from '@vanward/region';
import {
  gap,
  junction,
  luck,
  measure,
  middleOf,
  offset,
  type Bank,
  type Spot,
} from './ground';
import {
  BRIDGE_NAMES,
  DISTRICT_NAMES,
  RING_NAMES,
  SPOKE_NAMES,
  streetName,
} from './names';

export interface Street {
  from: Spot;
  to: Spot;
  name: string;
  tags: Tags;
}

/** One side of a block, which lies to its left. */
export interface Frontage {
  from: Spot;
  to: Spot;
  street: Street;
}

export interface District {
  name: string;
  /** 0 is the centre and 3 the countryside. */
  ring: number;
  outcode: string;
  sides: Frontage[];
}

export interface Block {
  district: District;
  use: 'homes' | 'works' | 'park' | 'wood' | 'field';
  sides: Frontage[];
}

const RADII = [0, 420, 1080, 1850, 2600];
const BLOCK_SIZES_M2 = [19_000, 36_000, 62_000, 230_000];
const RING_CLASSES = ['tertiary', 'secondary', 'trunk', 'unclassified'];
const SPOKE_CLASSES = [
  'secondary',
  'tertiary',
  'primary',
  'secondary',
  'tertiary',
];
const BANKS: Bank[] = [1, -1];

function spokeRoad(bank: Bank, spoke: number, ring: number): Street {
  return {
    from: junction(bank, spoke, RADII[ring]!),
    to: junction(bank, spoke, RADII[ring + 1] ?? 2950),
    name: SPOKE_NAMES[bank][spoke]!,
    tags: { highway: SPOKE_CLASSES[spoke], maxspeed: '30 mph' },
  };
}

function ringRoad(bank: Bank, spoke: number, ring: number): Street {
  return {
    from: junction(bank, spoke, RADII[ring + 1]!),
    to: junction(bank, spoke + 1, RADII[ring + 1]!),
    name: RING_NAMES[bank][ring]!,
    tags: {
      highway: RING_CLASSES[ring],
      maxspeed: ring < 2 ? '30 mph' : '40 mph',
    },
  };
}

function bridges(): Street[] {
  const crossings = [
    { spoke: 0, radius: 0, highway: 'primary' },
    ...[1, 2].flatMap(ring =>
      [0, 4].map(spoke => ({
        spoke,
        radius: RADII[ring + 1]!,
        highway: RING_CLASSES[ring],
      }))
    ),
  ];
  return crossings.map(({ spoke, radius, highway }, index) => ({
    from: junction(1, spoke, radius),
    to: junction(-1, spoke, radius),
    name: BRIDGE_NAMES[index]!,
    tags: { highway, bridge: 'yes', layer: '1', maxspeed: '30 mph' },
  }));
}

const along = (street: Street): Frontage => ({
  from: street.from,
  to: street.to,
  street,
});
const reversed = ({ from, to, street }: Frontage) => ({
  from: to,
  to: from,
  street,
});

function districtsOf(bank: Bank): District[] {
  // The south bank mirrors the north, which turns its outlines the other way.
  const anticlockwise = (sides: Frontage[]) =>
    bank === 1 ? sides : sides.map(reversed).reverse();
  const rings = [0, 1, 2, 3];
  const spokes = SPOKE_CLASSES.map((_, spoke) =>
    rings.map(ring => spokeRoad(bank, spoke, ring))
  );
  return [0, 1, 2, 3].flatMap(spoke => {
    const arcs = rings.map(ring => ringRoad(bank, spoke, ring));
    return arcs.map((arc, ring) => ({
      name:
        DISTRICT_NAMES[bank][(Math.min(ring, 2) - 1) * 4 + spoke] ?? 'Old Town',
      ring,
      outcode: `ZZ${ring === 0 ? 1 : spoke + (bank === 1 ? 2 : 6)}`,
      sides: anticlockwise([
        along(spokes[spoke]![ring]!),
        along(arc),
        reversed(along(spokes[spoke + 1]![ring]!)),
        ...(ring > 0 ? [reversed(along(arcs[ring - 1]!))] : []),
      ]),
    }));
  });
}

export const cornersOf = (sides: Frontage[]) => sides.map(side => side.from);

const sizeOf = (sides: Frontage[]) =>
  sides.reduce(
    (sum, { from, to }) => sum + from[0] * to[1] - to[0] * from[1],
    0
  ) / 2;

/** Runs a street across a plot, square to its longest side and near the middle. */
function cut(sides: Frontage[], name: string, tags: Tags) {
  const { from, to } = sides.reduce((longest, side) =>
    gap(side.from, side.to) > gap(longest.from, longest.to) + 1 ? side : longest
  );
  const at = gap(from, to) * (0.38 + 0.24 * luck(middleOf(cornersOf(sides))));
  const past = (spot: Spot) => measure(from, to, spot).along - at;

  const street: Street = { from, to, name, tags };
  const near: Frontage[] = [];
  const far: Frontage[] = [];
  for (const side of sides) {
    const [start, end] = [past(side.from), past(side.to)];
    const [own, other] = start < 0 ? [near, far] : [far, near];
    own.push(side);
    if (start < 0 === end < 0) continue;
    const share = start / (start - end);
    const crossing = offset(
      side.from,
      side.to,
      share * gap(side.from, side.to)
    );
    street[start < 0 ? 'from' : 'to'] = crossing;
    own.push({ ...side, from: crossing, street });
    other.push({ ...side, from: crossing });
  }
  const halves = [near, far].map(half =>
    half.map((side, index) => ({
      ...side,
      to: half[(index + 1) % half.length]!.from,
    }))
  );
  return { street, halves };
}

function useOf({ ring, name }: District, sides: Frontage[]): Block['use'] {
  const chance = luck(middleOf(cornersOf(sides)));
  if (ring === 3) return chance < 0.22 ? 'wood' : 'field';
  if (name === 'Foundry Estate') return 'works';
  return chance < 0.06 + ring * 0.04 ? 'park' : 'homes';
}

function streetTags(ring: number, depth: number): Tags {
  if (ring === 3) return { highway: depth === 0 ? 'unclassified' : 'track' };
  if (ring === 2 && depth === 0)
    return { highway: 'tertiary', maxspeed: '30 mph' };
  const oneway = ring === 0 ? 'yes' : undefined;
  return { highway: 'residential', maxspeed: '20 mph', oneway };
}

export function planStreets() {
  const districts = BANKS.flatMap(districtsOf);
  const streets = [
    ...new Set(
      districts.flatMap(({ sides }) => sides.map(side => side.street))
    ),
    ...BANKS.flatMap(bank =>
      SPOKE_CLASSES.map((_, spoke) => spokeRoad(bank, spoke, 4))
    ),
    ...bridges(),
  ];
  const blocks: Block[] = [];

  const divide = (district: District, sides: Frontage[], depth: number) => {
    if (sizeOf(sides) < BLOCK_SIZES_M2[district.ring]!) {
      blocks.push({ district, use: useOf(district, sides), sides });
      return;
    }
    const tags = streetTags(district.ring, depth);
    const { street, halves } = cut(sides, streetName(streets.length), tags);
    streets.push(street);
    for (const half of halves) divide(district, half, depth + 1);
  };
  for (const district of districts) divide(district, district.sides, 0);
  return { districts, streets, blocks };
}
