// Sets of small whole numbers, 32 to a word.

export type BitSet = Int32Array;

export const wordsFor = (members: number) => (members + 31) >> 5;

/** `count` empty sets, each with room for the numbers below `limit`. */
export function bitSets(count: number, limit: number): BitSet[] {
  const words = wordsFor(limit);
  const all = new Int32Array(count * words);
  return Array.from({ length: count }, (_, i) =>
    all.subarray(i * words, (i + 1) * words)
  );
}

export function include(set: BitSet, member: number) {
  set[member >> 5]! |= 1 << member;
}

export function has(set: BitSet, member: number) {
  return (set[member >> 5]! & (1 << member)) !== 0;
}

/** Takes the members of `other` out of the first `words` of `set`. */
export function subtract(set: BitSet, other: BitSet, words: number) {
  for (let i = 0; i < words; i++) set[i]! &= ~other[i]!;
}

/** How many members two sets share in their first `words`. Counting stops at `enough`. */
export function countShared(
  a: BitSet,
  b: BitSet,
  words: number,
  enough: number
) {
  let count = 0;
  for (let i = 0; i < words && count < enough; i++) {
    for (let bits = a[i]! & b[i]!; bits !== 0; bits &= bits - 1) count++;
  }
  return count;
}

/** The members that two sets share in their first `words`, in ascending order. */
export function listShared(a: BitSet, b: BitSet, words: number) {
  const members: number[] = [];
  for (let i = 0; i < words; i++) {
    for (let bits = a[i]! & b[i]!; bits !== 0; bits &= bits - 1) {
      members.push(32 * i + 31 - Math.clz32(bits & -bits));
    }
  }
  return members;
}
