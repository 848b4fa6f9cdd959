// Finds the driver that a cell names, by e-mail address, full name, first name or user name.
import { t } from '@vanward/shared';
import { fold } from '@vanward/region';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { members } from '../../../db/schema';
import { CellProblem, quote } from '../cells/text';

export const loadDrivers = (db: Queryable, orgId: string) =>
  db
    .select({ id: members.id, name: members.name, email: members.email })
    .from(members)
    .where(
      and(
        eq(members.orgId, orgId),
        eq(members.role, 'driver'),
        eq(members.active, true)
      )
    );

export type Driver = Awaited<ReturnType<typeof loadDrivers>>[number];

export function driverReader(team: Driver[]) {
  const drivers = team.map(driver => ({
    ...driver,
    name: fold(driver.name),
    firstName: fold(driver.name.split(' ')[0]!),
  }));
  return (text: string) => {
    const [email, name] = [text.toLowerCase(), fold(text)];
    if (name === 'unassigned') return null;
    const [driver, namesake] =
      [
        drivers.filter(each => each.email === email),
        drivers.filter(each => each.name === name),
        drivers.filter(each => each.firstName === name),
        drivers.filter(each => each.email.startsWith(`${email}@`)),
      ].find(found => found.length > 0) ?? [];
    if (!driver)
      throw new CellProblem(
        t('{cell} is not a driver in your team.', { cell: quote(text) })
      );
    if (namesake)
      throw new CellProblem(
        t(
          '{cell} fits several drivers. Use the full name or the e-mail address.',
          { cell: quote(text) }
        )
      );
    return driver.id;
  };
}
