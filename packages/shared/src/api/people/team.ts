// Members, what each driver drives and when, and invites.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { WEEKDAYS } from '../../time';
import { diagnosticsSchema } from '../driving/diagnostics';
import { endpoint } from '../endpoint';
import {
  clockTimeSchema,
  dateSchema,
  emailSchema,
  idParams,
  idSchema,
  instantSchema,
  placeSchema,
  requiredText,
  skillsSchema,
  text,
  weightSchema,
  wholeNumber,
} from '../fields';
import { mailStatusSchema } from './mails';

export const ROLES = ['admin', 'dispatcher', 'driver'] as const;
export type Role = (typeof ROLES)[number];
export const roleSchema = z.enum(
  ROLES,
  withError('Choose admin, dispatcher or driver')
);

export const VEHICLES = ['car', 'truck', 'bicycle'] as const;
export type Vehicle = (typeof VEHICLES)[number];

export const INVITE_STATUSES = ['pending', 'accepted', 'revoked'] as const;

export const memberNameSchema = requiredText(120, withError('Enter a name'));

/** An end at or before the start lies on the next day. */
const workHoursSchema = z.object({
  start: clockTimeSchema,
  end: clockTimeSchema,
});

/** A break of `minutes` that begins between `earliest` and `latest`. */
const workBreakSchema = z.object({
  earliest: clockTimeSchema,
  latest: clockTimeSchema,
  minutes: wholeNumber(1, 240),
});

export const driverProfileSchema = z.object({
  vehicle: z.enum(VEHICLES, withError('Choose car, truck or bicycle')),
  workHours: workHoursSchema.nullable(),
  workBreak: workBreakSchema
    .refine(({ earliest, latest }) => earliest <= latest, {
      path: ['latest'],
      ...withError('The latest start cannot come before the earliest'),
    })
    .nullable(),
  /** In the same unit as a task's load, whichever the firm uses. */
  capacity: wholeNumber(1, 1_000_000).nullable(),
  startPlace: placeSchema.nullable(),
  endPlace: placeSchema.nullable(),
});
export type DriverProfile = z.infer<typeof driverProfileSchema>;

const driverLimitsSchema = z.object({
  skills: skillsSchema,
  maxWeight: weightSchema
    .refine(weight => weight > 0, withError('Enter a weight above 0'))
    .nullable(),
  /** Minutes at the start place for each reload. Null for a driver who does not reload. */
  reloadMin: wholeNumber(0, 480).nullable(),
  /** The longest day in minutes, from leaving to returning. */
  maxDayMin: wholeNumber(1, 1440).nullable(),
});

/** What differs on one date. What it leaves out is as on that weekday, except that they work unless `off` is true. */
const dayExceptionSchema = driverProfileSchema
  .pick({ workHours: true, capacity: true })
  .extend({ ...driverLimitsSchema.shape, off: z.boolean() })
  .partial();
export type DayException = z.infer<typeof dayExceptionSchema>;

export const driverDetailsSchema = driverLimitsSchema.extend({
  phone: text(40).nullable(),
  /** Days off and other hours in an ordinary week. Monday is 1. */
  weekdays: z.partialRecord(
    z.enum(WEEKDAYS),
    dayExceptionSchema.pick({ off: true, workHours: true })
  ),
});

export const memberSchema = driverProfileSchema.extend({
  ...driverDetailsSchema.shape,
  /** By date. */
  days: z.record(z.string(), dayExceptionSchema),
  id: idSchema,
  orgId: idSchema,
  /** Null until an invited driver signs in, and once an account is deleted. */
  authUserId: idSchema.nullable(),
  name: z.string(),
  email: z.string(),
  role: roleSchema,
  active: z.boolean(),
  /** Set when they left by choice: only a new invite brings them back. */
  leftAt: instantSchema.nullable(),
  /** Counts up as members join; the app picks a colour by it. */
  colourIndex: z.int(),
  pushDeviceId: z.string().nullable(),
  onShift: z.boolean(),
  /** Their phone has said that it stopped sampling after two hours without a task. */
  locationPaused: z.boolean().optional(),
  lastLat: z.number().nullable(),
  lastLng: z.number().nullable(),
  lastFixAt: instantSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

/** False for a driver who is only invited. Someone whose account is deleted has left. */
export const hasJoined = (member: Record<'authUserId' | 'leftAt', unknown>) =>
  member.authUserId !== null || member.leftAt !== null;

const teamMemberSchema = memberSchema.extend({
  inviteExpiresAt: instantSchema.nullable(),
  inviteMailStatus: mailStatusSchema.nullable(),
  /** The keys that they made, which are revoked when they stop being an admin. */
  apiKeyCount: z.int(),
  diagnostics: diagnosticsSchema.nullable(),
  openTaskCount: z.int(),
  /** Warn before deactivating: their phone may hold work that has not arrived. */
  mayHoldUnsentWork: z.boolean(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const inviteDraftSchema = z.object({
  email: emailSchema,
  role: roleSchema,
  name: memberNameSchema.optional(),
});

const inviteSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  email: z.string(),
  name: z.string().nullable(),
  role: roleSchema,
  status: z.enum(INVITE_STATUSES),
  /** Null for an invite from before outcomes were recorded. */
  mailStatus: mailStatusSchema.nullable(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

const dayOfMember = {
  path: '/members/:id/days/:date',
  access: 'dispatcher',
  params: idParams.extend({ date: dateSchema }),
  response: memberSchema,
} as const;

export const teamApi = {
  list: endpoint({
    method: 'get',
    path: '/members',
    summary: 'List the members',
    access: 'dispatcher',
    response: z.object({ members: z.array(teamMemberSchema) }),
  }),
  update: endpoint({
    method: 'patch',
    path: '/members/:id',
    summary: "Change a member's role, status, name or vehicle",
    access: 'admin',
    params: idParams,
    body: driverProfileSchema
      .extend(driverDetailsSchema.shape)
      .extend({ active: z.boolean(), role: roleSchema, name: memberNameSchema })
      .extend({
        /** A part of either that is left out stays as it is. */
        workHours: workHoursSchema.partial().nullable(),
        workBreak: workBreakSchema.partial().nullable(),
      })
      .partial(),
    response: memberSchema,
  }),
  setDay: endpoint({
    ...dayOfMember,
    method: 'put',
    summary: 'Give a driver a day off, or other hours or limits for one date',
    body: dayExceptionSchema.refine(day => Object.keys(day).length > 0, {
      path: ['off'],
      ...withError('Give a day off, or what differs on that date'),
    }),
  }),
  clearDay: endpoint({
    ...dayOfMember,
    method: 'delete',
    summary: "Return a date to the driver's ordinary week",
  }),
  listInvites: endpoint({
    method: 'get',
    path: '/invites',
    summary: 'List the pending invites, expired ones included',
    access: 'admin',
    response: z.object({ invites: z.array(inviteSchema) }),
  }),
  invite: endpoint({
    method: 'post',
    path: '/invites',
    summary:
      'Invite someone, or renew their invite. A new driver can be given tasks at once',
    access: 'admin',
    body: inviteDraftSchema,
    response: inviteSchema,
    status: 201,
  }),
  revokeInvite: endpoint({
    method: 'delete',
    path: '/invites/:id',
    summary: 'Revoke a pending invite',
    access: 'admin',
    params: idParams,
  }),
};
