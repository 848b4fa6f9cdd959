// A driver's last position on the map.
import type OlMap from 'ol/Map';
import { memo } from 'react';
import { DriverMark } from '../../../common/mapMarks';
import type { MapDriver } from '../../../types';
import MarkButton from './MarkButton';

interface VanMarkProps extends MapDriver {
  map: OlMap;
  small: boolean;
  onPress: (id: string) => void;
}

export default memo(function VanMark({ map, onPress, ...van }: VanMarkProps) {
  return (
    <MarkButton
      map={map}
      point={van}
      level={van.small ? 'closed' : 'driver'}
      title={van.title}
      onClick={() => onPress(van.id)}
    >
      <DriverMark {...van} />
    </MarkButton>
  );
});
