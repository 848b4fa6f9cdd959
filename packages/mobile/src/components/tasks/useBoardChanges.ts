// Changes the board at once, then offers Undo or says why the server refused.
import { isActive, MESSAGES, type Move, type Task } from '@vanward/shared';
import { useMemo } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { errorMessage } from '../../helpers/words/errorMessage';
import { selectBoard, selectTimezone } from '../../store/board/boardSlice';
import { changeBoard, undoChange } from '../../store/board/boardThunks';
import {
  orderOf,
  versioned,
  withChange,
  type BoardChange,
} from '../../store/board/changes';
import { selectOffline } from '../../store/connectionSlice';
import { selectMembersById } from '../../store/live/liveSelectors';
import type { AppStore, AppThunk, RootState } from '../../store/types';
import { useOverlayActions, type Toast } from '../ui/overlays/overlayContext';
import { nameTasks } from './taskWords';

export type Destination = Omit<Move, 'tasks'>;

const stays = (task: Task, { driverId, date = task.date }: Destination) =>
  task.driverId === driverId && task.date === date;

function changesNothing(state: RootState, tasks: readonly Task[], move: Move) {
  const [first] = tasks;
  if (!first) return true;
  if (!tasks.every(task => stays(task, move))) return false;
  const board = selectBoard(state);
  const after = withChange(board, { moves: [move] }, selectTimezone(state));
  return shallowEqual(orderOf(board, first), orderOf(after, first));
}

function describeMove(
  state: RootState,
  tasks: readonly Task[],
  to: Destination
) {
  const driver = to.driverId && selectMembersById(state)[to.driverId];
  if (!driver) return `Moved ${nameTasks(tasks)} to Unassigned`;
  return tasks.every(task => task.driverId === driver.id)
    ? `Moved ${nameTasks(tasks)}`
    : `Assigned ${nameTasks(tasks)} to ${driver.name}`;
}

/** The one toast that offers Undo, whichever part of the board raised it. */
let undoOffer: Toast | undefined;

/** Each function keeps its identity, never rejects, and resolves to whether the change was made. */
export function useBoardChanges() {
  const store = useStore() as AppStore;
  const { toast, dismissToast, confirm } = useOverlayActions();

  return useMemo(() => {
    /** Resolves to null, having said why, if the work could not be done. */
    async function attempt<Result>(work: AppThunk<Promise<Result>>) {
      if (selectOffline(store.getState())) {
        toast({
          message: MESSAGES.offline,
          detail: 'Nothing was changed.',
          tone: 'trouble',
        });
        return null;
      }
      try {
        return await store.dispatch(work);
      } catch (error) {
        toast({ message: errorMessage(error), tone: 'trouble' });
        return null;
      }
    }

    function withdrawUndo() {
      if (undoOffer) dismissToast(undoOffer);
    }

    async function takeBack(id?: string) {
      const step = await attempt(undoChange(id));
      withdrawUndo();
      if (step) toast({ message: 'Undone', detail: step.summary });
      else if (step !== null)
        toast({ message: 'Nothing to undo', tone: 'info' });
    }

    async function change(made: BoardChange, message: string) {
      const id = await attempt(changeBoard(made, message));
      if (!id) return false;
      undoOffer = {
        message,
        action: { label: 'Undo', onPress: () => takeBack(id) },
      };
      toast(undoOffer);
      return true;
    }

    async function move(
      tasks: readonly Task[],
      to: Destination,
      message?: string
    ) {
      const made = { ...to, tasks: tasks.map(versioned) };
      if (changesNothing(store.getState(), tasks, made)) return true;
      const started = tasks.filter(
        task => isActive(task.state) && task.driverId !== to.driverId
      );
      const agreed =
        started.length === 0 ||
        (await confirm({
          title: 'Move work that is under way?',
          message: `${nameTasks(started)} will leave the driver’s phone and must be started again.`,
          confirmLabel: 'Move',
        }));
      return (
        agreed &&
        change(
          { moves: [made] },
          message ?? describeMove(store.getState(), tasks, to)
        )
      );
    }

    return { change, move, undo: () => takeBack(), withdrawUndo };
  }, [confirm, dismissToast, store, toast]);
}
