// Simulated GPS: a van that drives along its route to whichever stop the driver has started.
import { haversineM, isOpen, type Changes, type Point } from '@vanward/shared';
import type { LocationFix } from '../../../packages/mobile/src/device/types';
import { cornersOf, driveAlong } from '../../fleet/way';

const SPEED_MPS = 12;
const ACCURACY_M = 8;

/** After a pause in sampling, the van goes on from where it was. */
const LONGEST_STEP_S = 5;

/** With nowhere else to start, the van parks some 300 m short of its first stop. */
const FIRST_DRIVE_DEGREES = 0.003;

function nearestIndex(road: Point[], point: Point) {
  const distances = road.map(corner => haversineM(corner, point));
  return distances.indexOf(Math.min(...distances));
}

function wayBetween(from: Point, to: Point, encodedRoad = '') {
  const road = cornersOf(encodedRoad);
  const ahead = road.slice(nearestIndex(road, from));
  return [...ahead.slice(0, nearestIndex(ahead, to) + 1), to];
}

function startingPoint({ members: [driver], tasks }: Changes) {
  const { lastLat: lat = null, lastLng: lng = null } = driver ?? {};
  if (lat !== null && lng !== null) return { lat, lng };
  if (driver?.startPlace) return driver.startPlace;
  const first = tasks.find(({ state }) => isOpen(state));
  return first && { lat: first.lat - FIRST_DRIVE_DEGREES, lng: first.lng };
}

export function createSimulatedVan() {
  let position: Point | undefined;
  let stopId: string | undefined;
  let way: Point[] = [];
  let lastFixAt = 0;

  function follow(changes: Changes) {
    position ??= startingPoint(changes);
    const stop = changes.tasks.find(({ state }) => state === 'en_route');
    if (stop?.id === stopId) return;
    stopId = stop?.id;
    const route = changes.routes.find(({ date }) => date === stop?.date);
    way = position && stop ? wayBetween(position, stop, route?.polyline) : [];
  }

  function fixAt(takenAt: number): LocationFix | null {
    if (!position) return null;
    const seconds = Math.min(LONGEST_STEP_S, (takenAt - lastFixAt) / 1000);
    lastFixAt = takenAt;
    position = driveAlong(way, position, seconds * SPEED_MPS);
    const speedMps = way.length > 0 ? SPEED_MPS : 0;
    return {
      lat: position.lat,
      lng: position.lng,
      accuracyM: ACCURACY_M,
      speedMps,
      takenAt,
    };
  }

  return { follow, fixAt };
}
