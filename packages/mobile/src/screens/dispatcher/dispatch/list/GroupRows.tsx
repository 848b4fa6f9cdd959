// Those of a group's rows that are drawn, each at its place, and the line where a drop would land.
import {
  describeLimit,
  MINUTE_MS,
  otherHalves,
  pairLabel,
  type Task,
} from '@vanward/shared';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { minutesLate } from '../../../../helpers/minutesLate';
import { isStop, keyOfStep } from '../../../../helpers/routeRows';
import { driverName } from '../../../../helpers/words/driverName';
import { useOrganisation } from '../../../../hooks/useMembership';
import { driverColour } from '../../../../theme/driverColours';
import type { Stop } from '../day/filters';
import type { Selection } from '../view/useSelection';
import DropLine from './DropLine';
import FoldRow from '../rows/FoldRow';
import type { Section } from './listLayout';
import ReloadOrBreakRow from '../rows/ReloadOrBreakRow';
import TaskRow from '../rows/TaskRow';

interface GroupRowsProps {
  section: Section;
  rowHeight: number;
  drawn: { from: number; to: number };
  grabbedId: string | null;
  selection: Selection;
  onPickUp: (task: Task) => readonly Task[];
}

export default function GroupRows({
  section,
  rowHeight,
  drawn,
  grabbedId,
  selection,
  onPickUp,
}: GroupRowsProps) {
  const { group, fold, foldHeight, rowsTop } = section;
  const { cursor } = selection;
  const units = useOrganisation();
  const halves = useMemo(() => otherHalves(group.tasks), [group.tasks]);

  function renderStop({ task, number }: Stop) {
    const arrival = group.arrivals.get(task.id);
    const other = halves.get(task.id);
    const otherNumber =
      other && number ? group.tasks.indexOf(other) + 1 : undefined;
    const limit = group.brokenLimits.find(
      broken => 'taskId' in broken && broken.taskId === task.id
    );
    return (
      <TaskRow
        task={task}
        number={number}
        colour={driverColour(group.driver?.colourIndex)}
        arrivalMinute={arrival && Math.floor(arrival.atMs / MINUTE_MS)}
        lateMinutes={minutesLate(arrival?.lateS)}
        pair={other || task.pickupId ? pairLabel(task, otherNumber) : undefined}
        warning={limit && describeLimit(limit, units)}
        selected={selection.tasks.includes(task)}
        reachedBy={
          cursor?.by === 'keys' && cursor.task.id === task.id ? cursor : null
        }
        onPickUp={onPickUp}
      />
    );
  }

  const rows = section.rows.map((row, index) => {
    const top = index * rowHeight;
    const near = rowsTop + top > drawn.from && rowsTop + top < drawn.to;
    const key = isStop(row) ? row.task.id : keyOfStep(row);
    if (!near && key !== grabbedId) return null;
    return (
      <View
        key={key}
        role="listitem"
        style={[styles.place, { top, height: rowHeight }]}
      >
        {isStop(row) ? (
          renderStop(row)
        ) : (
          <ReloadOrBreakRow step={row} group={group} />
        )}
      </View>
    );
  });
  return (
    <>
      {fold && (
        <FoldRow {...fold} driverId={group.driverId} height={foldHeight} />
      )}
      <View style={styles.rows}>
        <View
          role="list"
          aria-label={driverName(group.driver)}
          style={StyleSheet.absoluteFill}
        >
          {rows}
        </View>
        <DropLine
          driverId={group.driverId}
          rowHeight={rowHeight}
          rowCount={rows.length}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1 },
  place: { position: 'absolute', left: 0, right: 0 },
});
