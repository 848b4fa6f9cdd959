// What each assumption about the typed text costs. The cheapest reading wins.

export const COST = {
  /** A small word dropped or added, or words in another order. */
  wording: 0.2,
  /** The town named is one of the street's, but not the one on its label. */
  otherTownName: 0.4,
  /** The postcode is not known for the street, but is from around there. */
  nearbyPostcode: 0.6,
  /** Streets come before places of the same name. */
  place: 0.5,
  initial: 0.5,
  directionLeftOut: 1,
  /** "3/12" taken as flat 3 at number 12. */
  partOfNumber: 1,
  unmappedNumber: 2,
  /** From here on each costs more than an unmapped number, so the street named beats a lookalike that has it. */
  otherPostcode: 3,
  /** A town's name taken for the county's that shares it. */
  regionForTown: 3,
  /** "E Mill St" taken for Mill Street. */
  directionAdded: 3,
  typeLeftOut: 3,
  unfinished: 3,
  typo: 4,
  keywordLeftOut: 5,
  /** For each word that is no part of the address, such as a firm's name. */
  strayWord: 8,
  /** The street is just outside the town named. */
  neighbouringTown: 7,
} as const;

/** The most that distance from the organisation's work adds. A mapped house 80 km off ties with an unmapped one nearby. */
export const MAX_DISTANCE_COST = 3;
export const HALF_DISTANCE_COST_M = 40_000;

/** Having been there before settles a tie with a namesake. */
export const REMEMBERED_BONUS = 1;
