// An address while it is being entered, which may not have its pin yet.
import type { GeocodeResult, Point, TaskFields } from '@vanward/shared';

export interface Pin extends Point {
  source: TaskFields['pinSource'];
}

export interface AddressValue {
  text: string;
  pin: Pin | null;
}

export const addressOf = ({
  label,
  lat,
  lng,
  precision,
}: GeocodeResult): AddressValue => ({
  text: label,
  pin: { lat, lng, source: precision },
});
