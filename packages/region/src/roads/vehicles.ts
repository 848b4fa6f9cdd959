// The vehicles that roads are measured for, in tonnes and metres.
export interface VehicleSize {
  weight: number;
  axleLoad: number;
  axles: number;
  height: number;
  width: number;
  length: number;
}

export const VEHICLE_SIZES = {
  car: { weight: 0.8, height: 1.6, width: 1.9, length: 2.7 },
  // A delivery lorry, not an articulated one.
  truck: {
    weight: 7.49,
    axleLoad: 5,
    axles: 2,
    height: 3.4,
    width: 2.4,
    length: 8,
  },
  bicycle: {},
} satisfies Record<string, Partial<VehicleSize>>;

export type RoadVehicle = keyof typeof VEHICLE_SIZES;
