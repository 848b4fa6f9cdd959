// Each arc's time and metres in one word, which halves both their memory and the wait for it.
const enum Bits {
  time = 17,
  metres = 14,
}

export class ArcFigures {
  /** The time and metres of the few arcs that are too long for a word. Theirs is the complement of their index here. */
  private readonly long: number[] = [];
  private joined = 0;

  /** It takes over the array of times. */
  constructor(private readonly words: Int32Array) {}

  /** Takes the metres of the next arcs. */
  add(metres: Int32Array): void {
    const { words, long } = this;
    for (let at = 0, arc = this.joined; at < metres.length; at++, arc++) {
      const time = words[arc]!;
      const isLong = time >> Bits.time || metres[at]! >> Bits.metres;
      words[arc] = isLong ? ~long.length : (time << Bits.metres) | metres[at]!;
      if (isLong) long.push(time, metres[at]!);
    }
    this.joined += metres.length;
  }

  timeOf(arc: number): number {
    const word = this.words[arc]!;
    return word < 0 ? this.long[~word]! : word >> Bits.metres;
  }

  metresOf(arc: number): number {
    const word = this.words[arc]!;
    return word < 0 ? this.long[~word + 1]! : word & ((1 << Bits.metres) - 1);
  }
}
