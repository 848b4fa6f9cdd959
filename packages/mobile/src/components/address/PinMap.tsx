// A map on which an address's pin is checked, placed or dragged.
import { t, type Point } from '@vanward/shared';
import { useMemo, useState } from 'react';
import { useDevice } from '../../device/DeviceProvider';
import type { MapPin } from '../../device/types';
import { useAppSelector } from '../../store/hooks';
import { selectTasks } from '../../store/live/liveSelectors';
import { useTheme } from '../../theme/useTheme';
import type { Pin } from './addressValue';

interface PinMapProps {
  pin: Pin | null;
  /** Another place to keep in view. */
  other?: MapPin | null;
  onChange: (pin: Pin) => void;
}

export default function PinMap({ pin, other, onChange }: PinMapProps) {
  const { MapView } = useDevice();
  const { colours } = useTheme();
  const otherWork = useAppSelector(selectTasks);
  // The map goes to an address that was found, and holds still under a pin that is placed on it.
  const [framed, setFramed] = useState(pin);
  if (
    pin &&
    pin.source !== 'manual' &&
    (pin.lat !== framed?.lat || pin.lng !== framed.lng)
  )
    setFramed(pin);

  const others = useMemo(() => (other ? [other] : []), [other]);
  const fit = useMemo(() => {
    const points = framed ? [framed, ...others] : others;
    return points.length > 0
      ? { key: points.map(({ lat, lng }) => [lat, lng]).join(), points }
      : { key: 'work', points: otherWork };
  }, [framed, others, otherWork]);
  const marker = useMemo(
    () =>
      pin && {
        ...pin,
        colour: colours.primary,
        title: t('The pin. Drag it to correct it.'),
      },
    [pin, colours]
  );
  const handlePlace = ({ lat, lng }: Point) =>
    onChange({ lat, lng, source: 'manual' });
  return (
    <MapView
      accessibilityLabel={t('Map for placing the pin')}
      pins={others}
      fit={fit}
      draggablePin={marker}
      onPinDragEnd={handlePlace}
      onMapPress={handlePlace}
    />
  );
}
