// The pin of one address, with a count where several stops share it.
import type OlMap from 'ol/Map';
import { memo } from 'react';
import { PinMark } from '../../../common/mapMarks';
import type { ShownPin } from '../../../common/useCrowd';
import MarkButton from './MarkButton';

interface StopPinProps extends ShownPin {
  map: OlMap;
  onPress: (id: string) => void;
  onHover: (id: string | null) => void;
}

export default memo(function StopPin({
  map,
  onPress,
  onHover,
  ...pin
}: StopPinProps) {
  const restingLevel = pin.look === 'done' ? 'closed' : 'open';
  return (
    <MarkButton
      standing
      map={map}
      point={pin}
      level={pin.selected ? 'raised' : restingLevel}
      title={pin.title}
      data-pin-id={pin.id}
      onClick={() => onPress(pin.id)}
      onHover={hovered => onHover(hovered ? pin.id : null)}
    >
      <PinMark {...pin} />
    </MarkButton>
  );
});
