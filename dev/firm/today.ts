// The sample firm's day under way, whatever the hour.
import {
  canReload,
  MINUTE_MS,
  RELOAD,
  type RouteStep,
  type Task,
} from '@vanward/shared';
import {
  previewSlots,
  tellClients,
} from '../../packages/server/src/services/messages/tellClients';
import { moveTasks } from '../../packages/server/src/services/tasks/moves';
import { isSimulated, type CrewMember } from './crew';
import { asRound, enter, roundsOn, type Firm, type Round } from './firm';
import { anyOf, makeOrder, makeOrders, makePair } from './orders';
import { recordRound } from './pastWork';
import { closestFirst } from './places';

const STOPS_DONE = 3;
const UNDER_WAY_MS = 30 * MINUTE_MS;
const RELOADS_AFTER = [STOPS_DONE, 8];
const COMPLAINT = { stars: 2, comment: 'The gate was left open.' };

interface Today extends Firm {
  date: string;
  startMs: number;
}

function addUnassigned(today: Today) {
  const { places, date, startMs } = today;
  const urgent = makeOrder(anyOf(places), date, 'Prescription');
  return enter(
    today,
    [{ ...urgent, priority: 'urgent' }, ...makeOrders(3, places, date)],
    startMs
  );
}

/** Left in the order of entry, for Optimise to improve. It begins with cash, a checklist and a pair. */
function addOwnRound(today: Today, { driver: { member }, patch }: Round) {
  const { date, startMs } = today;
  const orders = [
    makeOrder(anyOf(patch), date, 'Coffee beans'),
    makeOrder(anyOf(patch), date, 'Service the water cooler'),
    ...makePair(anyOf(patch), anyOf(patch), date),
    ...makeOrders(4, patch, date, member),
  ];
  return enter(
    today,
    orders.map(order => ({ ...order, driverId: member.id })),
    startMs
  );
}

/** Keeps the given order, from which windows may have moved a stop, and adds any reloads. */
function setRoute(
  { context, dispatcher, date }: Today,
  { member }: CrewMember,
  tasks: Task[]
) {
  const steps = tasks.flatMap(({ id: taskId }, stopsBefore): RouteStep[] => [
    ...(canReload(member) && RELOADS_AFTER.includes(stopsBefore)
      ? [RELOAD]
      : []),
    { kind: 'task', taskId },
  ]);
  return moveTasks(context, dispatcher, {
    orders: [{ driverId: member.id, date, steps }],
  });
}

async function besideDepot(
  { context, depot, places }: Firm,
  { member }: CrewMember
) {
  const drives = await Promise.all(
    places.slice(0, 20).map(async place => ({
      place,
      ...(await context.roads.route([place, depot], member.vehicle)),
    }))
  );
  return drives.sort((a, b) => a.durationS - b.durationS)[0]?.place;
}

async function addSimulatedRound(
  today: Today,
  { driver, patch }: Round,
  rating?: typeof COMPLAINT
) {
  const { context, depot, date, startMs } = today;
  const nextDoor =
    canReload(driver.member) && (await besideDepot(today, driver));
  const orders = closestFirst(depot, makeOrders(12, patch, date, driver.member))
    // The last stop made is beside the depot, so that the reload comes within a minute.
    .map((order, stop) =>
      nextDoor && stop === STOPS_DONE - 1 ? { ...order, ...nextDoor } : order
    );
  const round = asRound(orders, driver, Date.now() - UNDER_WAY_MS);
  const tasks = await enter(today, round, startMs);
  await setRoute(today, driver, tasks);
  await recordRound(context, {
    driver,
    from: depot,
    tasks: tasks.slice(0, STOPS_DONE),
    startMs,
    endsNow: true,
    rating,
  });
}

/** The other drivers' clients are left for Tell clients. */
async function tellClientsOf(
  { context, dispatcher, date }: Today,
  { member }: CrewMember
) {
  const { offers } = await previewSlots(context, dispatcher.orgId, {
    date,
  });
  const slots = offers.flatMap(({ driverId, taskId, slot }) =>
    driverId === member.id && slot ? { ...slot, taskId } : []
  );
  await tellClients(context, dispatcher, { date, slots });
}

export async function addToday(firm: Firm, date: string) {
  const today = { ...firm, date, startMs: Date.now() - 3 * UNDER_WAY_MS };
  const rounds = roundsOn(firm, date);
  const told = rounds.find(({ driver }) => isSimulated(driver));
  await addUnassigned(today);
  for (const round of rounds) {
    if (round === told) await addSimulatedRound(today, round, COMPLAINT);
    else if (isSimulated(round.driver)) await addSimulatedRound(today, round);
    else await addOwnRound(today, round);
  }
  if (told) await tellClientsOf(today, told.driver);
}
