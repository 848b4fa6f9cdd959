// The rows of the address index.
import type { OsmFeature } from '../osm/types';

export type AddressFeature = Pick<OsmFeature, 'tags' | 'geometry'>;

export interface LatLng {
  lat: number;
  lng: number;
}

/** What an address can be said to lie in. A region is larger than a town, a district smaller. */
export type LocalityKind = 'town' | 'district' | 'region' | 'postcode';
export type EntryKind = 'street' | 'place' | LocalityKind;

/** Anything found by its name. A street has one entry for each town that it runs through. */
export interface Entry extends LatLng {
  id: number;
  kind: EntryKind;
  /** The name to show, then the others that it goes by. */
  names: string[];
  /** The town to show, then others that people would also put it in. */
  towns: string[];
  /** The commonest first. */
  postcodes: string[];
  /** A place's own address. */
  street: string | null;
  number: string | null;
  /** How far it stretches from its point. */
  reachM: number;
}

export interface House extends LatLng {
  streetId: number;
  /** The digits of `number`, by which houses are ordered. */
  value: number;
  number: string;
  postcode: string | null;
}

interface StreetShape {
  streetId: number;
  /** West, south, east and north of its roads and houses. */
  box: string;
  /** Encoded polylines. */
  lines: string[];
}

/** Terms are shelved apart, so that a thousand shops with "Park" in their names cannot hide Park Road. */
export const SHELF = {
  locality: 0,
  wholeName: 1,
  streetPart: 2,
  placePart: 3,
} as const;

/** A folded string under which an entry is filed. */
export interface Term extends LatLng {
  shelf: number;
  term: string;
  entryId: number;
}

export interface AddressRows {
  entries: Entry[];
  terms: Term[];
  houses: House[];
  shapes: StreetShape[];
}

export interface FoundAddress extends LatLng {
  label: string;
  precision: 'house' | 'street' | 'place';
}

/** What in the text contradicts a match. */
export type Doubt = 'postcode' | 'compass';

export interface Match extends FoundAddress {
  doubt?: Doubt;
  /** The label without its postcode, and so the same however the address was typed. */
  identity: string;
  /** The same without flats and notes. */
  building: string;
  /** Nothing in the text had to be corrected or completed. */
  understood: boolean;
  /** The point is a door or a building, not somewhere on a street or in a town. */
  pinpointed: boolean;
  /** How much had to be assumed; lower is better. Nearness is no part of it. */
  cost: number;
  /** The cost with nearness added, by which matches are ordered. */
  rank: number;
}

/** What tells this area's addresses from foreign ones. */
export interface AreaProfile {
  postcodeStems: string[];
  /** ISO 3166-2 codes, in the countries whose addresses name a state. */
  states: string[];
}
