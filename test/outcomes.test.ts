// The summary that ends `npm test`.
import { expect, test } from 'vitest';
import { describeOutcomes } from './support/outcomes';

const summaryOf = (count: number) =>
  describeOutcomes([
    {
      script: 'test:unit',
      passed: 7,
      ms: 2000,
      failures: Array.from({ length: count }, (_, index) => ({
        name: `a.test.ts: case ${index}`,
        message: `\u001b[31mWrong\u001b[39m\n    at run (/node_modules/a.js:1:1)\n${'detail\n'.repeat(5000)}`,
      })),
    },
  ]);

test.each([1, 4, 300])(
  '%i long failures are named in a short summary',
  count => {
    const summary = summaryOf(count);
    expect(summary).toContain(
      `test:unit: 7 passed, ${count} failed, in 2 s\n\nFAILED a.test.ts: case 0\nWrong\ndetail`
    );
    expect(summary.length).toBeLessThan(6000);
  }
);
