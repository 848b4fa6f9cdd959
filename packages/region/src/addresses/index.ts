// Address search: building the index from map features, and finding typed text in it.
export { buildAddresses, type FeatureBatches } from './build/buildAddresses';
export { isAddressFeature } from './build/records';
export { groupBy } from './lists';
export { addressKey, buildingKey } from './search/addressKey';
export { withKnownDoor } from './search/answers';
export type { SearchScope } from './search/candidates';
export { boxAroundPin, nearestAddress } from './search/nearestAddress';
export { searchAddresses } from './search/searchAddresses';
export type { AddressStore, NumberProbe, Probe } from './search/store';
export { fold, withDigraphs } from './text/tokens';
export { typoHashes, withinOneTypo } from './text/typos';
export type {
  AddressFeature,
  AddressRows,
  Entry,
  EntryKind,
  House,
  Match,
} from './types';
