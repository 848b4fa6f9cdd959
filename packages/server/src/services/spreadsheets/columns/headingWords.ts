// Cuts a heading into words, however it is joined: "shipToAddr1", "ship-address-1", "Lieferadresse".
import { fold } from '@vanward/region';
import { PARTICLES, WORDS, type Word } from './vocabulary';

export const MAX_HEADING_LENGTH = 80;
const MAX_JOINED_TOKENS = 3;
/** Shorter words would be found inside nearly any other. */
const MIN_PART_LENGTH = 3;
const SHORT_PARTS = ['no', 'nr', 'id', 'to'];

/** Remembered layouts are filed by this, so it cannot change. */
export const headingKey = (heading: string) =>
  fold(heading.slice(0, MAX_HEADING_LENGTH).replaceAll('#', 'no'));

const tokensOf = (heading: string) =>
  heading
    .normalize('NFKC')
    .replace(/#|\bn ?°/gi, ' no ')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .match(/\p{L}+|\d+/gu)
    ?.map(fold) ?? [];

/** The words that a token is made of. German puts an s between some. */
function splitCompound(token: string): Word[] | undefined {
  for (let at = token.length; at > 1; at--) {
    const head = token.slice(0, at);
    if (at < MIN_PART_LENGTH && !SHORT_PARTS.includes(head)) continue;
    const isLast = at === token.length;
    const word =
      WORDS.get(head) ??
      (isLast ? undefined : WORDS.get(head.replace(/s$/, '')));
    const rest = word && (isLast ? [] : splitCompound(token.slice(at)));
    if (rest) return [word, ...rest];
  }
  return undefined;
}

const MAX_COMPOUND_LENGTH = 32;

function wordsOfToken(token: string) {
  const word = WORDS.get(token);
  if (word || token.length > MAX_COMPOUND_LENGTH) return word && [word];
  // Systems without umlauts write "Empfaenger".
  return (
    splitCompound(token) ?? splitCompound(token.replace(/([aou])e/g, '$1'))
  );
}

export function headingWords(heading: string) {
  const tokens = tokensOf(heading);
  const words = new Set<Word>();
  const unknown: string[] = [];
  for (let at = 0; at < tokens.length;) {
    let count = Math.min(MAX_JOINED_TOKENS, tokens.length - at);
    const joined = () => tokens.slice(at, at + count).join('');
    while (count > 1 && !WORDS.has(joined())) count--;
    const token = joined();
    const isParticle = at > 0 && at < tokens.length - 1 && PARTICLES.has(token);
    const found = isParticle ? [] : wordsOfToken(token);
    if (found) for (const word of found) words.add(word);
    else unknown.push(token);
    at += count;
  }
  words.delete('filler');
  return { words, unknown: unknown.join(' ') };
}
