// What an admin's API keys have to lose when that admin stands down.
import { plural } from '@vanward/shared';

export const apiKeyWarning = (keyCount: number, name: string) =>
  keyCount > 0
    ? plural(keyCount, {
        one: `The API key that ${name} made will be revoked. Software that uses it stops working at once.`,
        other: count =>
          `The ${count} API keys that ${name} made will be revoked. Software that uses them stops working at once.`,
      })
    : null;
