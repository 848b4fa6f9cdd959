// What a search asks of the stored index.
import type { Entry, House, LatLng } from '../types';

export interface Probe {
  shelf: number;
  term: string;
  /** Also terms that merely start with it. */
  prefix: boolean;
  near: LatLng;
  /** The nearest so many. */
  limit: number;
}

export interface NumberProbe {
  streetId: number;
  value: number;
}

/** Each call gives all that any of its questions finds. */
export interface AddressStore {
  entries(probes: Probe[]): Promise<Entry[]>;
  /** Filed terms within one typo. */
  similarTerms(terms: string[]): Promise<{ typed: string; term: string }[]>;
  houses(probes: NumberProbe[]): Promise<House[]>;
  /** A few of the houses numbered just below and just above. */
  housesAround(probes: NumberProbe[]): Promise<House[]>;
  /** Encoded polylines. */
  lines(streetIds: number[]): Promise<string[]>;
}
