// The day's stops, the way between them and the driver's own position.
import { t, type Task } from '@vanward/shared';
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
import { taskPin } from '../../../helpers/taskPin';
import { useMember, useOrganisation } from '../../../hooks/useMembership';
import { useAppSelector } from '../../../store/hooks';
import { selectLastFix } from '../../../store/shift/shiftSlice';
import { driverColour } from '../../../theme/driverColours';
import type { Day } from './useMyDay';

interface DayMapProps {
  day: Day;
  insets?: MapInsets;
  /** Shown close up, in place of the stops still to come. */
  chosen?: Task;
  onOpen: (taskId: string) => void;
}

const pinsOf = ({ next, later, finished }: Day, colour: string): MapPin[] =>
  [...finished, ...later, ...(next ? [next] : [])]
    .filter(({ task }) => task.state !== 'cancelled')
    .map(({ task, number }) => taskPin(task, number, colour));

/** Framed all at once, a long route is a heap of pins. */
const STOPS_AHEAD = 9;

/** The leg being driven, or else the next few stops, framed again when the room for them changes. */
function framingOf(
  { next, later, stops }: Day,
  fix: MapPoint | null,
  reloadAt: MapPoint | null,
  { top, bottom }: MapInsets = {}
) {
  const driving = !!fix && next?.task.state === 'en_route';
  if (fix && !next && stops.length === 0) return { key: 'van', points: [fix] };
  const framed = next
    ? [next, ...(driving ? [] : later.slice(0, STOPS_AHEAD))]
    : stops;
  const tasks = framed.map(({ task }) => task);
  return {
    key: [top, bottom, driving, !reloadAt, ...tasks.map(({ id }) => id)].join(),
    points: [driving ? fix : (reloadAt ?? []), tasks].flat(),
  };
}

export default function DayMap({ day, insets, chosen, onOpen }: DayMapProps) {
  const { MapView } = useDevice();
  const { id, name, colourIndex, startPlace } = useMember();
  const { depots } = useOrganisation();
  const fix = useAppSelector(selectLastFix);
  const colour = driverColour(colourIndex);
  const { route, next } = day;

  const pins = useMemo(() => pinsOf(day, colour), [day, colour]);
  const selectedId = (chosen ?? next?.task)?.id;
  const selectedIds = useMemo(
    () => (selectedId ? [selectedId] : []),
    [selectedId]
  );
  const fit = useMemo(
    () =>
      chosen
        ? { key: chosen.id, points: [chosen] }
        : framingOf(day, fix, day.reload ? startPlace : null, insets),
    [chosen, day, fix, startPlace, insets]
  );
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
              title: t('You'),
              initials: initials(name),
              stale: false,
            },
          ]
        : [],
    [fix, id, name, colour]
  );

  return (
    <MapView
      accessibilityLabel={t('Map of your route')}
      pins={pins}
      lines={lines}
      drivers={drivers}
      depots={depots}
      selectedIds={selectedIds}
      fit={fit}
      insets={insets}
      onPinPress={onOpen}
    />
  );
}
