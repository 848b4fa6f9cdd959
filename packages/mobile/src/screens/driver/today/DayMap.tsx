// The day's stops, the way between them and the driver's own position.
import { STATE_LABELS, type TaskState } from '@vanward/shared';
import { useMemo } from 'react';
import { useDevice } from '../../../device/DeviceProvider';
import type {
  MapDriver,
  MapInsets,
  MapLine,
  MapPin,
  MapPoint,
} from '../../../device/types';
import { initials } from '../../../helpers/words/initials';
import { pathPoints } from '../../../helpers/pathPoints';
import { useMember } from '../../../hooks/useMembership';
import { useAppSelector } from '../../../store/hooks';
import { selectLastFix } from '../../../store/shift/shiftSlice';
import { driverColour } from '../../../theme/driverColours';
import type { Day } from './useDay';

interface DayMapProps {
  day: Day;
  insets: MapInsets;
  onOpen: (taskId: string) => void;
}

const LOOKS: Partial<Record<TaskState, MapPin['look']>> = {
  completed: 'done',
  failed: 'failed',
};

const pinsOf = ({ next, later, finished }: Day, colour: string): MapPin[] =>
  [...finished, ...later, ...(next ? [next] : [])]
    .filter(({ task }) => task.state !== 'cancelled')
    .map(({ task: { id, lat, lng, title, state }, number }) => ({
      id,
      lat,
      lng,
      colour,
      label: String(number),
      title: `${number}. ${title}, ${STATE_LABELS[state]}`,
      look: LOOKS[state],
    }));

/** The leg being driven, or else the stops still to come, framed again when the room for them changes. */
function framingOf(
  { next, later, stops }: Day,
  fix: MapPoint | null,
  { top, bottom }: MapInsets
) {
  const driving = !!fix && next?.task.state === 'en_route';
  const framed = next ? [next, ...(driving ? [] : later)] : stops;
  const tasks = framed.map(({ task }) => task);
  return {
    key: [top, bottom, driving, ...tasks.map(({ id }) => id)].join(),
    points: driving ? [fix, ...tasks] : tasks,
  };
}

export default function DayMap({ day, insets, onOpen }: DayMapProps) {
  const { MapView } = useDevice();
  const { id, name, colourIndex } = useMember();
  const fix = useAppSelector(selectLastFix);
  const colour = driverColour(colourIndex);
  const { route, next } = day;

  const pins = useMemo(() => pinsOf(day, colour), [day, colour]);
  const selectedIds = useMemo(() => (next ? [next.task.id] : []), [next]);
  const fit = useMemo(() => framingOf(day, fix, insets), [day, fix, insets]);
  const lines = useMemo<MapLine[]>(
    () =>
      route
        ? [
            {
              id: route.id,
              kind: 'route',
              colour,
              points: pathPoints(route.polyline),
              estimated: route.estimated,
            },
          ]
        : [],
    [route, colour]
  );
  const drivers = useMemo<MapDriver[]>(
    () =>
      fix
        ? [
            {
              id,
              lat: fix.lat,
              lng: fix.lng,
              colour,
              title: 'You',
              initials: initials(name),
              stale: false,
            },
          ]
        : [],
    [fix, id, name, colour]
  );

  return (
    <MapView
      accessibilityLabel="Map of your route"
      pins={pins}
      lines={lines}
      drivers={drivers}
      selectedIds={selectedIds}
      fit={fit}
      insets={insets}
      onPinPress={onOpen}
    />
  );
}
