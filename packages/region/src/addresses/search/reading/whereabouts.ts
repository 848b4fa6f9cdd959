// Whether the towns, postcodes, states and countries that were typed agree with where an entry is.
import { metresBetween } from '../../plane';
import { nameKey } from '../../text/phrases';
import { postcodeKey, postcodeStem } from '../../text/postcodes';
import type { AreaProfile, Entry } from '../../types';
import { COST } from './costs';
import { overlap, type Query, type Span } from './query';
import type { Remainder } from './remainder';

/** Words of the query that name a locality. */
export interface Mention {
  span: Span;
  locality: Entry;
  cost: number;
}

/** A query, and what it says about where to look. */
export interface Setting {
  query: Query;
  mentions: Mention[];
  postcodes: Entry[];
  profile: AreaProfile;
  /** Streets of one name mostly leave the same words over, so those are read once. */
  remainders: Map<string, Remainder>;
}

const reaches = (locality: Entry, entry: Entry) =>
  metresBetween(locality, entry) <= locality.reachM + entry.reachM;

/** Two towns of one name are at least this far apart. */
const NAMESAKE_M = 30_000;

/** "Zürich" means the city before the canton, unless the postcode says otherwise. */
const meansTown = (region: Entry, entry: Entry, { mentions, query }: Setting) =>
  mentions.some(
    ({ locality }) =>
      locality.kind === 'town' && locality.names[0] === region.names[0]
  ) &&
  !entry.postcodes.some(own => query.postcodeKeys.includes(postcodeKey(own)));

function placingCost(locality: Entry, entry: Entry, setting: Setting): number {
  const key = nameKey(locality.names[0]!);
  const rank = entry.towns.findIndex(town => nameKey(town) === key);
  if (
    rank >= 0 &&
    metresBetween(locality, entry) < locality.reachM + NAMESAKE_M
  )
    return rank === 0 ? 0 : COST.otherTownName;
  if (!reaches(locality, entry)) return Infinity;
  if (entry.towns.length === 0) return COST.otherTownName;
  if (locality.kind === 'town') return COST.neighbouringTown;
  return locality.kind === 'region' && meansTown(locality, entry, setting)
    ? COST.regionForTown
    : COST.otherTownName;
}

/** What follows the entry's own town is its post town or its county, and casts no doubt. */
function excusingWiderPlaces(
  mentions: (Mention & { placing: number })[]
): Mention[] {
  const ownTownStart = Math.min(
    ...mentions
      .filter(
        ({ locality, placing }) =>
          locality.kind !== 'region' && placing <= COST.otherTownName
      )
      .map(({ span }) => span.start)
  );
  return mentions.map(({ placing, ...mention }) =>
    mention.span.start > ownTownStart && placing > COST.otherTownName
      ? { ...mention, cost: mention.cost - placing + COST.otherTownName }
      : mention
  );
}

/** The mentions outside `name` that fit the entry, each with the cost of believing it. */
export function mentionsFitting(
  entry: Entry,
  name: Span,
  setting: Setting
): Mention[] {
  const length = ({ span }: Mention) => span.end - span.start;
  const fitting = setting.mentions
    .filter(({ span }) => !overlap(span, name))
    .map(mention => {
      const placing = placingCost(mention.locality, entry, setting);
      return { ...mention, placing, cost: mention.cost + placing };
    })
    // A town that is both misspelt and merely near is no evidence.
    .filter(({ cost }) => cost < COST.neighbouringTown + COST.unfinished)
    .sort(
      (a, b) =>
        Number(a.cost >= COST.typo) - Number(b.cost >= COST.typo) ||
        length(b) - length(a) ||
        a.cost - b.cost
    );
  const chosen: typeof fitting = [];
  for (const mention of fitting) {
    if (!chosen.some(({ span }) => overlap(span, mention.span)))
      chosen.push(mention);
  }
  return excusingWiderPlaces(chosen);
}

export function postcodeCost(
  postcode: string,
  entry: Entry,
  setting: Setting,
  inTown: boolean
): number {
  const key = postcodeKey(postcode);
  if (entry.postcodes.some(own => postcodeKey(own) === key)) return 0;
  const plausible =
    inTown || entry.postcodes.length === 0
      ? COST.nearbyPostcode
      : COST.otherPostcode;

  const mapped = setting.postcodes.filter(({ names }) => names[0] === key);
  if (mapped.some(district => reaches(district, entry))) return plausible;
  if (mapped.length > 0) return inTown ? COST.otherPostcode : Infinity;

  // Maps lack many postcodes, so an unknown one passes if it looks like the area's own.
  const stem = postcodeStem(key);
  const stems = setting.profile.postcodeStems;
  if (stems.length === 0 || stems.includes(stem))
    return inTown ? plausible : COST.otherPostcode;
  const alike = stems.some(own =>
    /\d/.test(stem)
      ? own[0] === stem[0] && own.length === stem.length
      : !/\d/.test(own)
  );
  const mistyped = entry.postcodes.some(
    own =>
      own.length === postcode.length &&
      [...own].filter((digit, at) => digit !== postcode[at]).length === 1
  );
  return inTown && (alike || mistyped) ? COST.otherPostcode : Infinity;
}
