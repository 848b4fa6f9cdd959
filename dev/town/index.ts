// Sampleford: a town made by code, the same every time, for trying and testing.
import type { Tags } from '@vanward/region';
import { planBuildings, type Building } from './buildings';
import {
  drawBuilding,
  drawLand,
  drawPlaces,
  drawRiver,
  drawStreets,
} from './draw';
import { middleOf, onEarth, type Spot } from './ground';
import { MapSketch } from './MapSketch';
import { BUSINESSES, TOWN_NAME } from './names';
import { planStreets } from './streets';

export interface SampleAddress {
  /** Such as "12 High Street, Sampleford, ZZ1 1AA". */
  label: string;
  number: string;
  street: string;
  district: string;
  postcode: string;
  /** The shop, school or other named place that stands there. */
  name?: string;
  lat: number;
  lng: number;
}

function toPoint(spot: Spot) {
  const [lng, lat] = onEarth(spot);
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

function planTown() {
  const plan = planStreets();
  const buildings = planBuildings(plan.streets, plan.blocks);
  const depot = buildings.find(({ block }) => block.use === 'works')!;
  const shopfronts = buildings.filter(
    ({ block, street }) =>
      block.district.ring < 2 && street.tags.highway !== 'residential'
  );
  const spacing = Math.floor(shopfronts.length / BUSINESSES.length);
  const businesses = new Map<Building, Tags>(
    BUSINESSES.map((tags, index) => [shopfronts[index * spacing]!, tags])
  ).set(depot, { name: 'Sampleford Depot', office: 'logistics' });
  return { ...plan, buildings, businesses, depot };
}

export function sampleTown() {
  const { buildings, businesses, depot } = planTown();
  const toAddress = (building: Building): SampleAddress => {
    const { number, street, postcode, block, corners } = building;
    return {
      label: `${number} ${street.name}, ${TOWN_NAME}, ${postcode}`,
      number: String(number),
      street: street.name,
      district: block.district.name,
      postcode,
      name: businesses.get(building)?.name,
      ...toPoint(middleOf(corners)),
    };
  };
  return {
    name: TOWN_NAME,
    timezone: 'Europe/London',
    centre: toPoint([0, 85]),
    depot: toAddress(depot),
    addresses: buildings.map(toAddress),
  };
}

export function writeSampleTown(path: string): Promise<void> {
  const { streets, blocks, districts, buildings, businesses } = planTown();
  const sketch = new MapSketch();
  drawStreets(sketch, streets);
  drawRiver(sketch);
  drawLand(sketch, blocks);
  drawPlaces(sketch, districts);
  for (const building of buildings) {
    drawBuilding(sketch, building, businesses.get(building));
  }
  return sketch.write(path);
}
