// The tasks for which the driver has something in hand, such as a signature, a form or a photo.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Task, TaskAction } from '@vanward/shared';
import { sessionEnded } from '../events';

/** A task as the phone knew it when the work was taken in hand. */
interface HeldTask {
  task: Task;
  /** Sent with the step that ends the work, so that the server judges it by that moment. */
  knowledge: Pick<TaskAction, 'version' | 'cursor'>;
  /** The outbox entries that `task` already reflects. */
  knownEntryIds: string[];
}

export type InHandState = Record<string, HeldTask & { holders: number }>;

const initialState: InHandState = {};

export const inHandSlice = createSlice({
  name: 'inHand',
  initialState,
  reducers: {
    // A photo taken from within a form shares the form's moment.
    taskHeld(state, { payload }: PayloadAction<HeldTask>) {
      const held = state[payload.task.id];
      if (held) held.holders += 1;
      else state[payload.task.id] = { ...payload, holders: 1 };
    },
    taskReleased(state, { payload: taskId }: PayloadAction<string>) {
      const held = state[taskId];
      if (held && held.holders > 1) held.holders -= 1;
      else delete state[taskId];
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectTasksInHand: state => state,
    selectAnyInHand: state => Object.keys(state).length > 0,
  },
});

export const { taskHeld, taskReleased } = inHandSlice.actions;
export const { selectTasksInHand, selectAnyInHand } = inHandSlice.selectors;
