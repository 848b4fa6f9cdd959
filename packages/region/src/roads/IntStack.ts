// Whole numbers by the million, kept in pages so that growing copies nothing and shrinking gives memory back.
const PAGE_SIZE = 1 << 16;

export class IntStack {
  private readonly fullPages: Int32Array[] = [];
  private page: Int32Array = new Int32Array(PAGE_SIZE);
  private used = 0;

  get length() {
    return this.fullPages.length * PAGE_SIZE + this.used;
  }

  push(value: number): void {
    if (this.used === PAGE_SIZE) {
      this.fullPages.push(this.page);
      this.page = new Int32Array(PAGE_SIZE);
      this.used = 0;
    }
    this.page[this.used++] = value;
  }

  pop(): number {
    if (this.used === 0) {
      this.page = this.fullPages.pop()!;
      this.used = PAGE_SIZE;
    }
    return this.page[--this.used]!;
  }

  toArray(): Int32Array {
    const all = new Int32Array(this.length);
    this.fullPages.forEach((page, index) => all.set(page, index * PAGE_SIZE));
    all.set(this.page.subarray(0, this.used), this.length - this.used);
    return all;
  }
}
