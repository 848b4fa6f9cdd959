// How well a run of typed words fits a mapped name. Infinity means not at all.
import type { Phrase } from '../../text/phrases';
import { MIN_TYPO_LENGTH, withinOneTypo } from '../../text/typos';
import type { Word } from '../../text/vocabulary';
import { COST } from './costs';
import type { Span } from './query';

const SLAVIC_GENITIVE = /.{4}(?:a|ego|ej|ki)$/;

const marks = (phrase: Phrase, role: Word['role']) =>
  phrase.words.flatMap(word => (word.role === role ? [word.short] : [])).join();

/** "East" for "West", "Ct" for "St" and "Avenue A" for "Avenue B" are other streets, however close the spelling. */
function isMisspelt(span: Span, name: Phrase): boolean {
  const isClose = (form: 'full' | 'short' | 'core') =>
    name[form].length >= MIN_TYPO_LENGTH &&
    withinOneTypo(span[form], name[form]);
  // Beside abbreviations, the slip must lie in the name proper.
  const slipsInCore =
    span.core !== name.core && isClose('core') && isClose('short');
  if (!isClose('full') && !slipsInCore) return false;
  const differs = (role: Word['role']) =>
    marks(span, role) &&
    marks(name, role) &&
    marks(span, role) !== marks(name, role);
  const last = name.words.at(-1)!.text;
  if (differs('direction') && span.core === name.core) return false;
  return (
    !(differs('type') && span.core === name.core) &&
    (last.length > 1 || span.full.endsWith(last))
  );
}

/** The last word typed must start where one of the name's does, or "Mill St" would find Millstone Road. */
function isBeginning(span: Span, name: Phrase): boolean {
  if (!span.open || !name.full.startsWith(span.full)) return false;
  let before = span.full.length - span.lastToken.length;
  for (const word of name.words) if (before > 0) before -= word.text.length;
  return before === 0;
}

function wordCost(typed: Word, mapped: Word, span: Span, name: Phrase): number {
  if (typed.short === mapped.short) return 0;
  if (mapped.text.startsWith(typed.text) && !/\d/.test(typed.text)) {
    if (span.open && typed === span.words.at(-1)) return COST.unfinished;
    if (mapped.role === 'type' && typed.text.length > 2) return COST.initial;
    const isGivenName =
      mapped.role === 'name' && mapped !== name.keywords.at(-1);
    if (
      isGivenName &&
      (typed.text.length === 1 || span.clipped.includes(typed))
    )
      return COST.initial;
  }
  const bothCommon = typed.role !== 'name' && mapped.role !== 'name';
  const misspelt =
    !bothCommon &&
    mapped.text.length >= MIN_TYPO_LENGTH &&
    withinOneTypo(typed.text, mapped.text);
  return misspelt ? COST.typo : Infinity;
}

export const addsDirection = (typed: Phrase, name: Phrase) =>
  !!marks(typed, 'direction') &&
  !marks(name, 'direction') &&
  typed.core === name.core;

/** "ul. Długa" for a street mapped as "Długa", or "E Mill St" for Mill Street. */
function extraWordCost(typed: Word, span: Span, name: Phrase): number {
  const leads = typed === span.words[0];
  const ends = typed === span.words.at(-1);
  if (typed.role === 'direction')
    return (leads || (ends && !span.open)) && addsDirection(span, name)
      ? COST.directionAdded
      : Infinity;
  if (ends) return Infinity;
  if (typed.role === 'particle')
    return leads && typed.text !== 'the' ? COST.typo : COST.wording;
  return typed.role === 'type' && leads && !marks(name, 'type')
    ? COST.wording
    : Infinity;
}

/** "Via Garibaldi" is Via Giuseppe Garibaldi and "Mickiewicza" is Adama Mickiewicza, but "Mill Road" is not Old Mill Road. */
function endsInSurname(span: Span, name: Phrase): boolean {
  const last = name.words.at(-1)!;
  const typeLeads = [span, name].some(({ words }) => words[0]!.role === 'type');
  return last.role === 'name' && (typeLeads || SLAVIC_GENITIVE.test(last.text));
}

function leftOutCost(
  word: Word,
  span: Span,
  name: Phrase,
  loosely: boolean
): number {
  if (name.keywords.includes(word)) {
    const isGivenName =
      word !== name.keywords.at(-1) && endsInSurname(span, name);
    return loosely || isGivenName ? COST.keywordLeftOut : Infinity;
  }
  if (word.role === 'particle') return COST.wording;
  return word.role === 'type' ? COST.typeLeftOut : COST.directionLeftOut;
}

function wordByWordCost(span: Span, name: Phrase, loosely: boolean): number {
  const used: number[] = [];
  const costs: number[] = [];
  for (const typed of span.words) {
    const options = name.words.map((mapped, at) =>
      used.includes(at) ? Infinity : wordCost(typed, mapped, span, name)
    );
    const best = Math.min(...options);
    if (best < Infinity) used.push(options.indexOf(best));
    costs.push(best < Infinity ? best : extraWordCost(typed, span, name));
    if (costs.at(-1) === Infinity) return Infinity;
  }
  if (!used.some(at => name.keywords.includes(name.words[at]!)))
    return Infinity;
  if (used.some((at, index) => at < (used[index - 1] ?? 0)))
    costs.push(COST.wording);

  const typedUpTo = span.open ? Math.max(...used) + 1 : name.words.length;
  const leftOut = name.words
    .slice(0, typedUpTo)
    .filter((_, at) => !used.includes(at));
  costs.push(
    ...new Set(leftOut.map(word => leftOutCost(word, span, name, loosely)))
  );
  if (typedUpTo < name.words.length && !costs.includes(COST.unfinished))
    costs.push(COST.unfinished);

  // Two guesses at once would find a lookalike for nearly anything.
  const guesses = costs.filter(cost => cost >= COST.typo).length;
  return guesses > 1 ? Infinity : costs.reduce((sum, cost) => sum + cost);
}

const isSame = (span: Span, name: Phrase) =>
  span.full === name.full || span.short === name.short;

/** `loosely` lets any of the name's words be left out, as when no house is asked for. */
export function nameCost(span: Span, name: Phrase, loosely: boolean): number {
  if (isSame(span, name)) return 0;
  return Math.min(
    isBeginning(span, name) ? COST.unfinished : Infinity,
    isMisspelt(span, name) ? COST.typo : Infinity,
    wordByWordCost(span, name, loosely)
  );
}

export function localityCost(span: Span, name: Phrase): number {
  if (isSame(span, name)) return 0;
  if (span.full === name.words[0]?.text && span.full.length > MIN_TYPO_LENGTH)
    return COST.initial;
  if (isBeginning(span, name)) return COST.unfinished;
  return isMisspelt(span, name) ? COST.typo : Infinity;
}
