// The index's figures in little memory. They are packed once, at import, and read as they lie.
const enum Bits {
  time = 17,
  metres = 14,
}

/**
 * Each arc's time and metres in one word, which halves both their memory and the wait for it.
 * Those of the few arcs that are too long follow the words, and such an arc's word is the complement of their index.
 */
export function packFigures(times: Int32Array, metres: Int32Array) {
  const isLong = (arc: number) =>
    times[arc]! >> Bits.time || metres[arc]! >> Bits.metres;
  let length = times.length;
  for (let arc = 0; arc < times.length; arc++) if (isLong(arc)) length += 2;

  const figures = new Int32Array(length);
  for (let arc = 0, end = times.length; arc < times.length; arc++) {
    if (isLong(arc)) {
      figures[arc] = ~end;
      figures[end++] = times[arc]!;
      figures[end++] = metres[arc]!;
    } else figures[arc] = (times[arc]! << Bits.metres) | metres[arc]!;
  }
  return figures;
}

export function timeOf(figures: Int32Array, arc: number) {
  const word = figures[arc]!;
  return word < 0 ? figures[~word]! : word >> Bits.metres;
}

export function metresOf(figures: Int32Array, arc: number) {
  const word = figures[arc]!;
  return word < 0 ? figures[~word + 1]! : word & ((1 << Bits.metres) - 1);
}

const BLOCK = 32;

const fromZero = (value: number) => (value | (value >> 31)) + 1;

/**
 * Each block of 32 gives its numbers only the bits that its largest needs, and so takes that many words.
 * The blocks follow a list of where each begins. Every negative number is kept as -1.
 */
export function packInts(numbers: Int32Array) {
  const starts = new Int32Array(Math.ceil(numbers.length / BLOCK) + 1);
  starts[0] = starts.length;
  for (let block = 0, at = 0; at < numbers.length; block++) {
    const end = Math.min(at + BLOCK, numbers.length);
    let bits = 0;
    while (at < end) bits |= fromZero(numbers[at++]!);
    starts[block + 1] = starts[block]! + 32 - Math.clz32(bits);
  }

  // A number is read from two words, even in a last block that takes none.
  const packed = new Int32Array(starts.at(-1)! + 2);
  packed.set(starts);
  for (let index = 0; index < numbers.length; index++) {
    const start = starts[index >> 5]!;
    const bit = (index & 31) * (starts[(index >> 5) + 1]! - start);
    const word = start + (bit >> 5);
    const value = fromZero(numbers[index]!);
    packed[word]! |= value << (bit & 31);
    packed[word + 1] = (value >>> 1) >>> (~bit & 31);
  }
  return packed;
}

export function intAt(packed: Int32Array, index: number) {
  const start = packed[index >> 5]!;
  const width = packed[(index >> 5) + 1]! - start;
  const bit = (index & 31) * width;
  const word = start + (bit >> 5);
  const bits =
    (packed[word]! >>> (bit & 31)) | ((packed[word + 1]! << 1) << (~bit & 31));
  return (bits & ~(-1 << width)) - 1;
}
