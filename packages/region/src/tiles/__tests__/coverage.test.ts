import { expect, test } from 'vitest';
import { ringContains } from '../../osm/rings';
import { RoadSurvey } from '../RoadSurvey';
import { seaAndIslands } from '../sea';

const BOUNDS = [0, 0, 1, 1];
const [WEST, EAST] = [
  [0.2, 0.5],
  [0.8, 0.5],
];
const NORTHWARD_COAST = [
  [
    [0.5, -1],
    [0.5, 0.4],
  ],
  [
    [0.5, 0.4],
    [0.5, 0.6],
    [0.5, 2],
  ],
];
const isWet = ({ sea }, spot) => sea.some(ring => ringContains(ring, spot));

test('the sea lies to the right of a coastline', () => {
  const drawn = seaAndIslands(NORTHWARD_COAST, BOUNDS, [WEST]);
  expect([isWet(drawn, WEST), isWet(drawn, EAST)]).toEqual([false, true]);
});

test('a coastline that would flood the roads draws no sea', () => {
  expect(seaAndIslands(NORTHWARD_COAST, BOUNDS, [EAST]).sea).toEqual([]);
});

test('an island has sea all round it', () => {
  const island = [
    [0.1, 0.4],
    [0.3, 0.4],
    [0.3, 0.6],
    [0.1, 0.6],
    [0.1, 0.4],
  ];
  const drawn = seaAndIslands([island], BOUNDS, [WEST]);
  expect(drawn.islands).toEqual([island]);
  expect(isWet(drawn, EAST)).toBe(true);
});

test("a stray road far away does not widen the area's bounds", () => {
  const survey = new RoadSurvey();
  for (let step = 0; step <= 500; step++) survey.add([9.5 + step / 5000, 47]);
  survey.add([16, 48]);
  expect(survey.bounds()).toEqual([9.5, 47, expect.closeTo(9.6, 2), 47]);
});
