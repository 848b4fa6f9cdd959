// What each part of a driver's background work is handed. All of it ends with their session.
import type { UnknownAction } from '@reduxjs/toolkit';
import type { Unsubscribe } from '../../device/types';
import { selectForeground, selectOffline } from '../connectionSlice';
import { faultNoted } from '../shift/shiftSlice';
import type { AppDispatch, RootState, StoreParts } from '../types';
import { sendingRequested } from './driverEvents';
import { createRetryLoop } from './retryLoop';

interface SessionParts extends StoreParts {
  dispatch: AppDispatch;
  getState: () => RootState;
  /** Whose outbox is open. */
  owner: string;
  signal: AbortSignal;
}

export function createDriverSession(parts: SessionParts) {
  const { device, dispatch, getState, listen, signal } = parts;

  const stops: Unsubscribe[] = [];
  signal.addEventListener('abort', () => stops.forEach(stop => stop()));
  const untilEnd = (stop: Unsubscribe) =>
    signal.aborted ? stop() : void stops.push(stop);

  function onChange<Value>(
    select: (state: RootState) => Value,
    react: (value: Value) => unknown
  ) {
    untilEnd(
      listen({
        predicate: (_, state, before) =>
          !signal.aborted && select(state) !== select(before),
        effect: () => void react(select(getState())),
      })
    );
  }

  function onEvent<Event extends UnknownAction>(
    { match }: { match: (action: unknown) => action is Event },
    react: (event: Event, before: RootState) => unknown
  ) {
    untilEnd(
      listen({
        predicate: match,
        effect: (event, { getOriginalState }) =>
          void (signal.aborted || react(event, getOriginalState())),
      })
    );
  }

  /** Keeps something going for as long as a condition holds. */
  function during(
    holds: (state: RootState) => boolean,
    start: () => Unsubscribe
  ) {
    let stop: Unsubscribe | undefined;
    const follow = (wanted: boolean) => {
      const running = stop;
      stop = undefined;
      running?.();
      if (wanted) stop = start();
    };
    onChange(holds, follow);
    follow(holds(getState()));
    untilEnd(() => follow(false));
  }

  const noteFault = (attempt: string) => (error: unknown) =>
    void dispatch(faultNoted(`Could not ${attempt}: ${String(error)}`));

  /** A loop that starts at once, and tries again whenever there is new hope of an answer. */
  function startRetryLoop(workNext: () => Promise<boolean>) {
    const loop = createRetryLoop(signal, workNext);
    onChange(selectOffline, offline => offline || loop.startOver());
    onChange(selectForeground, foreground => foreground && loop.runNow());
    onEvent(sendingRequested, loop.runNow);
    untilEnd(
      device.connectivity.subscribe(online => online && loop.startOver())
    );
    loop.runNow();
    return loop;
  }

  return {
    ...parts,
    untilEnd,
    onChange,
    onEvent,
    during,
    noteFault,
    startRetryLoop,
  };
}

export type DriverSession = ReturnType<typeof createDriverSession>;
