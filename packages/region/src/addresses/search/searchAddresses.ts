// Text in, matches out: first by exact names, then, if that settles nothing, more widely.
import { metresBetween } from '../plane';
import type { Match } from '../types';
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
import { COST } from './reading/costs';
import { hasNumberAtEdge, parseQuery, type Query } from './reading/query';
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

/** With `typing`, the last word may be unfinished. */
export async function searchAddresses(
  text: string,
  scope: SearchScope,
  typing: boolean
): Promise<Match[]> {
  const point = parseCoordinates(text);
  if (point) {
    const label = [point.lat, point.lng]
      .map(degrees => degrees.toFixed(5))
      .join(', ');
    return [
      {
        ...point,
        label,
        identity: label,
        building: label,
        precision: 'place',
        understood: true,
        pinpointed: true,
        cost: 0,
        rank: 0,
      },
    ];
  }
  const query = parseQuery(text, typing);
  let answers = await attempt(
    { ...query, spans: query.spans.filter(span => !hasNumberAtEdge(span)) },
    scope
  );
  if (!isSettled(answers))
    answers = await attempt(query, scope, await findCorrections(query, scope));
  return Promise.all(
    withoutRepeats(answers).map(answer => toMatch(answer, answers[0]!, scope))
  );
}
