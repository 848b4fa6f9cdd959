// Lines each block with buildings and numbers them along their streets.
import { gap, measure, middleOf, offset, type Spot } from './ground';
import type { Block, Frontage, Street } from './streets';

interface Plot {
  corners: Spot[];
  street: Street;
  block: Block;
}

export interface Building extends Plot {
  number: number;
  postcode: string;
}

/** In metres, from the centre outwards. */
const HOME_SIZES = [
  { width: 27, depth: 17, setback: 10, spacing: 3 },
  { width: 24, depth: 12, setback: 12, spacing: 9 },
  { width: 20, depth: 12, setback: 15, spacing: 20 },
];
const WORKS_SIZE = { width: 58, depth: 36, setback: 18, spacing: 18 };
const POSTCODE_LETTERS = 'ABDEFGHJLNPQRSTUWXYZ';

function plotsAlong(block: Block, side: Frontage, sideIndex: number): Plot[] {
  const { width, depth, setback, spacing } =
    block.use === 'works' ? WORKS_SIZE : HOME_SIZES[block.district.ring]!;
  // Sides built earlier already have a row of buildings to keep clear of.
  const isClear = (corner: Spot) =>
    block.sides.every(
      ({ from, to }, index) =>
        measure(from, to, corner).left >
        (index < sideIndex ? setback + depth + 2 : setback - 1)
    );

  const plots: Plot[] = [];
  for (let along = setback; along < gap(side.from, side.to); along += 4) {
    const corners = [
      offset(side.from, side.to, along, setback),
      offset(side.from, side.to, along + width, setback),
      offset(side.from, side.to, along + width, setback + depth),
      offset(side.from, side.to, along, setback + depth),
    ];
    if (!corners.every(isClear)) continue;
    plots.push({ corners, street: side.street, block });
    along += width + spacing - 4;
  }
  return plots;
}

function postcodeOf({ district }: Block, streetIndex: number): string {
  const letter = (index: number) =>
    POSTCODE_LETTERS[Math.floor(index) % POSTCODE_LETTERS.length];
  return `${district.outcode} ${district.ring + 1}${letter(streetIndex / 20)}${letter(streetIndex)}`;
}

/** Odd numbers run up the left of a street and even ones up the right. */
export function planBuildings(streets: Street[], blocks: Block[]): Building[] {
  const placed = blocks
    .filter(block => block.use === 'homes' || block.use === 'works')
    .flatMap(block =>
      block.sides.flatMap((side, index) => plotsAlong(block, side, index))
    )
    .map(plot => ({
      plot,
      streetIndex: streets.indexOf(plot.street),
      ...measure(plot.street.from, plot.street.to, middleOf(plot.corners)),
    }))
    .sort((a, b) => a.streetIndex - b.streetIndex || a.along - b.along);

  const lastNumbers = new Map<string, number>();
  return placed.map(({ plot, streetIndex, left }) => {
    const row = `${plot.street.name} ${left > 0}`;
    const number = (lastNumbers.get(row) ?? (left > 0 ? -1 : 0)) + 2;
    lastNumbers.set(row, number);
    return { ...plot, number, postcode: postcodeOf(plot.block, streetIndex) };
  });
}
