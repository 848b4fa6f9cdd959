import { readFileSync } from 'node:fs';
import { checkRoute, taskIdsOf } from '@vanward/shared';
import { expect, test } from 'vitest';
import { inProject } from '../../../../../../test/support/release';
import { LIVE_FORMAT, SESSION_FORMAT } from '../migrations';

test.each(['1.0.0', '1.1.0'])(
  'the day that release %s left on a phone can be worked out before any poll',
  async release => {
    const path = inProject(`test/fixtures/${release}/phone.json`);
    const { values } = JSON.parse(readFileSync(path, 'utf8'));
    function open(slice: string, { migrate, version }): Promise<any> {
      const [, text] = values.find(([key]) => key.endsWith(`persist:${slice}`));
      const stored = JSON.parse(text, (key, value) =>
        key ? JSON.parse(value) : value
      );
      return migrate(stored, version);
    }
    const { account } = await open('session', SESSION_FORMAT);
    const live = await open('live', LIVE_FORMAT);
    const [route] = Object.values<any>(live.routes);

    expect(taskIdsOf(route.steps)).toEqual(route.taskIds);
    expect(
      checkRoute({
        date: route.date,
        timezone: account.organisation.timezone,
        nowMs: Date.parse(live.syncedAt),
        driver: account.member,
        tasks: Object.values(live.tasks),
        route,
      })
    ).toEqual([]);
  }
);
