// Reads the runners' JSON reports, and words a summary short enough for the end of a log.
import { basename } from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import type { JSONReport, JSONReportSuite } from '@playwright/test/reporter';
import type { JsonTestResults } from 'vitest/node';

const MOST_LISTED = 15;
/** Characters, which the listed failures' messages share. */
const ROOM = 4500;

export interface Results {
  passed: number;
  failures: { name: string; message: string }[];
}
export type Outcome = Results & { script: string; ms: number };

/** Vitest writes the same format. */
export function readJestReport(json: string): Results {
  const { numPassedTests, testResults } = JSON.parse(json) as JsonTestResults;
  const failures = testResults
    .filter(file => file.status === 'failed')
    .flatMap(({ name, message, assertionResults }) => {
      const failed = assertionResults.filter(test => test.status === 'failed');
      if (failed.length === 0) return [{ name: basename(name), message }];
      return failed.map(({ fullName, failureMessages }) => ({
        name: `${basename(name)}: ${fullName}`,
        message: failureMessages?.join('\n') ?? '',
      }));
    });
  return { passed: numPassedTests, failures };
}

const specsIn = (suites: JSONReportSuite[] = []): JSONReportSuite['specs'] =>
  suites.flatMap(suite => [...suite.specs, ...specsIn(suite.suites)]);

export function readPlaywrightReport(json: string): Results {
  const { stats, suites } = JSON.parse(json) as JSONReport;
  const failures = specsIn(suites)
    .filter(spec => !spec.ok)
    .map(({ file, title, tests }) => ({
      name: `${basename(file)}: ${title}`,
      message: tests
        .flatMap(test => test.results)
        .flatMap(result => result.errors.map(error => error.message))
        .join('\n'),
    }));
  return { passed: stats.expected, failures };
}

const LIBRARY_FRAME = /^\s*at .*(node_modules|node:|<anonymous>\)$)/;

const shorten = (message: string, length: number) =>
  stripVTControlCharacters(message)
    .split('\n')
    .filter(line => line.trim() && !LIBRARY_FRAME.test(line))
    .join('\n')
    .slice(0, length);

export function describeOutcomes(outcomes: Outcome[]) {
  const listed = outcomes
    .flatMap(outcome => outcome.failures)
    .slice(0, MOST_LISTED);
  return [
    ...outcomes.map(
      ({ script, passed, failures, ms }) =>
        `${script}: ${passed} passed, ${failures.length} failed, in ${Math.round(ms / 1000)} s`
    ),
    ...listed.map(
      ({ name, message }) =>
        `\nFAILED ${name}\n${shorten(message, ROOM / listed.length)}`
    ),
  ].join('\n');
}
