// Judges the words that are neither street, number, town nor postcode.
// Any of them may name a town that we lack, so each needs a reason to be let through.
import { wordsOf } from '../../text/phrases';
import { countryNamed, liesIn, stateNamed } from '../../text/regions';
import type { AreaProfile, Entry } from '../../types';
import type { Piece } from './remainder';

type Verdict = 'here' | 'elsewhere' | 'unknown';

/** What the rest of the text has established. */
interface Evidence {
  nameStart: number;
  number: boolean;
  town: boolean;
  postcode: boolean;
}

const ADDRESSEE =
  /^(?:c\/o|attn|fao)\b|. (?:ltd|limited|plc|llc|inc|corp|gmbh|ag|bv|sarl|srl)$/i;

function judgeRegion(
  text: string,
  entry: Entry,
  { states }: AreaProfile
): Verdict {
  const country = countryNamed(text);
  if (country && liesIn(country, entry)) return 'here';
  const state = stateNamed(text, entry);
  if (state)
    return states.length === 0 || states.includes(state) ? 'here' : 'elsewhere';
  // Two letters may as well be a province or a canton.
  return country && (text.length > 2 || /^u[ks]$/i.test(text))
    ? 'elsewhere'
    : 'unknown';
}

/** Reads words as a state, a country, or one and then the other. */
function judgeRegions(
  text: string,
  entry: Entry,
  profile: AreaProfile
): Verdict {
  const whole = judgeRegion(text, entry, profile);
  if (whole !== 'unknown') return whole;
  for (const { index } of text.matchAll(/ /g)) {
    if (!countryNamed(text.slice(index))) continue;
    const halves = [text.slice(0, index), text.slice(index + 1)].map(half =>
      judgeRegion(half, entry, profile)
    );
    if (!halves.includes('unknown'))
      return halves.includes('elsewhere') ? 'elsewhere' : 'here';
  }
  return 'unknown';
}

function isHarmless(
  note: Piece,
  entry: Entry,
  { nameStart, number, town, postcode }: Evidence
): boolean {
  // In "Baltimore Avenue" the town's name is a street's.
  if (
    note.touchesName ||
    wordsOf(note.text).every(
      word => word.role === 'type' && word.text.length > 2
    )
  )
    return false;
  if (ADDRESSEE.test(note.text)) return true;
  if (note.leadsTown) return town && postcode;
  const leads = note.start < nameStart;
  if (town) return number || !leads;
  // Initials, such as "HD" or "NYC", name no other town.
  const isInitials = /^\p{Lu}{2,3}$/u.test(note.text);
  return (
    postcode &&
    number &&
    (entry.towns.length === 0 || isInitials || (leads && note.start === 0))
  );
}

/** The strays that are notes, such as a firm's name, or undefined if one puts the address elsewhere. */
export function notesAmong(
  strays: Piece[],
  entry: Entry,
  profile: AreaProfile,
  evidence: Evidence
): Piece[] | undefined {
  const notes: Piece[] = [];
  for (const stray of strays) {
    if (stray.text === 'in') continue;
    const verdict = judgeRegions(stray.text, entry, profile);
    if (verdict === 'here') continue;
    if (verdict === 'elsewhere' || !isHarmless(stray, entry, evidence))
      return undefined;
    notes.push(stray);
  }
  return notes;
}
