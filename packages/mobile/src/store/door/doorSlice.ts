// What the driver has entered for stops that are not finished yet. It is kept on disk, as a phone may end the app while its camera is open.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addDays, dateIn, type Task } from '@vanward/shared';
import { BLANK_DRAFT, type OutcomeDraft } from '../../helpers/outcomeDraft';
import { changesReceived, sessionEnded } from '../events';

type Stop = Pick<Task, 'id' | 'date'>;

interface Entered extends Stop {
  draft?: OutcomeDraft;
  /** By parcel: how many are ticked as aboard, and not yet reported. */
  aboard?: Record<string, number>;
}

export interface DoorState {
  /** By task and day, so that nothing entered today counts if the task is moved to another. */
  entered: Record<string, Entered>;
  /** The task whose completion sheet is open. `inFull` also offers what the task does not ask for. */
  finishing: { taskId: string; inFull: boolean } | null;
  scanWith: 'camera' | 'keyboard';
}

declare module '../types' {
  interface RootState {
    door: DoorState;
  }
}

export const DOOR_PERSISTENCE = { version: 1, blacklist: ['finishing'] };

const KEPT_DAYS = 3;

const initialState: DoorState = {
  entered: {},
  finishing: null,
  scanWith: 'camera',
};

export const stopKey = ({ id, date }: Stop) => `${id}/${date}`;

const entryFor = (state: DoorState, { id, date }: Stop) => {
  const key = stopKey({ id, date });
  state.entered[key] ??= { id, date };
  return state.entered[key];
};

export const doorSlice = createSlice({
  name: 'door',
  initialState,
  reducers: {
    draftChanged(
      state,
      { payload }: PayloadAction<{ task: Stop; changes: Partial<OutcomeDraft> }>
    ) {
      const entry = entryFor(state, payload.task);
      entry.draft = { ...BLANK_DRAFT, ...entry.draft, ...payload.changes };
    },
    stopFinished(state, { payload: task }: PayloadAction<Stop>) {
      delete state.entered[stopKey(task)];
      state.finishing = null;
    },
    parcelsTicked(
      state,
      { payload }: PayloadAction<{ task: Stop; id: string; quantity: number }[]>
    ) {
      for (const { task, id, quantity } of payload) {
        const entry = entryFor(state, task);
        entry.aboard = { ...entry.aboard, [id]: quantity };
      }
    },
    /** A parcel that was loaded afresh is counted afresh at the door, where it may have stood as short. */
    loadReported(state, { payload: tasks }: PayloadAction<Stop[]>) {
      for (const task of tasks) {
        const entry = entryFor(state, task);
        for (const id of Object.keys(entry.aboard ?? {}))
          delete entry.draft?.counts[id];
        delete entry.aboard;
      }
    },
    finishingChanged(
      state,
      { payload }: PayloadAction<DoorState['finishing']>
    ) {
      state.finishing = payload;
    },
    scannerChosen(state, { payload }: PayloadAction<DoorState['scanWith']>) {
      state.scanWith = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(
        changesReceived,
        (state, { payload: { full, tasks, serverTime } }) => {
          if (!full) return;
          const oldest = addDays(dateIn(serverTime, 'UTC'), -KEPT_DAYS);
          for (const [key, { id, date }] of Object.entries(state.entered))
            if (date < oldest && !tasks.some(task => task.id === id))
              delete state.entered[key];
        }
      ),
  selectors: {
    selectEntered: state => state.entered,
    selectDraft: (state, task: Stop) =>
      state.entered[stopKey(task)]?.draft ?? BLANK_DRAFT,
    selectFinishing: state => state.finishing,
    selectScanWith: state => state.scanWith,
  },
});

export const {
  draftChanged,
  stopFinished,
  parcelsTicked,
  loadReported,
  finishingChanged,
  scannerChosen,
} = doorSlice.actions;
export const { selectEntered, selectDraft, selectFinishing, selectScanWith } =
  doorSlice.selectors;
