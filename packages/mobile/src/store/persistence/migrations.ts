// Opens the records that an earlier release stored, so that a driver who updates offline keeps their day.
import { taskStep, UNSET_FIELDS } from '@vanward/shared';
import { createMigrate, type PersistedState } from 'redux-persist';
import type { LiveState } from '../live/liveSlice';
import type { Table } from '../live/tables';
import type { SessionState } from '../session/sessionSlice';

export const NO_LIMITS = {
  skills: [],
  maxWeight: null,
  reloadMin: null,
  maxDayMin: null,
  phone: null,
  weekdays: {},
  days: {},
};
const USUAL_UNITS = {
  phone: null,
  locale: null,
  logoStorageKey: null,
  hasClients: false,
  slotMin: 120,
  tellRunningLate: false,
  tellDone: false,
  tellMissed: false,
  wording: {},
  showProofToClients: false,
  loadUnit: '',
  weightUnit: 'kg',
  depots: [],
  currency: 'USD',
  requirements: {},
  checklists: [],
  failReasons: [],
  autoDispatch: false,
  learnTimes: true,
  paces: {},
};

const filled = <Row>(table: Table<Row> = {}, add: (row: Row) => Partial<Row>) =>
  Object.fromEntries(
    Object.entries(table).map(([id, row]) => [id, { ...add(row), ...row }])
  );

function liveWithSteps(stored: PersistedState) {
  const { tasks, routes, members } = stored as Partial<LiveState>;
  return {
    ...stored!,
    tasks: filled(tasks, () => ({
      ...UNSET_FIELDS,
      durationTyped: true,
      goodsWithId: null,
      senderId: null,
      senderName: null,
      dispatchObstacle: null,
      openingHours: null,
      standingOrderId: null,
      outcome: null,
      loaded: null,
      toldSlot: null,
      clientNote: null,
    })),
    routes: filled(routes, route => ({
      steps: route.taskIds.map(taskStep),
      returnLegs: [],
      departedAt: null,
    })),
    members: filled(members, () => NO_LIMITS),
  };
}

function sessionWithLimits(stored: PersistedState) {
  const { account = null } = stored as Partial<SessionState>;
  const { member = null, organisation = null } = account ?? {};
  return {
    ...stored!,
    account: account && {
      ...account,
      locale: null,
      member: member && { ...NO_LIMITS, ...member },
      organisation: organisation && { ...USUAL_UNITS, ...organisation },
    },
  };
}

export const LIVE_FORMAT = {
  version: 2,
  migrate: createMigrate({ 2: liveWithSteps }),
};

export const SESSION_FORMAT = {
  version: 2,
  migrate: createMigrate({ 2: sessionWithLimits }),
};
