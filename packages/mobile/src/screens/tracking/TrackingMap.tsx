// The client's address and, while it is coming, the van.
import { haversineM, t, type Tracking } from '@vanward/shared';
import { useMemo } from 'react';
import { useDevice } from '../../device/DeviceProvider';
import type { MapInsets } from '../../device/types';
import { driverColour } from '../../theme/driverColours';

interface TrackingMapProps {
  tracking: Tracking;
  outdated: boolean;
  insets?: MapInsets;
}

function marksOf({ lat, lng, address, state, van }: Tracking, stale: boolean) {
  const colour = driverColour(0);
  const look = state === 'completed' ? 'done' : 'open';
  const pins = [
    { id: 'stop', lat, lng, colour, title: address, label: '', look } as const,
  ];
  const drivers = van
    ? [
        {
          ...van,
          id: 'van',
          colour,
          title: t('Your driver'),
          stale,
        },
      ]
    : [];
  // The map closes in each time that the van halves its distance.
  const range = van && Math.round(Math.log2(haversineM(van, { lat, lng })));
  return {
    pins,
    drivers,
    fit: {
      key: `${lat} ${lng} ${range}`,
      points: [...pins, ...drivers],
    },
  };
}

export default function TrackingMap({
  tracking,
  outdated,
  insets,
}: TrackingMapProps) {
  const { MapView } = useDevice();
  const marks = useMemo(
    () => marksOf(tracking, outdated),
    [tracking, outdated]
  );
  return (
    <MapView
      accessibilityLabel={t('Map of your address')}
      insets={insets}
      {...marks}
    />
  );
}
