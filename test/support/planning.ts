// Map areas to plan on, and the calls that planning tests and benchmarks share.
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Point, Route, Task, TaskDraft } from '@vanward/shared';
import fc from 'fast-check';
import { sampleTown, writeSampleTown } from '../../dev/town';
import { changeOrg } from '../../packages/server/src/db/changeOrg';
import { importArea } from '../../packages/server/src/services/region/importArea';
import { createTasks } from '../../packages/server/src/services/tasks/createTasks';
import { addressesIn } from './addresses/accuracy';
import type { Firm, Person } from './firm';
import type { TestServer } from './server';
import { poll } from './work';

async function sampleExtract({ environment }: TestServer) {
  const file = join(environment.DATA_DIR, 'town.osm.pbf');
  await writeSampleTown(file);
  return file;
}

const pointOf = ({ lat, lng }: Point) => ({ lat, lng });

export const townHouses = () => sampleTown().addresses.map(pointOf);

/** Imports the extract, or else the sample town, and gives the houses in it. */
export async function importHouses(
  server: TestServer,
  extract?: string
): Promise<Point[]> {
  await importArea(server.context, extract ?? (await sampleExtract(server)));
  return extract
    ? (await addressesIn(extract)).addresses.map(pointOf)
    : townHouses();
}

/** The same houses for the same seed. As in real work, one may come up twice. */
export const someOf = (houses: Point[], count: number, seed = 1) =>
  fc
    .sample(fc.noBias(fc.nat(houses.length - 1)), { numRuns: count, seed })
    .map(index => houses[index]!);

/** Many tasks in one write. */
export function addTasks(
  { context }: TestServer,
  { organisation, admin, today }: Firm,
  drafts: (Point & Partial<TaskDraft>)[]
): Promise<Task[]> {
  const { id: orgId, timezone } = organisation;
  const actor = {
    memberId: admin.id,
    orgId,
    role: 'admin',
    timezone,
    seq: 0,
    listSeq: 0,
    locale: 'en-GB',
  } as const;
  const date = today();
  return changeOrg(context, orgId, change =>
    createTasks(
      change,
      actor,
      drafts.map((draft, index) => ({
        id: randomUUID(),
        title: `Parcel ${index + 1}`,
        type: 'delivery',
        address: `${index + 1} Test Street`,
        date,
        ...draft,
      }))
    )
  );
}

/** Waits, as a screen does, until every route of the day has its figures. */
export async function measuredRoutes(
  admin: Person,
  date: string
): Promise<Route[]> {
  for (;;) {
    const { routes, cursor } = await poll(admin, { from: date });
    if (routes.every(route => route.measured)) return routes;
    await poll(admin, { from: date, cursor, hold: true });
  }
}
