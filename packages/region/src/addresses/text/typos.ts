// One slip of the keyboard: a letter added, dropped, changed or swapped with the next.

/** Shorter words are too easily one slip away from each other. */
export const MIN_TYPO_LENGTH = 4;
const MAX_TYPO_LENGTH = 48;

export function withinOneTypo(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  // A wrong digit makes another address, not a misspelling.
  if (
    /\d/.test(
      (a.length >= b.length ? a.charAt(at) : '') +
        (b.length >= a.length ? b.charAt(at) : '')
    )
  )
    return false;
  if (a.length > b.length) return a.slice(at + 1) === b.slice(at);
  if (a.length < b.length) return a.slice(at) === b.slice(at + 1);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  const rest = at + (swapped ? 2 : 1);
  return a.slice(rest) === b.slice(rest);
}

/**
 * Hashes of a term and of each way to drop one letter from it.
 * Two terms within one typo of each other always share one.
 */
export function typoHashes(term: string): number[] {
  if (term.length < MIN_TYPO_LENGTH - 1 || term.length > MAX_TYPO_LENGTH)
    return [];
  return Array.from({ length: term.length + 1 }, (_, dropped) => {
    let hash = 0x811c9dc5;
    for (let at = 0; at < term.length; at++) {
      if (at !== dropped)
        hash = Math.imul(hash ^ term.charCodeAt(at), 0x01000193);
    }
    return hash;
  });
}
