// Tells which of the firm's depots a driver's place is.
import type { Depot, Place, Point } from '@vanward/shared';

export const depotAt = (depots: readonly Depot[], point?: Point | null) =>
  depots.find(({ lat, lng }) => lat === point?.lat && lng === point.lng);

/** A depot's name, or else the address. */
export const placeName = (depots: readonly Depot[], place: Place) =>
  depotAt(depots, place)?.name ?? place.address;
