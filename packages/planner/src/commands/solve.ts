// `npm run solve`: plans problems in VROOM's format, and prints one JSON line for each.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { planFleet } from '../fleet/planFleet';
import { readVroomProblem } from './vroom';
import { warmUp } from './warmUp';

function readArguments() {
  const { values, positionals: files } = parseArgs({
    options: { seconds: { type: 'string' } },
    allowPositionals: true,
  });
  const seconds = Number(values.seconds);
  if (!Number.isFinite(seconds) || seconds <= 0 || files.length === 0) {
    throw new Error('Usage: npm run -s solve -- --seconds S FILE...');
  }
  return { seconds, files };
}

function solveFile(file: string, seconds: number) {
  const { problem, jobIds } = readVroomProblem(
    JSON.parse(readFileSync(file, 'utf8'))
  );
  const startedAt = performance.now();
  const { routes } = planFleet(problem, { milliseconds: seconds * 1000 });
  const ms = Math.round(performance.now() - startedAt);
  return { routes: routes.map(stops => stops.map(stop => jobIds[stop])), ms };
}

let subject = 'solve';
try {
  const { seconds, files } = readArguments();
  warmUp();
  for (const file of files) {
    subject = file;
    console.log(JSON.stringify(solveFile(file, seconds)));
  }
} catch (error) {
  console.error(`${subject}: ${(error as Error).message}`);
  process.exitCode = 1;
}
