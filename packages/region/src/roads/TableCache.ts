// Recent travel tables. Whole tables are kept, not pairs, because the engine
// takes about as long over one missing pair as over that pair's whole row.
import { LRUCache } from 'lru-cache';
import type { RoadVehicle, TravelTable } from './types';

const MAX_TABLES = 1000;
const MAX_PAIRS = 8_000_000;

interface KeptTable extends TravelTable {
  vehicle: RoadVehicle;
  rows: Map<string, number>;
}

export class TableCache {
  private readonly tables = new LRUCache<KeptTable, true>({
    max: MAX_TABLES,
    maxSize: MAX_PAIRS,
    sizeCalculation: (_, table) => table.seconds.length,
  });

  /** Copies from the table that shares most points, and gives those points' indexes. */
  prefill(
    table: TravelTable,
    keys: string[],
    vehicle: RoadVehicle
  ): Set<number> {
    const indexes = new Map(keys.map((key, index) => [key, index]));
    let best: KeptTable | undefined;
    let shared: string[] = [];
    for (const kept of this.tables.keys()) {
      if (kept.vehicle !== vehicle || kept.size <= shared.length) continue;
      const common = [...kept.rows.keys()].filter(key => indexes.has(key));
      if (common.length > shared.length) [best, shared] = [kept, common];
    }
    if (!best) return new Set();

    this.tables.get(best);
    const { rows, size, seconds, metres } = best;
    const ours = shared.map(key => indexes.get(key)!);
    const theirs = shared.map(key => rows.get(key)!);
    for (let from = 0; from < shared.length; from++) {
      for (let to = 0; to < shared.length; to++) {
        const cell = ours[from]! * table.size + ours[to]!;
        const keptCell = theirs[from]! * size + theirs[to]!;
        table.seconds[cell] = seconds[keptCell]!;
        table.metres[cell] = metres[keptCell]!;
      }
    }
    return new Set(ours);
  }

  keep(table: TravelTable, keys: string[], vehicle: RoadVehicle): void {
    const rows = new Map(keys.map((key, row) => [key, row]));
    this.tables.set({ ...table, vehicle, rows }, true);
  }
}
