// The sample firm as its days are made, and how work is entered for it.
import { randomInt } from 'node:crypto';
import {
  driverOn,
  MINUTE_MS,
  type Place,
  type TaskDraft,
} from '@vanward/shared';
import type { ServerContext } from '../../packages/server/src/context';
import { changeOrg } from '../../packages/server/src/db/changeOrg';
import type { Actor } from '../../packages/server/src/services/actor';
import { createTasks } from '../../packages/server/src/services/tasks/createTasks';
import { backIn } from './backIn';
import type { CrewMember } from './crew';
import { windowAround } from './orders';

const STOP_EVERY_MS = 11 * MINUTE_MS;

export interface Round {
  driver: CrewMember;
  patch: Place[];
}

export interface Firm {
  context: ServerContext;
  dispatcher: Actor;
  depot: Place;
  /** Nearest the middle, where the depot is, first. */
  places: Place[];
  rounds: Round[];
}

export const roundsOn = ({ rounds }: Firm, date: string) =>
  rounds.filter(({ driver }) => !driverOn(driver.member, date).off);

export const enter = (
  { context, dispatcher }: Firm,
  orders: TaskDraft[],
  ms: number
) =>
  changeOrg(backIn(context, ms), dispatcher.orgId, change =>
    createTasks(change, dispatcher, orders)
  );

/** Every third stop gets a window, near when the van should pass but not always near enough. */
export const asRound = (
  orders: TaskDraft[],
  { member }: CrewMember,
  startMs: number
) =>
  orders.map((order, stop) => ({
    ...order,
    driverId: member.id,
    ...(stop % 3 === 1 &&
      windowAround(startMs + stop * STOP_EVERY_MS - randomInt(70) * MINUTE_MS)),
  }));
