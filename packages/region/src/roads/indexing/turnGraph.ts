// One vehicle's roads as the index sees them: each lane that it may drive is a vertex, and each allowed turn an arc.
import type { RoadGraph } from '../graph/readGraph';
import { ACCESS_BITS } from '../graph/records';
import { Ticks } from '../indexFiles';
import { IntStack } from '../IntStack';
import type { RoadVehicle } from '../vehicles';
import { Access, accessFor } from './access';
import { COST_MODELS } from './costs';
import { nestRoads } from './order/nestRoads';
import { TurnBans, type Trail } from './TurnBans';

/** Vertices are numbered by rank. Costs and times are in ticks. */
export interface TurnGraph {
  lanes: Int32Array;
  /** Every turn joins a vertex to one of its ancestors in this tree. A root has -1. */
  parents: Int32Array;
  /** Of driving the whole lane. */
  costs: Int32Array;
  times: Int32Array;
  metres: Int32Array;
  /** Vertex `v` has the turns from `firstTurns[v]` up to `firstTurns[v + 1]`. */
  firstTurns: Int32Array;
  /** A turn's figures run from the start of its tail to the start of its head. */
  turns: Record<'tails' | 'heads' | 'costs' | 'times', Int32Array>;
}

const toTicks = (seconds: number) => Math.round(seconds * Ticks.perSecond);

/** A road's vertices follow one another, and a lane's plain vertex comes before those with a trail. */
function listVertices(
  graph: RoadGraph,
  order: Int32Array,
  access: Uint8Array,
  bans: TurnBans
) {
  const { laneEdges } = graph;
  const isOpen = (lane: number) => access[laneEdges[lane]!] !== Access.closed;
  const nest = nestRoads(
    graph,
    order.filter(road => isOpen(2 * road) || isOpen(2 * road + 1))
  );

  const lanes = new IntStack();
  const plainVertices = new Int32Array(access.length).fill(-1);
  const trailVertices = new Map<Trail, number>();
  const firsts = new Int32Array(nest.roads.length + 1);
  nest.roads.forEach((road, place) => {
    for (let lane = 2 * road; lane <= 2 * road + 1; lane++) {
      if (!isOpen(lane)) continue;
      plainVertices[laneEdges[lane]!] = lanes.length;
      lanes.push(lane);
      for (const trail of bans.trailsTo(laneEdges[lane]!) ?? []) {
        trailVertices.set(trail, lanes.length);
        lanes.push(lane);
      }
    }
    firsts[place + 1] = lanes.length;
  });

  const parents = new Int32Array(lanes.length).map((_, vertex) => vertex + 1);
  nest.parents.forEach((parent, place) => {
    parents[firsts[place + 1]! - 1] = parent < 0 ? -1 : firsts[parent]!;
  });
  return { lanes: lanes.toArray(), parents, plainVertices, trailVertices };
}

/** `order` lists roads from the least important to the most. */
export function buildTurnGraph(
  graph: RoadGraph,
  vehicle: RoadVehicle,
  order: Int32Array
): TurnGraph {
  const bit = ACCESS_BITS[vehicle];
  const model = COST_MODELS[vehicle];
  const access = accessFor(graph, vehicle);
  const bans = new TurnBans(
    graph.bans.filter(ban => ban.access & bit).map(ban => ban.edges)
  );
  const { lanes, parents, plainVertices, trailVertices } = listVertices(
    graph,
    order,
    access,
    bans
  );
  const trails = new Map([...trailVertices].map(([trail, at]) => [at, trail]));

  /** A vehicle turns round only at a barrier, or where it has no other way on. */
  function exitsFrom(id: number) {
    const from = graph.edge(id);
    const junction = graph.junction(graph.edgeEnds[id]!);
    const first = graph.firstEdges[graph.edgeEnds[id]!]!;
    const back = first + from.oppositeIndex;
    const exits = [];
    let mayTurnRound = false;
    for (let next = first; next < first + junction.edgeCount; next++) {
      if (plainVertices[next]! < 0) continue;
      if (from.bansTurnInto(graph.edge(next).firstArm)) continue;
      if (next === back) mayTurnRound = true;
      else if (junction.access & bit) exits.push(next);
    }
    return exits.length === 0 && mayTurnRound ? [back] : exits;
  }

  const costs = new Int32Array(lanes.length);
  const times = new Int32Array(lanes.length);
  const metres = new Int32Array(lanes.length);
  const firstTurns = new Int32Array(lanes.length + 1);
  const turns = {
    tails: new IntStack(),
    heads: new IntStack(),
    costs: new IntStack(),
    times: new IntStack(),
  };
  for (let vertex = 0; vertex < lanes.length; vertex++) {
    const id = graph.laneEdges[lanes[vertex]!]!;
    const from = graph.edge(id);
    const at = graph.junction(graph.edgeEnds[id]!);
    const length = (metres[vertex] = graph.roadMetres[lanes[vertex]! >> 1]!);
    const seconds = (length * 3.6) / Math.max(1, model.speedKmh(from));
    // Every metre must cost something, or a spot could not be told from the one just behind it.
    const cost = Math.max(length, toTicks(seconds * model.weight(from)));
    const time = toTicks(seconds);
    costs[vertex] = cost;
    times[vertex] = time;

    const trail =
      plainVertices[id] === vertex ? bans.trailFrom(id) : trails.get(vertex);
    for (const next of exitsFrom(id)) {
      if (trail && bans.forbids(trail, next)) continue;
      const nextTrail = trail && bans.trailAfter(trail, next);
      const to = graph.edge(next);
      const entry = access[next]! < access[id]! ? model.localEntryCost : 0;
      turns.tails.push(vertex);
      turns.heads.push(
        nextTrail ? trailVertices.get(nextTrail)! : plainVertices[next]!
      );
      turns.costs.push(cost + toTicks(model.turnCost(from, at, to) + entry));
      turns.times.push(time + toTicks(model.turnSeconds(from, at, to)));
    }
    firstTurns[vertex + 1] = turns.heads.length;
  }
  return {
    lanes,
    parents,
    costs,
    times,
    metres,
    firstTurns,
    turns: {
      tails: turns.tails.toArray(),
      heads: turns.heads.toArray(),
      costs: turns.costs.toArray(),
      times: turns.times.toArray(),
    },
  };
}
