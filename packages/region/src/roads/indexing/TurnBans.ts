// Bans that span several roads. Whether a turn is allowed then depends on the way there, so
// an edge in the middle of a ban is driven in one of several states: a trail of the last edges.
import { addTo } from '../../addresses/lists';

export type Trail = number[];

export class TurnBans {
  private readonly banned = new Set<string>();
  private readonly trails = new Map<string, Trail>();
  private readonly trailsByLastEdge = new Map<number, Trail[]>();
  private readonly firstEdges = new Set<number>();

  constructor(bans: Trail[]) {
    for (const edges of bans) {
      this.banned.add(edges.join());
      this.firstEdges.add(edges[0]!);
      for (let length = 2; length < edges.length; length++) {
        const trail = edges.slice(0, length);
        if (this.trails.has(trail.join())) continue;
        this.trails.set(trail.join(), trail);
        addTo(this.trailsByLastEdge, trail.at(-1)!, trail);
      }
    }
  }

  /** The ways to be on this edge and part of the way through a ban. */
  trailsTo(edge: number): Trail[] | undefined {
    return this.trailsByLastEdge.get(edge);
  }

  /** Nothing where no ban begins on the edge. */
  trailFrom(edge: number): Trail | undefined {
    return this.firstEdges.has(edge) ? [edge] : undefined;
  }

  forbids(trail: Trail, next: number): boolean {
    return endingsOf(trail, next).some(ending => this.banned.has(ending));
  }

  /** The longest part of the way that still matters after the turn, if any does. */
  trailAfter(trail: Trail, next: number): Trail | undefined {
    return endingsOf(trail, next)
      .map(ending => this.trails.get(ending))
      .find(Boolean);
  }
}

const endingsOf = (trail: Trail, next: number) =>
  trail.map((_, from) => [...trail.slice(from), next].join());
