// Those of a group's rows that are drawn, each at its place, and the line where a drop would land.
import { MINUTE_MS, type Task } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { driverName } from '../../../../components/tasks/driverOptions';
import { driverColour } from '../../../../theme/driverColours';
import type { Selection } from '../view/useSelection';
import DropLine from './DropLine';
import FoldRow from '../rows/FoldRow';
import type { Section } from './listLayout';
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
  const { group, stops, fold, foldHeight, rowsTop } = section;
  const { cursor } = selection;
  const rows = stops.map(({ task, number }, index) => {
    const top = index * rowHeight;
    const near = rowsTop + top > drawn.from && rowsTop + top < drawn.to;
    if (!near && task.id !== grabbedId) return null;
    const arrival = group.arrivals.get(task.id);
    return (
      <View
        key={task.id}
        role="listitem"
        style={[styles.place, { top, height: rowHeight }]}
      >
        <TaskRow
          task={task}
          number={number}
          colour={driverColour(group.driver?.colourIndex)}
          arrivalMinute={arrival && Math.floor(arrival.atMs / MINUTE_MS)}
          lateMinutes={Math.ceil((arrival?.lateS ?? 0) / 60)}
          selected={selection.tasks.includes(task)}
          reachedBy={
            cursor?.by === 'keys' && cursor.task.id === task.id ? cursor : null
          }
          onPickUp={onPickUp}
        />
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
          rowCount={stops.length}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1 },
  place: { position: 'absolute', left: 0, right: 0 },
});
