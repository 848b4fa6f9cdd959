// Fetches the localities, streets and places that a query may be naming.
import { addTo, distinct } from '../lists';
import { metresBetween } from '../plane';
import { spellingsOf } from '../text/phrases';
import { SHELF, type AreaProfile, type Entry, type LatLng } from '../types';
import { localityCost } from './reading/matchName';
import {
  hasNumberAtEdge,
  overlap,
  type Query,
  type Span,
} from './reading/query';
import type { AddressStore, Probe } from './store';
import type { Setting } from './reading/whereabouts';

export interface SearchScope {
  store: AddressStore;
  profile: AreaProfile;
  /** Where the organisation works. */
  near: LatLng;
}

/** Filed terms within one typo of each typed one. Given only to the second, wider, attempt. */
export type Corrections = Map<string, string[]>;

export const NEAREST_IN_TOWN = 8;
const NEAREST_ANYWHERE = 30;
const NEAREST_BY_PART = 15;
const MAX_CENTRES = 6;
const SAME_CENTRE_M = 2_500;

const wholeTerms = (span: Span, corrections?: Corrections) =>
  distinct([span.full, span.short, ...(corrections?.get(span.full) ?? [])]);

const partTerms = (span: Span) =>
  span.words.length > 2
    ? [span.core]
    : [span.core, ...span.keywords.map(word => word.text)];

export async function findCorrections(
  { spans }: Query,
  { store }: SearchScope
): Promise<Corrections> {
  const terms = spans.flatMap(span =>
    hasNumberAtEdge(span) ? [span.full] : [span.full, span.core]
  );
  const corrections: Corrections = new Map();
  for (const { typed, term } of await store.similarTerms(distinct(terms))) {
    addTo(corrections, typed, term);
  }
  return corrections;
}

export async function findSetting(
  query: Query,
  { store, profile, near }: SearchScope,
  corrections?: Corrections
): Promise<Setting> {
  const probe = (term: string, prefix = false) => ({
    shelf: SHELF.locality,
    term,
    prefix,
    near,
    limit: NEAREST_ANYWHERE,
  });
  const terms = distinct([
    ...query.spans.flatMap(span => wholeTerms(span, corrections)),
    ...query.postcodeKeys,
  ]);
  const unfinished = corrections ? query.spans.filter(span => span.open) : [];
  const localities = await store.entries([
    ...terms.map(term => probe(term)),
    ...unfinished.map(span => probe(span.full, true)),
  ]);

  const mentions = localities
    .filter(({ kind }) => kind !== 'postcode')
    .flatMap(locality => {
      const phrases = locality.names.flatMap(spellingsOf);
      return query.spans.flatMap(span => {
        const cost = Math.min(
          ...phrases.map(phrase => localityCost(span, phrase))
        );
        return cost < Infinity ? [{ span, locality, cost }] : [];
      });
    })
    .sort(
      (a, b) =>
        a.cost - b.cost ||
        metresBetween(near, a.locality) - metresBetween(near, b.locality)
    );
  const postcodes = localities.filter(
    ({ kind, names }) =>
      kind === 'postcode' && query.postcodeKeys.includes(names[0]!)
  );
  return { query, profile, mentions, postcodes, remainders: new Map() };
}

/** The middles of the towns and postcodes that the rest of the query names. */
function centresFor(span: Span, { mentions, postcodes }: Setting): LatLng[] {
  const named = mentions
    .filter(mention => !overlap(mention.span, span))
    .map(({ locality }) => locality);
  const centres: LatLng[] = [];
  for (const locality of [...postcodes, ...named]) {
    if (
      centres.length < MAX_CENTRES &&
      centres.every(centre => metresBetween(centre, locality) > SAME_CENTRE_M)
    )
      centres.push(locality);
  }
  return centres;
}

function wideProbes(
  span: Span,
  corrections: Corrections
): Omit<Probe, 'near'>[] {
  const parts = distinct([
    ...partTerms(span),
    ...(corrections.get(span.core) ?? []),
  ]);
  const beginnings = span.open ? distinct([span.full, span.core]) : [];
  return [
    ...wholeTerms(span, corrections).map(term => ({
      shelf: SHELF.wholeName,
      term,
      prefix: false,
      limit: NEAREST_ANYWHERE,
    })),
    ...[SHELF.streetPart, SHELF.placePart].flatMap(shelf =>
      parts.map(term => ({
        shelf,
        term,
        prefix: false,
        limit: NEAREST_BY_PART,
      }))
    ),
    ...[SHELF.wholeName, SHELF.streetPart, SHELF.placePart].flatMap(shelf =>
      beginnings.map(term => ({
        shelf,
        term,
        prefix: true,
        limit: NEAREST_BY_PART,
      }))
    ),
  ];
}

export function findCandidates(
  setting: Setting,
  { store, near }: SearchScope,
  corrections?: Corrections
): Promise<Entry[]> {
  return store.entries(
    setting.query.spans.flatMap(span => {
      const centres = centresFor(span, setting);
      const limit = centres.length > 0 ? NEAREST_IN_TOWN : NEAREST_ANYWHERE;
      const probes =
        corrections && (span.open || !hasNumberAtEdge(span))
          ? wideProbes(span, corrections)
          : wholeTerms(span, corrections).map(term => ({
              shelf: SHELF.wholeName,
              term,
              prefix: false,
              limit,
            }));
      return (centres.length > 0 ? centres : [near]).flatMap(centre =>
        probes.map(probe => ({ ...probe, near: centre }))
      );
    })
  );
}
