// Where the task is, the path driven to it, who it is for and who has it.
import { useNavigation } from '@react-navigation/native';
import { t, type TaskDetail } from '@vanward/shared';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import DriverMark from '../../../components/tasks/DriverMark';
import {
  Button,
  Card,
  IconButton,
  IconTile,
  ListRow,
} from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import type { MapLine } from '../../../device/types';
import { pathPoints } from '../../../helpers/pathPoints';
import { taskPin } from '../../../helpers/taskPin';
import { driverName } from '../../../helpers/words/driverName';
import { useWide } from '../../../hooks/useWide';
import type { DispatcherNavigation } from '../../../navigation/dispatcherRoutes';
import { useAppSelector } from '../../../store/hooks';
import { selectMembersById } from '../../../store/live/liveSelectors';
import { driverColour } from '../../../theme/driverColours';
import ClientRow from './ClientRow';

interface TripCardProps {
  task: TaskDetail;
}

const pinNotes = () => ({
  house: null,
  place: null,
  street: t('Only the street was found, so the pin is approximate'),
  manual: t('Pin placed by hand'),
});

const stopNumber = ({ routeIndex }: TaskDetail) =>
  routeIndex === null ? null : routeIndex + 1;

function marksOf(task: TaskDetail, colour: string) {
  const lines = task.paths.map((path, index): MapLine => ({
    id: String(index),
    kind: 'trail',
    colour,
    points: pathPoints(path),
  }));
  return {
    lines,
    pins: [taskPin(task, stopNumber(task), colour)],
    fit: {
      key: `${task.version} ${lines.length}`,
      points: [task, ...lines.flatMap(line => line.points)],
    },
  };
}

export default function TripCard({ task }: TripCardProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const wide = useWide();
  const { MapView } = useDevice();
  const driver = useAppSelector(selectMembersById)[task.driverId ?? ''] ?? null;
  const colour = driverColour(driver?.colourIndex);
  const marks = useMemo(() => marksOf(task, colour), [task, colour]);
  const number = stopNumber(task);

  const handleShow = () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Dispatch', params: { date: task.date, taskId: task.id } },
      { pop: true }
    );
  const show = { label: t('Show on Dispatch'), onPress: handleShow };

  return (
    <Card rows>
      <View style={styles.map}>
        <MapView
          accessibilityLabel={
            task.paths.length > 0
              ? t('Map of the path driven')
              : t('Map of the address')
          }
          {...marks}
        />
      </View>
      <ListRow
        leading={<IconTile icon={MapPin} tone="neutral" size={32} />}
        title={task.address}
        detail={task.pinSource && pinNotes()[task.pinSource]}
      />
      {!!(task.clientName || task.clientPhone || task.clientEmail) && (
        <ClientRow task={task} />
      )}
      <ListRow
        leading={<DriverMark driver={driver} />}
        title={driverName(driver)}
        detail={[
          number && t('Stop {number}', { number }),
          task.locked && t('Locked to this driver'),
        ]
          .filter(Boolean)
          .join(' · ')}
        aside={wide && <Button variant="plain" {...show} />}
        trailing={
          !wide && <IconButton variant="plain" icon={MapIcon} {...show} />
        }
        style={styles.driver}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 220 },
  driver: { paddingVertical: 6, paddingRight: 6 },
});
