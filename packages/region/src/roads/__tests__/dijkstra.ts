// The plain way to find a trip, against which the index is checked.
import FlatQueue from 'flatqueue';
import type { TurnGraph } from '../indexing/turnGraph';

/** So many metres along a lane. */
interface Stand {
  lane: number;
  metres: number;
}

const figuresTo = (graph: TurnGraph, vertex: number, { metres }: Stand) => ({
  cost: Math.round((graph.costs[vertex] * metres) / graph.metres[vertex]),
  time: Math.round((graph.times[vertex] * metres) / graph.metres[vertex]),
});

function* turnsFrom({ firstTurns }: TurnGraph, vertex: number) {
  for (let turn = firstTurns[vertex]; turn < firstTurns[vertex + 1]; turn++)
    yield turn;
}

/** Gives the way to look up the least cost from any of `starts` to any of some ends. */
export function searchFrom(graph: TurnGraph, starts: Stand[]) {
  const { lanes, turns } = graph;
  const costs = new Float64Array(lanes.length).fill(Infinity);
  const open = new FlatQueue<number>();
  function leave(vertex: number, cost: number) {
    for (const turn of turnsFrom(graph, vertex)) {
      const head = turns.heads[turn];
      if (cost + turns.costs[turn] >= costs[head]) continue;
      costs[head] = cost + turns.costs[turn];
      open.push(head, costs[head]);
    }
  }
  for (const start of starts) {
    const vertex = lanes.indexOf(start.lane);
    leave(vertex, -figuresTo(graph, vertex, start).cost);
  }
  while (open.length > 0) {
    const nearest = open.pop();
    leave(nearest, costs[nearest]);
  }

  return (ends: Stand[]) => {
    let least = Infinity;
    for (const end of ends) {
      const first = lanes.indexOf(end.lane);
      const { cost } = figuresTo(graph, first, end);
      for (let vertex = first; lanes[vertex] === end.lane; vertex++)
        least = Math.min(least, costs[vertex] + cost);
      const behind = starts.find(
        ({ lane, metres }) => lane === end.lane && metres <= end.metres
      );
      if (behind)
        least = Math.min(least, cost - figuresTo(graph, first, behind).cost);
    }
    return least;
  };
}

/** Drives the lanes turn by turn, and throws at a turn that is not allowed. */
export function drive(
  graph: TurnGraph,
  lanes: number[],
  starts: Stand[],
  ends: Stand[]
) {
  const start = starts.find(({ lane }) => lane === lanes[0]);
  const end = ends.find(({ lane }) => lane === lanes.at(-1));
  let vertex = graph.lanes.indexOf(start.lane);
  const before = figuresTo(graph, vertex, start);
  let [cost, time, metres] = [-before.cost, -before.time, -start.metres];
  for (const lane of lanes.slice(1)) {
    const turn = [...turnsFrom(graph, vertex)].find(
      turn => graph.lanes[graph.turns.heads[turn]] === lane
    );
    if (turn === undefined) throw new Error(`No turn leads into lane ${lane}`);
    cost += graph.turns.costs[turn];
    time += graph.turns.times[turn];
    metres += graph.metres[vertex];
    vertex = graph.turns.heads[turn];
  }
  const after = figuresTo(graph, vertex, end);
  return {
    cost: cost + after.cost,
    time: time + after.time,
    metres: metres + end.metres,
  };
}
