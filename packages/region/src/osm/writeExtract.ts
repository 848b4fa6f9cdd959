// Writes map elements as an .osm.pbf file.
import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { OsmElement } from './blocks';

const ELEMENTS_PER_BLOCK = 8000;
const MEMBER_TYPES = { node: 0, way: 1, relation: 2 };

type StringIndex = (text: string) => number;

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

const deltas = (values: number[]) =>
  values.map((value, index) => value - (values[index - 1] ?? 0));

const tagPairs = ({ tags = {} }: OsmElement, indexOf: StringIndex) =>
  Object.entries(tags).flatMap(([key, value]) =>
    value === undefined ? [] : [[indexOf(key), indexOf(value)] as const]
  );

function denseNodes(elements: OsmElement[], indexOf: StringIndex) {
  const nodes = elements.filter(element => element.type === 'node');
  const units = (degrees: number) => Math.round(degrees * 1e7);
  return message(pbf => {
    pbf.writePackedSVarint(1, deltas(nodes.map(node => node.id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(node => units(node.lat))));
    pbf.writePackedSVarint(9, deltas(nodes.map(node => units(node.lon))));
    pbf.writePackedVarint(
      10,
      nodes.flatMap(node => [...tagPairs(node, indexOf).flat(), 0])
    );
  });
}

function wayOrRelation(element: OsmElement, indexOf: StringIndex) {
  const pairs = tagPairs(element, indexOf);
  const keys = pairs.map(([key]) => key);
  const values = pairs.map(([, value]) => value);
  return message(pbf => {
    pbf.writeVarintField(1, element.id);
    pbf.writePackedVarint(2, keys);
    pbf.writePackedVarint(3, values);
    if (element.type === 'way') pbf.writePackedSVarint(8, deltas(element.refs));
    if (element.type === 'relation') {
      const { members } = element;
      const roles = members.map(member => indexOf(member.role));
      const types = members.map(member => MEMBER_TYPES[member.type]);
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, deltas(members.map(member => member.ref)));
      pbf.writePackedVarint(10, types);
    }
  });
}

function frame(type: string, content: Uint8Array): Buffer {
  const blob = message(pbf => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

/** A block holds elements of one type. */
function dataFrame(elements: OsmElement[]): Buffer {
  const strings = new Map([['', 0]]);
  const indexOf = (text: string) =>
    strings.get(text) ?? strings.set(text, strings.size).size - 1;

  const group = message(pbf => {
    if (elements[0]?.type === 'node') {
      pbf.writeBytesField(2, denseNodes(elements, indexOf));
      return;
    }
    for (const element of elements) {
      const field = element.type === 'way' ? 3 : 4;
      pbf.writeBytesField(field, wayOrRelation(element, indexOf));
    }
  });
  const table = message(pbf => {
    for (const text of strings.keys()) pbf.writeStringField(1, text);
  });
  const block = message(pbf => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
  return frame('OSMData', block);
}

function* frames(elements: Iterable<OsmElement>): Generator<Buffer> {
  const header = message(pbf => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  yield frame('OSMHeader', header);

  const block: OsmElement[] = [];
  for (const element of elements) {
    const typeChanged = block[0] && block[0].type !== element.type;
    if (typeChanged || block.length === ELEMENTS_PER_BLOCK) {
      yield dataFrame(block.splice(0));
    }
    block.push(element);
  }
  if (block.length > 0) yield dataFrame(block);
}

/** The elements must come as nodes, ways and then relations, each by rising id. */
export function writeExtract(path: string, elements: Iterable<OsmElement>) {
  return writeFile(path, frames(elements));
}
