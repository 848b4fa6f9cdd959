// The sample firm and its members, made through the same services as any other.
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import {
  addDays,
  dateIn,
  DAY_MS,
  NO_REQUIREMENTS,
  type Member,
  type Place,
} from '@vanward/shared';
import type { ServerContext } from '../../packages/server/src/context';
import { members } from '../../packages/server/src/db/schema';
import { setPassword } from '../../packages/server/src/services/accounts/passwords';
import { identifyCaller } from '../../packages/server/src/services/accounts/sessions';
import { openSession } from '../../packages/server/src/services/accounts/signIn';
import type { Actor } from '../../packages/server/src/services/actor';
import { setDriverDate } from '../../packages/server/src/services/team/driverDates';
import { createInvite } from '../../packages/server/src/services/team/invites';
import { updateMember } from '../../packages/server/src/services/team/members';
import {
  createOrganisation,
  updateOrganisation,
} from '../../packages/server/src/services/team/organisations';
import { backIn, HISTORY_DAYS } from './backIn';
import { CHECKLIST } from './checklist';

export const LOGINS = {
  dispatcher: 'dispatcher@example.com',
  driver: 'driver@example.com',
  password: 'sample-password',
};

type SampleDriver = Pick<Member, 'name' | 'email' | 'vehicle'> &
  Partial<Pick<Member, 'skills' | 'capacity' | 'reloadMin'>> & {
    offTomorrow?: true;
  };

const DRIVERS: SampleDriver[] = [
  { name: 'Your Van', email: LOGINS.driver, vehicle: 'car' },
  {
    name: 'Parcel Van',
    email: 'parcel-van@example.com',
    vehicle: 'car',
    offTomorrow: true,
  },
  {
    name: 'Box Truck',
    email: 'box-truck@example.com',
    vehicle: 'truck',
    skills: ['Tail lift'],
  },
  {
    name: 'Service Van',
    email: 'service-van@example.com',
    vehicle: 'car',
    skills: ['Electrician'],
  },
  {
    name: 'Cargo Bike',
    email: 'cargo-bike@example.com',
    vehicle: 'bicycle',
    capacity: 15,
    reloadMin: 5,
  },
];

export interface CrewMember {
  token: string;
  actor: Actor;
  member: Member;
}

export const isSimulated = ({ member }: CrewMember) =>
  member.email !== LOGINS.driver;

async function signInAs(context: ServerContext, email: string) {
  const { token, member } = await openSession(context, email);
  const caller = await identifyCaller(context, token);
  return { token, member, user: caller!.user!, actor: caller!.actor };
}

async function foundFirm(context: ServerContext, depot: Place) {
  const { user } = await signInAs(context, LOGINS.dispatcher);
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const founding = backIn(context, Date.now() - HISTORY_DAYS * DAY_MS);
  await createOrganisation(founding, user.id, {
    name: 'Sample Couriers',
    timezone,
    distanceUnit: 'km',
  });
  await setPassword(context, user, LOGINS.password);
  const admin = (await signInAs(context, LOGINS.dispatcher)).actor!;
  await updateOrganisation(context, admin, {
    loadUnit: 'parcels',
    phone: '020 7946 0100',
    checklists: [CHECKLIST],
    requirements: {
      service: { ...NO_REQUIREMENTS, checklistId: CHECKLIST.id },
    },
    depots: [{ ...depot, id: randomUUID(), name: 'Main depot' }],
  });

  for (const { name, email, offTomorrow, ...profile } of DRIVERS) {
    await createInvite(context, admin, { name, email, role: 'driver' });
    const driver = await signInAs(context, email);
    await setPassword(context, driver.user, LOGINS.password);
    const { id } = driver.member!;
    await updateMember(context, admin, id, {
      ...profile,
      startPlace: depot,
      welcomeFrom: null,
    });
    if (offTomorrow) {
      const date = addDays(dateIn(Date.now(), timezone), 1);
      await setDriverDate(context, admin, { id, date }, { off: true });
    }
  }
}

/** Leaves out whoever has since been deactivated or given another role. */
export async function assembleCrew(context: ServerContext, depot: Place) {
  const exists = await context.db.$count(
    members,
    eq(members.email, LOGINS.dispatcher)
  );
  if (!exists) await foundFirm(context, depot);

  const crew: CrewMember[] = [];
  for (const email of [
    LOGINS.dispatcher,
    ...DRIVERS.map(driver => driver.email),
  ]) {
    const { token, member, actor } = await signInAs(context, email);
    if (member && actor) crew.push({ token, member, actor });
  }
  return {
    dispatcher: crew.find(({ member }) => member.role !== 'driver'),
    drivers: crew.filter(({ member }) => member.role === 'driver'),
  };
}
