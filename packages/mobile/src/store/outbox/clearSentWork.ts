// Drops sent entries once the poll has taken their place, so that the screen never steps back.
import type { DriverSession } from '../driver/driverSession';
import { changesReceived } from '../events';
import { selectTasksById } from '../live/liveSelectors';
import { liveSlice } from '../live/liveSlice';
import type { WorkEntry } from './entries';
import { removeEntries } from './outboxThunks';
import { selectUnsentWork, selectWork } from './outboxSelectors';

/** The held poll and a background one may both have been read before the entry arrived. */
const POLLS_IN_FLIGHT = 2;

export function clearSentWork({
  dispatch,
  getState,
  owner,
  slices,
  noteFault,
  onEvent,
  untilEnd,
}: DriverSession) {
  const pollsSince = new WeakMap<WorkEntry, number>();
  const sentWork = () => selectWork(getState()).filter(({ sent }) => sent);

  function isNeeded(entry: WorkEntry) {
    if ((pollsSince.get(entry) ?? 0) <= POLLS_IN_FLIGHT) return true;
    // A picture stays for as long as its task, which saves downloading it again.
    if ('file' in entry) return entry.taskId in selectTasksById(getState());
    // An earlier entry that is being sent again would be taken for the latest.
    return selectUnsentWork(getState()).some(
      ({ kind, order }) => kind === entry.kind && order < entry.order
    );
  }

  onEvent(changesReceived, async () => {
    for (const entry of sentWork())
      pollsSince.set(entry, (pollsSince.get(entry) ?? 0) + 1);
    const spent = sentWork().filter(entry => !isNeeded(entry));
    if (spent.length === 0) return;
    // Otherwise a restart could find neither the entry nor the poll that replaced it.
    await slices
      .saved(liveSlice)
      .then(
        () => dispatch(removeEntries(owner, spent)),
        noteFault('save the route')
      );
  });
  untilEnd(() => void dispatch(removeEntries(owner, sentWork())));
}
