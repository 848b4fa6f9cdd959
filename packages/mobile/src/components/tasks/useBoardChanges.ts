// Changes the board at once, then offers Undo or says why the server refused.
import {
  isActive,
  MESSAGES,
  routeKey,
  t,
  type Board,
  type BoardChange,
  type Move,
  type Task,
} from '@vanward/shared';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { isEqual } from '../../helpers/differences';
import { errorMessage } from '../../helpers/words/errorMessage';
import { momentNow, selectBoard } from '../../store/board/boardSlice';
import { changeBoard, undoChange } from '../../store/board/boardThunks';
import { versioned, withChange } from '../../store/board/changes';
import { guardsFor, keysChanged } from '../../store/board/routeGuards';
import { selectOffline } from '../../store/connectionSlice';
import { selectMember } from '../../store/session/sessionSlice';
import type { AppStore, AppThunk } from '../../store/types';
import { useOverlayActions, type Toast } from '../../context/overlayContext';
import { firstTitle, underWayQuestion } from './taskWords';

type Destination = Omit<Move, 'tasks'>;

const SAY_WAITING_AFTER_MS = 3000;

/** The started tasks that a change gives another driver or day. */
const interruptedTasks = (before: Board, after: Board) =>
  Object.values(before.tasks).filter(
    task =>
      isActive(task.state) && routeKey(task) !== routeKey(after.tasks[task.id]!)
  );

export function describeMove(
  board: Board,
  tasks: readonly Task[],
  to: Destination
) {
  const name = board.drivers[to.driverId ?? '']?.name;
  if (!name) {
    return t(
      '{count, plural, =1 {Moved “{task}” to Unassigned} other {Moved # tasks to Unassigned}}',
      { count: tasks.length, task: firstTitle(tasks) }
    );
  }
  if (tasks.every(task => task.driverId === to.driverId)) {
    return t('{count, plural, =1 {Moved “{task}”} other {Moved # tasks}}', {
      count: tasks.length,
      task: firstTitle(tasks),
    });
  }
  return t(
    '{count, plural, =1 {Assigned “{task}” to {driver}} other {Assigned # tasks to {driver}}}',
    { count: tasks.length, task: firstTitle(tasks), driver: name }
  );
}

/** The one toast that offers Undo, whichever part of the board raised it. */
let undoOffer: Toast | undefined;

/** Each function keeps its identity, and only `send` rejects. `change` and `move` resolve to whether the change was made. */
export function useBoardChanges() {
  const store = useStore() as AppStore;
  const { toast, dismissToast, confirm } = useOverlayActions();

  return useMemo(() => {
    const boardNow = () => selectBoard(store.getState());

    /** The board's writes are sent until they are answered, so a long wait is explained. */
    async function send<Result>(work: AppThunk<Promise<Result>>) {
      const waiting: Toast = {
        message: t('Waiting for the server'),
        detail: t('Your change is not confirmed yet. Keep Vanward open.'),
        tone: 'progress',
        lasting: true,
      };
      const timer = setTimeout(() => toast(waiting), SAY_WAITING_AFTER_MS);
      try {
        return await store.dispatch(work);
      } finally {
        clearTimeout(timer);
        dismissToast(waiting);
      }
    }

    /** Resolves to null, having said why, if the work could not be done. */
    async function attempt<Result>(
      work: AppThunk<Promise<Result>>,
      explain = (error: unknown): Toast => ({ message: errorMessage(error) })
    ) {
      if (selectOffline(store.getState())) {
        toast({
          message: MESSAGES.offline(),
          detail: t('Nothing was changed.'),
          tone: 'trouble',
        });
        return null;
      }
      try {
        return await send(work);
      } catch (error) {
        const isSignedIn = !!selectMember(store.getState());
        if (isSignedIn) toast({ ...explain(error), tone: 'trouble' });
        return null;
      }
    }

    function withdrawUndo() {
      if (undoOffer) dismissToast(undoOffer);
    }

    /** Without an id, the latest change. */
    async function undo(undoId?: string) {
      const step = await attempt(undoChange(undoId));
      withdrawUndo();
      if (step) toast({ message: t('Undone'), detail: step.summary });
      else if (step !== null)
        toast({ message: t('Nothing to undo'), tone: 'info' });
    }

    async function change(wanted: BoardChange, message: string, seen?: Board) {
      const board = boardNow();
      const after = withChange(board, wanted, momentNow(store.getState()));
      // A change that the rules refuse is still sent, so that the server says why.
      const isRefused = after === board;
      if (!isRefused && keysChanged(board, after).length === 0) return true;
      const started = interruptedTasks(board, after);
      if (started.length > 0 && !(await confirm(underWayQuestion(started))))
        return false;
      const made = await attempt(changeBoard(wanted, message, seen ?? board));
      if (!made) return false;
      undoOffer = {
        message,
        action: { label: t('Undo'), onPress: () => undo(made.undoId) },
      };
      toast(undoOffer);
      return true;
    }

    /** `seen` is the board as it was when a drag began. */
    const move = (
      tasks: readonly Task[],
      to: Destination,
      { message, seen }: { message?: string; seen?: Board } = {}
    ) =>
      change(
        { moves: [{ ...to, tasks: tasks.map(versioned) }] },
        message ?? describeMove(boardNow(), tasks, to),
        seen
      );

    /** A drag ends by itself when someone else's change moves the row that is held. */
    function explainInterruption(tasks: readonly Task[], seen = boardNow()) {
      const board = boardNow();
      if (tasks.some(task => task.version !== board.tasks[task.id]?.version))
        toast({ message: MESSAGES.taskChanged(), tone: 'trouble' });
      else if (!isEqual(guardsFor(seen, tasks), guardsFor(board, tasks)))
        toast({ message: MESSAGES.routeChanged(), tone: 'trouble' });
    }

    return {
      boardNow,
      send,
      attempt,
      change,
      move,
      explainInterruption,
      undo,
      withdrawUndo,
    };
  }, [confirm, dismissToast, store, toast]);
}
