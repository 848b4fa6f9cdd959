// What scanning and finishing do while the van is loaded.
import { scannedParcels, summariseItems, t } from '@vanward/shared';
import {
  loadReported,
  parcelsTicked,
  selectEntered,
} from '../../../store/door/doorSlice';
import { selectMyTasks } from '../../../store/driver/driverSelectors';
import { reportVanLoad } from '../../../store/outbox/taps';
import type { AppThunk } from '../../../store/types';
import { describeStrayParcel, type ScanResult } from '../scanning/scanWords';
import { linesOf, type Trip } from './trips';

/** Where stops share a product's barcode, each scan ticks the next of them. */
export const scanAboard =
  (trip: Trip, date: string, code: string): AppThunk<ScanResult> =>
  (dispatch, getState) => {
    const owners = trip.stops.flatMap(({ task, number }) => {
      const ids = scannedParcels(task, [code]).map(({ id }) => id);
      const lines = linesOf(task, selectEntered(getState())).filter(({ id }) =>
        ids.includes(id)
      );
      return lines.length > 0
        ? {
            lines,
            detail: t('Stop {number}: {task}', { number, task: task.title }),
          }
        : [];
    });
    const waiting = owners.find(({ lines }) =>
      lines.some(line => line.aboard < line.quantity)
    );
    const owner = waiting ?? owners[0];
    if (!owner) {
      const stray = describeStrayParcel(code, selectMyTasks(getState()), date);
      return stray.kind === 'elsewhere'
        ? { ...stray, detail: t('It is not on this trip’s list.') }
        : stray;
    }

    const { lines, detail } = owner;
    if (!waiting)
      return {
        kind: 'repeated',
        message: t('Already aboard: {items}', { items: summariseItems(lines) }),
        detail,
      };
    dispatch(parcelsTicked(lines));
    return {
      kind: 'ticked',
      message: t('Aboard: {items}', { items: summariseItems(lines) }),
      detail,
    };
  };

export const finishLoading =
  (trip: Trip, date: string): AppThunk =>
  async (dispatch, getState) => {
    const tasks = trip.stops.map(({ task }) => task);
    const counts = tasks.map(task => ({
      taskId: task.id,
      items: linesOf(task, selectEntered(getState())).map(({ id, aboard }) => ({
        id,
        quantity: aboard,
      })),
    }));
    await dispatch(reportVanLoad({ date, tasks: counts }));
    dispatch(loadReported(tasks));
  };
