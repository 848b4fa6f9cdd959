// `npm run solve`: plans problems in VROOM's format, and prints one JSON line for each.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { planFleet } from '../fleet/planFleet';
import { RELOAD } from '../model/problem';
import type { Budget } from '../types';
import { warmUp } from '../warmUp';
import { readVroomProblem } from './vroom';

function readArguments() {
  const { values, positionals: files } = parseArgs({
    options: {
      seconds: { type: 'string' },
      seed: { type: 'string', default: '0' },
    },
    allowPositionals: true,
  });
  const seconds = Number(values.seconds);
  const seed = Number(values.seed);
  if (
    !Number.isFinite(seconds) ||
    seconds <= 0 ||
    !Number.isInteger(seed) ||
    files.length === 0
  ) {
    throw new Error(
      'Usage: npm run -s solve -- --seconds S [--seed N] FILE...'
    );
  }
  return { budget: { milliseconds: seconds * 1000, seed }, files };
}

function solveFile(file: string, budget: Budget) {
  const { problem, ids } = readVroomProblem(
    JSON.parse(readFileSync(file, 'utf8'))
  );
  const startedAt = performance.now();
  const { routes } = planFleet(problem, budget);
  const ms = Math.round(performance.now() - startedAt);
  const nameOf = (step: number) => (step === RELOAD ? 'reload' : ids[step]);
  return { routes: routes.map(route => route.map(nameOf)), ms };
}

let subject = 'solve';
try {
  const { budget, files } = readArguments();
  warmUp();
  for (const file of files) {
    subject = file;
    console.log(JSON.stringify(solveFile(file, budget)));
  }
} catch (error) {
  console.error(`${subject}: ${(error as Error).message}`);
  process.exitCode = 1;
}
