// Every test but the native ones, which Jest runs, and the browser's.
import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** Whole-system files take longest, and one that began last would leave the other cores idle. */
class LongestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const rank = ({ moduleId }: TestSpecification) =>
      Number(moduleId.includes('/__tests__/'));
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b));
  }
}

export default defineConfig({
  test: {
    include: ['{packages,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.native.test.*'],
    globalSetup: 'test/support/testRun.ts',
    setupFiles: 'test/support/eachFile.ts',
    // Each file has its own database, so they can share the loaded modules.
    isolate: false,
    // Tests often wait for the server. More than four would use up PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(4, availableParallelism() + 1),
    // Fewer collections of garbage, and none that keep other threads spinning.
    execArgv: ['--max-semi-space-size=64', '--single-threaded-gc'],
    silent: 'passed-only',
    sequence: { sequencer: LongestFirst },
    testTimeout: 240_000,
    hookTimeout: 240_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
