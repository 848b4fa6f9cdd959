// The solve command and its reading of VROOM's format.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { readVroomProblem } from '../commands/vroom';

const job = { id: 70, location_index: 1, delivery: [2] };
const file = {
  vehicles: [
    { id: 1, start_index: 0, capacity: [1] },
    { id: 2, start_index: 0, capacity: [4], time_window: [0, 4e9] },
  ],
  jobs: [
    job,
    {
      ...job,
      id: 80,
      location_index: 2,
      service: 1,
      time_windows: [[0, 2e9 + 1]],
    },
  ],
  matrices: {
    car: {
      durations: [
        [0, 1e9 + 1, 2e9 + 1],
        [9, 0, 1e9 + 1],
        [9, 1e9, 0],
      ],
    },
  },
};

const everyRule = {
  vehicles: [
    { id: 1, start_index: 0, max_duration: 5 },
    { id: 2, start_index: 0, reload_index: 0, capacity: [4, 4], skills: [7] },
  ],
  jobs: [
    {
      id: 1,
      location_index: 1,
      delivery: [1, 3],
      pickup: [4, 0],
      time_windows: [
        [0, 5],
        [10, 15],
      ],
    },
    {
      id: 2,
      location_index: 1,
      delivery: [1, 3],
      release: 50,
      time_windows: [[0, 60]],
      priority: 9,
    },
    { id: 3, location_index: 1, skills: [8] },
  ],
  shipments: [
    {
      amount: [4, 4],
      skills: [7],
      pickup: { id: 8, location_index: 1, time_windows: [[70, 80]] },
      delivery: { id: 9, location_index: 0 },
    },
  ],
  matrices: {
    car: {
      durations: [
        [0, 10],
        [10, 0],
      ],
    },
  },
};

it('prints a line for each file, exact to the unit, and names a file that it refuses', () => {
  const folder = mkdtempSync(join(tmpdir(), 'vanward-solve-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const paths = [
    file,
    { ...file, jobs: [] },
    everyRule,
    { ...file, vehicles: [{ id: 1, max_tasks: 3 }] },
  ].map((content, index) => {
    const path = join(folder, `${index}.json`);
    writeFileSync(path, JSON.stringify(content));
    return path;
  });
  const { stdout, stderr, status } = spawnSync(
    'npm',
    ['run', '-s', 'solve', '--', '--seconds', '0.05', ...paths],
    { encoding: 'utf8' }
  );

  expect(
    stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line))
  ).toEqual([
    { routes: [[], [80, 70]], ms: expect.any(Number) },
    { routes: [[], []], ms: expect.any(Number) },
    { routes: [[], [1, 'reload', 2, 8, 9]], ms: expect.any(Number) },
  ]);
  expect(stderr).toContain('3.json: Not supported: max_tasks');
  expect(status).toBe(1);
});

it.each([
  [
    { jobs: [{ ...job, time_windows: [[5, 1]] }] },
    'cannot end before it starts',
  ],
  [{ jobs: [{ ...job, setup: 1 }] }, 'Only 0 is supported (at jobs[0].setup)'],
  [{ jobs: [job, job] }, 'Two jobs have the same id'],
  [
    { shipments: [{ pickup: { id: 1, location_index: 1 } }] },
    'shipments[0].delivery',
  ],
  [{ matrices: { car: { durations: [[0, 1]] } } }, 'must be square'],
])('refuses %j', (changes, message) => {
  expect(() => readVroomProblem({ ...file, ...changes })).toThrow(message);
});
