// A sample firm with one dispatcher, one driver and one task for today.
import {
  dateIn,
  taskStep,
  toIso,
  UNSET_FIELDS,
  type Member,
  type Organisation,
  type Route,
  type Task,
} from '@vanward/shared';
import { NO_LIMITS } from '../src/store/persistence/migrations';

const sampleId = (number: number) =>
  `00000000-0000-4000-8000-00000000000${number}`;
const now = toIso(Date.now());

export const organisation: Organisation = {
  id: sampleId(1),
  name: 'Sample Couriers',
  timezone: 'Europe/London',
  distanceUnit: 'km',
  locationRetentionDays: 90,
  mailTrackingLinks: false,
  loadUnit: '',
  weightUnit: 'kg',
  depots: [],
  currency: 'GBP',
  requirements: {},
  checklists: [],
  failReasons: [],
  createdAt: now,
};

const member = (id: string, role: Member['role']): Member => ({
  id,
  orgId: organisation.id,
  authUserId: id,
  name: `Sample ${role}`,
  email: `${role}@example.com`,
  role,
  active: true,
  leftAt: null,
  colourIndex: 0,
  pushDeviceId: null,
  onShift: false,
  lastLat: null,
  lastLng: null,
  lastFixAt: null,
  vehicle: 'car',
  workHours: null,
  workBreak: null,
  capacity: null,
  startPlace: null,
  endPlace: null,
  ...NO_LIMITS,
});

export const admin = member(sampleId(2), 'admin');
export const driver = member(sampleId(3), 'driver');

export const task: Task = {
  ...UNSET_FIELDS,
  id: sampleId(4),
  orgId: organisation.id,
  title: 'Sample parcel',
  type: 'delivery',
  address: '1 Sample Street',
  lat: 51.5,
  lng: -0.1,
  pinSource: 'house',
  date: dateIn(now, organisation.timezone),
  clientName: 'Sample client',
  clientPhone: null,
  clientEmail: null,
  driverId: driver.id,
  locked: false,
  signatureRequired: true,
  state: 'arrived',
  stateAt: now,
  routeIndex: 0,
  signatureKey: null,
  signerName: null,
  failReason: null,
  flags: [],
  retryOfId: null,
  retriedAsId: null,
  goodsWithId: null,
  openingHours: null,
  standingOrderId: null,
  outcome: null,
  loaded: null,
  version: 1,
  createdAt: now,
  reviewed: false,
  updatedAt: now,
};

export const route: Route = {
  id: sampleId(5),
  driverId: driver.id,
  date: task.date,
  taskIds: [task.id],
  steps: [taskStep(task.id)],
  returnLegs: [],
  departedAt: null,
  version: 1,
  measured: true,
  distanceM: 0,
  durationS: 0,
  polyline: '',
  legs: [],
  estimated: true,
  optimisedAt: null,
};
