// Stands in for the camera: each of the driver's parcels is a button that scans it.
import {
  isActive,
  isOpen,
  labelCodeOf,
  parcelsOf,
  tracksParcels,
} from '@vanward/shared';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { ListRow } from '../../../packages/mobile/src/components/ui';
import type {
  Device,
  ScannerProps,
} from '../../../packages/mobile/src/device/types';
import { useAppSelector } from '../../../packages/mobile/src/store/hooks';
import { selectTasks } from '../../../packages/mobile/src/store/live/liveSelectors';

export const simulateScanner = (RealScanner: Device['Scanner']) =>
  function SimulatedScanner(props: ScannerProps) {
    const [real, setReal] = useState(false);
    const tasks = useAppSelector(selectTasks)
      .filter(task => isOpen(task.state) && tracksParcels(task))
      .sort((a, b) => Number(isActive(b.state)) - Number(isActive(a.state)));
    if (real) return <RealScanner {...props} />;
    return (
      <ScrollView nestedScrollEnabled>
        {tasks.flatMap(task =>
          parcelsOf(task).map(parcel => (
            <ListRow
              key={task.id + parcel.id}
              title={`Pretend to scan: ${parcel.name}`}
              detail={task.title}
              onPress={() => props.onScan(labelCodeOf(task, parcel))}
            />
          ))
        )}
        <ListRow
          tone="info"
          title="Use the real camera"
          onPress={() => setReal(true)}
        />
      </ScrollView>
    );
  };
