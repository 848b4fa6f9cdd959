// Says which town a point is in, where the map data leaves it out.
import { ringContains } from '../../osm/rings';
import { addTo, distinct, least } from '../lists';
import { cornersAround, grid, metresBetween } from '../plane';
import type { LatLng } from '../types';
import type { Localities, Locality, Municipality } from './Localities';
import type { AddressRecord } from './records';

const BLOCKS = grid(0.002);
const SURVEY = grid(0.005);
const DISTRICTS = grid(0.05);
/** A lone farm still belongs to a village some way off. */
const REACHES = 4;
/** A settlement this many times as wide as another may be the city that it is part of. */
const ENGULFING = 2;

function byDistrict<Item extends Locality>(items: Item[], reaches: number) {
  const cells = new Map<number, Item[]>();
  for (const item of items) {
    for (const cell of DISTRICTS.covering(
      cornersAround(item, item.reachM * reaches)
    ))
      addTo(cells, cell, item);
  }
  return (point: LatLng) =>
    (cells.get(DISTRICTS.cellOf(point)) ?? []).filter(
      item => metresBetween(item, point) <= item.reachM * reaches
    );
}

const contains = ({ polygons }: Municipality, { lat, lng }: LatLng) =>
  polygons.some(
    rings => rings.filter(ring => ringContains(ring, [lng, lat])).length === 1
  );

/** The town that the addresses in each block of about 200 m give. */
export class Neighbours {
  private readonly votes = new Map<number, { town: string; lead: number }>();

  add({ town, lat, lng }: AddressRecord): void {
    if (!town) return;
    const cell = BLOCKS.cellOf({ lat, lng });
    const vote = this.votes.get(cell);
    if (vote?.lead) vote.lead += vote.town === town ? 1 : -1;
    else this.votes.set(cell, { town, lead: 1 });
  }

  townAt(point: LatLng): string | undefined {
    const leads = new Map<string, number>();
    for (const cell of BLOCKS.around(BLOCKS.cellOf(point))) {
      const vote = this.votes.get(cell);
      if (vote) leads.set(vote.town, (leads.get(vote.town) ?? 0) + vote.lead);
    }
    return least(leads, ([, lead]) => -lead)?.[0];
  }
}

/** Where the addresses next door name a settlement, a rival of about its size has no claim. */
function likelySettlements(point: LatLng, near: Locality[], nextDoor?: string) {
  const remoteness = (settlement: Locality) =>
    metresBetween(point, settlement) / settlement.reachM;
  const ranked = near.toSorted((a, b) => remoteness(a) - remoteness(b));
  const home = ranked.find(({ names }) => names[0] === nextDoor);
  return ranked
    .filter(
      (settlement, rank) =>
        rank === 0 ||
        (rank < 3 &&
          remoteness(settlement) < 1 &&
          settlement.reachM >= (home?.reachM ?? 0) * ENGULFING)
    )
    .map(({ names }) => names[0]!);
}

export class TownFinder {
  private readonly municipalitiesNear;
  private readonly settlementsNear;
  private readonly surveyed = new Map<number, Municipality | undefined>();
  private readonly homes = new Map<Locality, Municipality | undefined>();

  constructor(
    private readonly localities: Localities,
    private readonly neighbours: Neighbours
  ) {
    this.municipalitiesNear = byDistrict(localities.municipalities, 1.1);
    // An extract of part of a city may lack the point that marks the city.
    const settlements = [
      ...localities.settlements,
      ...localities.postalTowns().filter(town => !this.municipalityAt(town)),
    ];
    this.settlementsNear = byDistrict(settlements, REACHES);
    for (const settlement of settlements)
      this.homes.set(settlement, this.municipalityAt(settlement));
  }

  /** The likeliest first. */
  townsAt(point: LatLng): string[] {
    const municipality = this.municipalityAround(point);
    const nextDoor = this.neighbours.townAt(point);
    const settlements = likelySettlements(
      point,
      this.settlementsNear(point).filter(
        settlement => this.homes.get(settlement) === municipality
      ),
      nextDoor
    );
    if (!municipality) return distinct([nextDoor, ...settlements]);

    const overTheBorder = this.municipalitiesNear(point).some(
      other => other !== municipality && other.names[0] === nextDoor
    );
    const postal = settlements
      .slice(0, 1)
      .find(name => this.localities.isPostalTown(name));
    return distinct([
      overTheBorder ? undefined : nextDoor,
      postal,
      municipality.names[0],
      settlements[0],
    ]);
  }

  /** A boundary has thousands of corners, so a point is tested against it only near the border. */
  private municipalityAround(point: LatLng): Municipality | undefined {
    const [first, ...others] = SURVEY.middlesAround(point).map(middle => {
      const cell = SURVEY.cellOf(middle);
      if (!this.surveyed.has(cell))
        this.surveyed.set(cell, this.municipalityAt(middle));
      return this.surveyed.get(cell);
    });
    return others.every(other => other === first)
      ? first
      : this.municipalityAt(point);
  }

  private municipalityAt(point: LatLng): Municipality | undefined {
    const around = this.municipalitiesNear(point).filter(municipality =>
      contains(municipality, point)
    );
    return least(around, ({ reachM }) => reachM);
  }
}
