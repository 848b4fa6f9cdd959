// Cuts text into words and numbers, folded so that case and accents do not matter.

export interface Token {
  text: string;
  start: number;
  end: number;
}

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g'
);

const DIGRAPHS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
  đ: 'dj',
};

// "12a", "5th" and "B3" are one token each; "Hauptstr12" and "12High" are two.
const TOKEN =
  /\d+(?:\p{L}{1,2}(?!\p{L}))?|\p{L}{1,2}\d+(?:\p{L}(?!\p{L}))?|\p{L}[\p{L}\p{M}]*(?:['’`]s(?!\p{L}))?/giu;

export function fold(text: string): string {
  if (/^[a-z\d]*$/i.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\d]|\p{Lm}/gu, '')
    .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter]!);
}

/** "Mühle" as it is typed on a keyboard without the letter: "muehle". */
export const withDigraphs = (text: string) =>
  text.toLowerCase().replace(/[äöüøåđ]/g, letter => DIGRAPHS[letter]!);

/** Letters that fold to two become one, so that a slip on one of them is still a single typo. */
export const withSingleLetters = (text: string) =>
  text.replaceAll('ß', 's').replace(/[æœ]/gi, 'e');

export function tokenise(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN), ({ 0: typed, index }) => ({
    text: fold(typed),
    start: index,
    end: index + typed.length,
  })).filter(token => token.text);
}
