// Whole numbers in little memory. Each block of 32 gives its numbers only the bits that its largest needs, and so takes that many words.
const BLOCK = 32;

/** Every negative number is kept as -1. */
export class PackedInts {
  /** Where each block begins among the words. */
  private readonly starts: Int32Array;
  private readonly words: Int32Array;
  private blocks = 0;

  constructor(length: number) {
    this.starts = new Int32Array(Math.ceil(length / BLOCK) + 1);
    // The system gives no memory to the part that is never written.
    this.words = new Int32Array(length + BLOCK);
  }

  /** Only the last numbers to be added may end within a block. */
  add(numbers: Int32Array): void {
    const { starts, words } = this;
    for (let first = 0; first < numbers.length; first += BLOCK) {
      const end = Math.min(first + BLOCK, numbers.length);
      let bits = 0;
      for (let at = first; at < end; at++) bits |= fromZero(numbers[at]!);
      const width = 32 - Math.clz32(bits);
      const start = starts[this.blocks++]!;
      starts[this.blocks] = start + width;
      for (let at = first, bit = 0; at < end; at++, bit += width) {
        const value = fromZero(numbers[at]!);
        const word = start + (bit >> 5);
        words[word]! |= value << (bit & 31);
        words[word + 1] = (value >>> 1) >>> (~bit & 31);
      }
    }
  }

  at(index: number): number {
    const { starts, words } = this;
    const start = starts[index >> 5]!;
    const width = starts[(index >> 5) + 1]! - start;
    const bit = (index & 31) * width;
    const word = start + (bit >> 5);
    const bits =
      (words[word]! >>> (bit & 31)) | ((words[word + 1]! << 1) << (~bit & 31));
    return (bits & ~(-1 << width)) - 1;
  }
}

function fromZero(value: number) {
  return (value | (value >> 31)) + 1;
}
