// A name, or a run of typed words, in the forms by which the two are compared.
import { LRUCache } from 'lru-cache';
import { distinct } from '../lists';
import {
  tokenise,
  withDigraphs,
  withSingleLetters,
  type Token,
} from './tokens';
import { wordsIn, type Word } from './vocabulary';

export interface Phrase {
  words: Word[];
  /** The words that tell it from other names. */
  keywords: Word[];
  /** "northcharlesstreet" */
  full: string;
  /** "ncharlesst" */
  short: string;
  /** "charles" */
  core: string;
}

function keywordsAmong(words: Word[]): Word[] {
  for (const role of ['name', 'direction']) {
    const found = words.filter(word => word.role === role);
    if (found.length > 0) return role === 'name' ? found : found.slice(-1);
  }
  return words;
}

export function phraseOf(words: Word[]): Phrase {
  const keywords = keywordsAmong(words);
  return {
    words,
    keywords,
    full: words.map(word => word.text).join(''),
    short: words.map(word => word.short).join(''),
    core: keywords.map(word => word.short).join(''),
  };
}

export const wordsOfToken = (token: Token, text: string) =>
  wordsIn(token.text, text[token.end] === '.');

export const wordsOf = (text: string) =>
  tokenise(text).flatMap(token => wordsOfToken(token, text));

const spellings = new LRUCache<string, Phrase[]>({
  max: 20_000,
  memoMethod: name =>
    distinct([
      name.toLowerCase(),
      withDigraphs(name),
      withSingleLetters(name.toLowerCase()),
    ]).map(text => phraseOf(wordsOf(text))),
});

/** The ways in which a mapped name is rightly typed, the plain one first. */
export const spellingsOf = (name: string) => spellings.memo(name);

/** The same for names that differ only in case, accents, spacing or abbreviation. */
export const nameKey = (name: string) => spellingsOf(name)[0]?.short ?? '';
