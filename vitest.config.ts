import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,dev,test}/**/*.test.ts'],
    // Jest runs these, once for each phone platform.
    exclude: ['**/node_modules/**', '**/*.native.test.*'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
