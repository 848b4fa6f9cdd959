// A firm's own unit, in the singular and the plural. The word is the firm's, whatever language its reader has.

/** In English, German, Spanish and French. The first ending that fits is changed. */
const ENDINGS: [plural: RegExp, singular: string][] = [
  [/(ss|is|^gas|christmas|repas|matelas|gros)$/i, '$1'],
  [/(box|sh|[tn]ch|pouch|sandwich|glass|mattress)es$/i, '$1'],
  [/(pastr|deliver|cadd|doll)ies$/i, '$1y'],
  [/(loa|shel)ves$/i, '$1f'],
  [/(dad|dor|barril|pastel|panel)es$/i, '$1'],
  [/(bid|caj|cart|colch|gal|garraf|jam)ones$/i, '$1ón'],
  [/(boc)aux$/i, '$1al'],
  [/(eau|eu)x$/i, '$1'],
  [/(box|heit|ung|ion|person|zeit)en$/i, '$1'],
  [
    /(kist|palett|[st]asch|flasch|tüt|tort|roll|tonn|dos|stieg|steig|platt|wann|kann|schal)en$/i,
    '$1e',
  ],
  [/(schachtel|tafel)n$/i, '$1'],
  [/(paket|brot|blech|gerät|teil|stück|laib)e$/i, '$1'],
  [/(k)örbe$/i, '$1orb'],
  [/(k)ästen$/i, '$1asten'],
  [/(f)ässer$/i, '$1ass'],
  [/(s|str)ä(ck|uß|uss)e$/i, '$1a$2'],
  [/(..)s$/i, '$1'],
];

/** What follows "of" says what is inside, and does not change: "box of eggs". */
const CONTENTS = /( (?:of |de |d['’]|à |con |mit ).*)/i;

function singularOfWord(word: string) {
  const ending = ENDINGS.find(([plural]) => plural.test(word));
  return ending ? word.replace(...ending) : word;
}

function singularOf(plural: string) {
  const [name = '', contents = ''] = plural.split(CONTENTS);
  return name.replace(/[^\s/-]+/g, singularOfWord) + contents;
}

/** A unit is stored as its plural, or as "geese|goose" where the singular cannot be worked out. */
export function unitNames(unit: string) {
  const [many = '', one] = unit.split('|');
  return { many, one: one || singularOf(many) };
}

/** The reverse of `unitNames`. */
export const unitNamed = ({ many, one }: ReturnType<typeof unitNames>) =>
  many && one && one !== singularOf(many) ? `${many}|${one}` : many;
