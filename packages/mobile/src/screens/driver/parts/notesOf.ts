// All that a driver should read about a stop: its own notes, and its client's standing note and hours.
import { describeHoursOn, type Task } from '@vanward/shared';

export const notesOf = (task: Task) =>
  [task.notes, task.standingNote, describeHoursOn(task)]
    .filter(Boolean)
    .join('\n');
