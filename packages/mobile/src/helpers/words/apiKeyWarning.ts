// What an admin's API keys have to lose when that admin stands down.
import { t } from '@vanward/shared';

export const apiKeyWarning = (keyCount: number, name: string) =>
  keyCount > 0
    ? t(
        '{count, plural, one {The API key that {name} made will be revoked. Software that uses it stops working at once.} other {The # API keys that {name} made will be revoked. Software that uses them stops working at once.}}',
        { count: keyCount, name }
      )
    : null;
