// Text in, matches out: first by exact names, then, if that settles nothing, more widely.
import { metresBetween } from '../plane';
import { splitCareOf } from '../text/careOf';
import { respellOrdinals } from '../text/ordinals';
import type { LatLng, Match } from '../types';
import { rankAnswers, toMatch, type Answer } from './answers';
import {
  findCandidates,
  findCorrections,
  findSetting,
  NEAREST_IN_TOWN,
  type Corrections,
  type SearchScope,
} from './candidates';
import { parseCoordinates } from './coordinates';
import { findJunctions } from './junctions';
import { COST } from './reading/costs';
import {
  hasNumberAtEdge,
  parseQuery,
  tidyQuery,
  type Query,
} from './reading/query';
import { localityReadings, readerOf } from './reading/readings';

const MAX_MATCHES = 8;
/** Answers this much worse than the best are noise. */
const MAX_COST_BEHIND = COST.typo - COST.wording;
/** Within this distance, answers with one label are one thing mapped twice. */
const SAME_SPOT_M = 150;
const SAME_SITE_M = 400;

async function attempt(
  query: Query,
  scope: SearchScope,
  corrections?: Corrections
): Promise<Answer[]> {
  const setting = await findSetting(query, scope, corrections);
  const read = readerOf(setting);
  const candidates = await findCandidates(setting, scope, corrections);
  return rankAnswers(
    [...localityReadings(setting), ...candidates.flatMap(read)],
    scope
  );
}

function isSettled(answers: Answer[]): boolean {
  const [best] = answers;
  if (
    !best?.reading.understood ||
    best.reading.span.open ||
    best.reading.cost >= COST.typo
  )
    return false;
  // A city may have more streets of this name than were fetched.
  return (
    Boolean(best.house) ||
    (best.reading.placed && answers.length < NEAREST_IN_TOWN / 2)
  );
}

function withoutRepeats(answers: Answer[]): Answer[] {
  const kept: Answer[] = [];
  for (const answer of answers) {
    if (
      kept.length === MAX_MATCHES ||
      answer.cost > answers[0]!.cost + MAX_COST_BEHIND
    )
      break;
    const { entry } = answer.reading;
    const repeats = ({ reading: { entry: other }, house }: Answer) =>
      other.names[0] === entry.names[0] &&
      (other.kind === 'street') === (entry.kind === 'street') &&
      (answer.house
        ? house && metresBetween(house, answer.house) < SAME_SPOT_M
        : other.towns[0] === entry.towns[0] &&
          other.street === entry.street &&
          metresBetween(other, entry) <
            SAME_SITE_M + other.reachM + entry.reachM);
    if (!kept.some(repeats)) kept.push(answer);
  }
  return kept;
}

async function answersTo(text: string, scope: SearchScope, typing: boolean) {
  const query = parseQuery(text, typing);
  const answers = await attempt(
    { ...query, spans: query.spans.filter(span => !hasNumberAtEdge(span)) },
    scope
  );
  return isSettled(answers)
    ? answers
    : attempt(query, scope, await findCorrections(query, scope));
}

const bestCost = ([best]: Answer[]) => best?.cost ?? Infinity;

/** The answers to the text as typed, or with its ordinals written the other way if that fits better. */
async function answersToEitherSpelling(
  text: string,
  scope: SearchScope,
  typing: boolean
) {
  const asTyped = await answersTo(text, scope, typing);
  const respelt = respellOrdinals(text);
  if (respelt === text || bestCost(asTyped) < COST.unmappedNumber)
    return asTyped;
  const others = await answersTo(respelt, scope, typing);
  return bestCost(others) < bestCost(asTyped) ? others : asTyped;
}

async function findMatches(text: string, scope: SearchScope, typing: boolean) {
  const search = (part: string) => answersToEitherSpelling(part, scope, typing);
  const answers = await search(text);
  const junctions =
    answers[0]?.house || bestCost(answers) < COST.unmappedNumber
      ? []
      : await findJunctions(text, scope.store, search);
  if (junctions.length > 0) return junctions.slice(0, MAX_MATCHES);
  return Promise.all(
    withoutRepeats(answers).map(answer => toMatch(answer, answers[0]!, scope))
  );
}

function matchAt(point: LatLng): Match {
  const label = [point.lat, point.lng]
    .map(degrees => degrees.toFixed(5))
    .join(', ');
  return {
    ...point,
    label,
    identity: label,
    building: label,
    precision: 'place',
    understood: true,
    pinpointed: true,
    cost: 0,
    rank: 0,
  };
}

/** With `typing`, the last word may be unfinished. */
export async function searchAddresses(
  typed: string,
  scope: SearchScope,
  typing: boolean
): Promise<Match[]> {
  const point = parseCoordinates(typed);
  if (point) return [matchAt(point)];
  const text = tidyQuery(typed);
  const careOf = splitCareOf(text);
  const matches = careOf && (await findMatches(careOf.address, scope, typing));
  if (!careOf || !matches?.length) return findMatches(text, scope, typing);
  return matches.map(match => ({
    ...match,
    label: `${careOf.line}, ${match.label}`,
  }));
}
