// A list of nodes that is refilled in every iteration without allocating.

export interface NodeList {
  nodes: Int32Array;
  count: number;
}

export function nodeList(capacity: number): NodeList {
  return { nodes: new Int32Array(capacity), count: 0 };
}

export function append(list: NodeList, node: number) {
  list.nodes[list.count++] = node;
}
