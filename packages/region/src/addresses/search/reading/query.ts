// What was typed, as every run of words that could be a name.
import { distinct } from '../../lists';
import { phraseOf, wordsOfToken, type Phrase } from '../../text/phrases';
import { POSSIBLE_POSTCODE, postcodeKey } from '../../text/postcodes';
import { tokenise, withSingleLetters } from '../../text/tokens';
import type { Word } from '../../text/vocabulary';

export interface Stretch {
  start: number;
  end: number;
}

export interface Span extends Phrase, Stretch {
  /** Its last word may be half typed. */
  open: boolean;
  lastToken: string;
  /** The words that were cut short with a full stop. */
  clipped: Word[];
}

export interface Query {
  text: string;
  /** Its end may be half typed. */
  typing: boolean;
  spans: Span[];
  postcodeKeys: string[];
}

const MAX_LENGTH = 500;
const MAX_TOKENS = 30;
const MAX_NAME_TOKENS = 9;

export const overlap = (a: Stretch, b: Stretch) =>
  a.start < b.end && b.start < a.end;

export const tidyQuery = (typed: string) =>
  typed
    .slice(0, MAX_LENGTH)
    .normalize('NFC')
    .replace(/[\n\r\t|§¶]|;(?!\d)/g, ',')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/\b([ns])\.([ew])\b\.?/gi, '$1$2')
    .trim();

/** Such a run is nearly always a name with its house number, and only rarely a name such as "Route 66". */
export const hasNumberAtEdge = ({ words }: Span) =>
  /^\d+.?$/.test(words[0]!.text) || /^\d+.?$/.test(words.at(-1)!.text);

function spansOf(text: string, typing: boolean): Span[] {
  const tokens = tokenise(text).slice(0, MAX_TOKENS);
  const words = tokens.map(token => wordsOfToken(token, text));
  const clipped = words.filter((_, at) => text[tokens[at]!.end] === '.').flat();
  const spans: Span[] = [];
  tokens.forEach(({ start }, first) => {
    let run: Word[] = [];
    for (const [count, { end, text: lastToken }] of tokens
      .slice(first, first + MAX_NAME_TOKENS)
      .entries()) {
      run = run.concat(words[first + count]!);
      const written = text.slice(start, end);
      if (written.includes(',')) break;
      if (!/\p{L}/u.test(written)) continue;
      const open = typing && end === text.length;

      spans.push(
        Object.assign(phraseOf(run), { start, end, open, lastToken, clipped })
      );
    }
  });
  return spans;
}

export function parseQuery(typed: string, typing: boolean): Query {
  const text = tidyQuery(typed);
  const spellings = distinct([
    text,
    /straße/i.test(text) ? text : withSingleLetters(text),
  ]);
  const all = spellings.flatMap(spelling => spansOf(spelling, typing));
  const spans = [
    ...new Map(all.map(span => [`${span.start} ${span.full}`, span])).values(),
  ];
  return {
    text,
    typing,
    spans,
    postcodeKeys: (text.match(POSSIBLE_POSTCODE) ?? [])
      .slice(0, MAX_TOKENS)
      .map(postcodeKey),
  };
}
