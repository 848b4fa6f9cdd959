// Fetches the documents of today's open tasks in route order, before the van loses its signal.
import { selectOffline } from '../connectionSlice';
import { changesReceived } from '../events';
import { cacheFile, pruneFileCache } from '../fileCache';
import { selectDocuments } from '../live/liveSelectors';
import { dueTasks, selectMyTasks, serverToday } from './driverSelectors';
import type { DriverSession } from './driverSession';
import { tryEach } from './retryLoop';

export function downloadAhead({
  device,
  dispatch,
  getState,
  signal,
  noteFault,
  onChange,
  onEvent,
  startRetryLoop,
}: DriverSession) {
  const loop = startRetryLoop(async () => {
    await dispatch(pruneFileCache());
    const state = getState();
    const documents = dueTasks(
      selectMyTasks(state),
      serverToday(state)
    ).flatMap(({ id }) =>
      selectDocuments(state).filter(({ taskId }) => taskId === id)
    );
    const hasPdf = documents.some(({ mime }) => mime === 'application/pdf');
    // A page never fetches again code that once failed to arrive.
    if (hasPdf && !selectOffline(state))
      device.loadPdfView?.().catch(noteFault('load the PDF viewer'));
    await tryEach(documents, signal, document => dispatch(cacheFile(document)));
    return false;
  });
  onChange(selectDocuments, loop.runNow);
  onEvent(
    changesReceived,
    ({ payload }) => payload.full && loop.runUnlessFailing()
  );
}
