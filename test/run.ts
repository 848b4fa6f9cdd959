// `npm test`. The runners talk on standard error, and standard output gets only the outcome.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import {
  describeOutcomes,
  readJestReport,
  readPlaywrightReport,
  type Outcome,
  type Results,
} from './support/outcomes';
import beginRun, { inRunFolder } from './support/testRun';

const LAST_WORDS_LENGTH = 3000;

async function run(
  script: string,
  options: (reportFile: string) => string[],
  readReport: (json: string) => Results
): Promise<Outcome> {
  const reportFile = inRunFolder(`${script.replace(':', '-')}.json`);
  const startedAt = performance.now();
  const runner = spawn(
    process.execPath,
    [
      process.env.npm_execpath!,
      'run',
      '-s',
      script,
      '--',
      ...options(reportFile),
    ],
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
    }
  );
  let lastWords = '';
  for (const output of [runner.stdout, runner.stderr])
    output.setEncoding('utf8').on('data', (text: string) => {
      process.stderr.write(text);
      lastWords = (lastWords + text).slice(-LAST_WORDS_LENGTH);
    });
  const [exitCode] = await once(runner, 'close');
  const { passed, failures } = existsSync(reportFile)
    ? readReport(readFileSync(reportFile, 'utf8'))
    : ({ passed: 0, failures: [] } as Results);
  // A report says nothing of a crash, or of an error outside any test.
  if (exitCode !== 0 && failures.length === 0)
    failures.push({ name: script, message: '' });
  for (const failure of failures) failure.message ||= lastWords;
  return { script, passed, failures, ms: performance.now() - startedAt };
}

// Ctrl-C reaches the runners too. Waiting for them lets the run clear up.
process.on('SIGINT', () => undefined);

const endRun = await beginRun();
try {
  const outcomes = await Promise.all([
    run(
      'test:unit',
      file => ['--reporter=dot', '--reporter=json', `--outputFile=${file}`],
      readJestReport
    ),
    run(
      'test:native',
      file => ['--json', `--outputFile=${file}`],
      readJestReport
    ),
  ]);
  const allPassed = () => outcomes.every(({ failures }) => !failures.length);
  if (allPassed())
    outcomes.push(
      await run(
        'test:browser',
        () => ['--reporter=dot,json'],
        readPlaywrightReport
      )
    );
  console.log(describeOutcomes(outcomes));
  process.exitCode = allPassed() ? 0 : 1;
} finally {
  await endRun();
}
