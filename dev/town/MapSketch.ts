// Collects made-up map objects, sharing a node wherever two of them touch.
import {
  writeExtract,
  type OsmElement,
  type Position,
  type Tags,
} from '@vanward/region';

type Members = Extract<OsmElement, { type: 'relation' }>['members'];

export class MapSketch {
  private readonly nodes = new Map<string, OsmElement>();
  private readonly ways: OsmElement[] = [];
  private readonly relations: OsmElement[] = [];

  node([lon, lat]: Position, tags?: Tags): number {
    const place = `${Math.round(lon * 1e7)},${Math.round(lat * 1e7)}`;
    const node = this.nodes.get(place) ?? {
      type: 'node',
      id: this.nodes.size + 1,
      lon,
      lat,
    };
    node.tags ??= tags;
    this.nodes.set(place, node);
    return node.id;
  }

  way(positions: readonly Position[], tags?: Tags): number {
    const refs = positions.map(position => this.node(position));
    return this.ways.push({
      type: 'way',
      id: this.ways.length + 1,
      refs,
      tags,
    });
  }

  relation(members: Members, tags: Tags): void {
    const id = this.relations.length + 1;
    this.relations.push({ type: 'relation', id, members, tags });
  }

  banTurn(restriction: string, from: number, via: Position, to: number): void {
    this.relation(
      [
        { type: 'way', ref: from, role: 'from' },
        { type: 'node', ref: this.node(via), role: 'via' },
        { type: 'way', ref: to, role: 'to' },
      ],
      { type: 'restriction', restriction }
    );
  }

  /** Bans driving three or more ways in a row. */
  banTurnOver(restriction: string, ways: number[]): void {
    const roleOf = (index: number) =>
      index === 0 ? 'from' : index === ways.length - 1 ? 'to' : 'via';
    this.relation(
      ways.map((ref, index) => ({ type: 'way', ref, role: roleOf(index) })),
      { type: 'restriction', restriction }
    );
  }

  write(path: string): Promise<void> {
    const { nodes, ways, relations } = this;
    return writeExtract(path, [...nodes.values(), ...ways, ...relations]);
  }
}
