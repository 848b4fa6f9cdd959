// Production processes for one test file, on one database, data folder and mailbox.
import { afterAll, beforeAll } from 'vitest';
import { apiClient } from '../../support/apiClient';
import type { Person } from '../../support/firm';
import { buildRelease, type Release } from '../../support/release';
import { lookInto, prepareSurroundings } from '../../support/server';
import type { Template } from '../../support/templates';

type Surroundings = Awaited<ReturnType<typeof prepareSurroundings>>;

/** The same person, calling another process. */
export const through = ({ url }: { url: string }, person: Person) => ({
  ...person,
  ...apiClient(url, person.token),
});

/** On a `blank` database, the first process has to make the tables. */
export function inProduction(start: Template | 'blank' = 'tables') {
  const cleanUps: (() => unknown)[] = [];
  const production = {
    release: undefined as unknown as Release,
    surroundings: undefined as unknown as Surroundings,

    async newSurroundings(template?: Template) {
      const surroundings = await prepareSurroundings(template);
      cleanUps.push(surroundings.remove);
      return surroundings;
    },

    /** Its `context` lets a test sign people in and query the database, but runs no jobs. */
    async start(settings: Record<string, string> = {}) {
      const { mailbox } = production.surroundings;
      const environment = {
        ...production.surroundings.environment,
        ...settings,
      };
      const running = await production.release.start(environment);
      cleanUps.push(() => running.stop('SIGKILL'));
      const server = await lookInto(running.url, environment, mailbox);
      const pool = server.context.db.$client;
      cleanUps.push(() => pool.end());
      const query = async (text: string, values?: unknown[]) =>
        (await pool.query(text, values)).rows;
      return {
        ...server,
        ...running,
        query,
        /** Only those to this test's own database. */
        cutConnections: () =>
          query(
            'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()'
          ),
      };
    },
  };

  beforeAll(async () => {
    production.release = await buildRelease();
    cleanUps.push(production.release.remove);
    production.surroundings = await production.newSurroundings(
      start === 'blank' ? undefined : start
    );
  });
  afterAll(async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  });
  return production;
}
export type ProductionServer = Awaited<
  ReturnType<ReturnType<typeof inProduction>['start']>
>;
