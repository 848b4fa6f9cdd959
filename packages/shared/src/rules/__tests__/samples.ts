// Plain tasks and drivers for the rules' tests.
import type { Member } from '../../api/people/team';
import type { Task } from '../../api/work/tasks';
import { UNSET_FIELDS } from '../board/editTask';

/** The day before the clocks go forward in London, whose time is UTC until then. */
export const DATE = '2027-03-27';
const DEPOT = { address: 'Depot', lat: 52, lng: -1 };

export const at = (time: string) => `${DATE}T${time}:00.000Z`;

export const sampleTask = (id: string, fields: Partial<Task> = {}) =>
  ({
    ...UNSET_FIELDS,
    id,
    title: id,
    type: 'delivery',
    date: DATE,
    lat: 52.01,
    lng: -1,
    state: fields.driverId ? 'assigned' : 'unassigned',
    stateAt: at('06:00'),
    flags: [],
    goodsWithId: null,
    senderId: null,
    senderName: null,
    dispatchObstacle: null,
    reviewed: false,
    version: 1,
    ...fields,
  }) as Task;

export const sampleDriver = (id: string, fields: Partial<Member> = {}) =>
  ({
    id,
    onShift: false,
    workHours: null,
    workBreak: null,
    startPlace: DEPOT,
    endPlace: null,
    capacity: null,
    maxWeight: null,
    reloadMin: null,
    maxDayMin: null,
    skills: [],
    weekdays: {},
    days: {},
    ...fields,
  }) as Member;
