// Joins loose ways into rings, and rings into polygons with holes.
import type { Polygon, Position } from './types';

export function isClosed(line: readonly Position[]): boolean {
  const [first, last] = [line[0], line.at(-1)];
  return (
    line.length > 3 && first?.[0] === last?.[0] && first?.[1] === last?.[1]
  );
}

export function ringContains(
  ring: readonly Position[],
  [x, y]: Position
): boolean {
  let inside = false;
  for (let index = 1; index < ring.length; index++) {
    const [ax, ay] = ring[index - 1]!;
    const [bx, by] = ring[index]!;
    if (ay > y !== by > y && x < ax + ((bx - ax) * (y - ay)) / (by - ay)) {
      inside = !inside;
    }
  }
  return inside;
}

/** Chains lines that share an end. Each chain runs the way its first line did. */
export function joinLines(lines: readonly Position[][]): Position[][] {
  const unused = new Set(lines);
  const byEnd = new Map<string, Position[][]>();
  for (const line of lines) {
    for (const end of [String(line[0]), String(line.at(-1))]) {
      byEnd.set(end, [...(byEnd.get(end) ?? []), line]);
    }
  }

  const extend = (chain: Position[]) => {
    while (!isClosed(chain)) {
      const end = String(chain.at(-1));
      const next = byEnd.get(end)?.find(line => unused.has(line));
      if (!next) break;
      unused.delete(next);
      const onward = String(next[0]) === end ? next : next.toReversed();
      for (const position of onward.slice(1)) chain.push(position);
    }
    return chain;
  };

  const chains: Position[][] = [];
  for (const line of unused) {
    unused.delete(line);
    chains.push(extend(extend([...line]).reverse()).reverse());
  }
  return chains;
}

/** Rings that the extract's edge has cut open are left out. */
export function assemblePolygons(
  outers: readonly Position[][],
  inners: readonly Position[][]
): Polygon[] {
  const polygons = joinLines(outers)
    .filter(isClosed)
    .map(outline => [outline]);
  for (const hole of joinLines(inners).filter(isClosed)) {
    polygons.find(([outline]) => ringContains(outline!, hole[0]!))?.push(hole);
  }
  return polygons;
}
