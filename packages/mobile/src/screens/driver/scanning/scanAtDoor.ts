// What a scan at the door does. It reads the store afresh, as one picture can hold several barcodes.
import {
  labelCodeOf,
  scannedInPair,
  summariseItems,
  t,
  type Task,
} from '@vanward/shared';
import { draftChanged, selectDraft } from '../../../store/door/doorSlice';
import {
  selectMyTasks,
  selectOtherHalves,
} from '../../../store/driver/driverSelectors';
import type { AppThunk } from '../../../store/types';
import { describeStrayParcel, type ScanResult } from './scanWords';

export const scanAtDoor =
  (task: Task, code: string): AppThunk<ScanResult> =>
  (dispatch, getState) => {
    const otherHalf = selectOtherHalves(getState()).get(task.id);
    const parcels = scannedInPair(task, otherHalf, code);
    if (parcels.length === 0)
      return describeStrayParcel(code, selectMyTasks(getState()), task.date);

    const before = selectDraft(getState(), task).scans;
    const scans = [
      ...new Set([
        ...before,
        ...parcels.map(parcel => labelCodeOf(task, parcel)),
      ]),
    ];
    const names = summariseItems(parcels);
    if (scans.length === before.length)
      return {
        kind: 'repeated',
        message: t('Already scanned: {items}', { items: names }),
      };
    dispatch(draftChanged({ task, changes: { scans } }));
    return { kind: 'ticked', message: t('Scanned: {items}', { items: names }) };
  };
