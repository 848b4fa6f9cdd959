// The pin of one address, with a count where several stops share it.
import type OlMap from 'ol/Map';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/ui';
import { radius, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { PinMark } from '../../../common/mapMarks';
import type { MapPin } from '../../../types';
import MarkButton from './MarkButton';

interface StopPinProps extends MapPin {
  map: OlMap;
  /** How many other stops lie beneath this one. */
  others: number;
  raised: boolean;
  onPress: (id: string) => void;
  onHover: (id: string | null) => void;
}

function StopPin({
  map,
  others,
  raised,
  onPress,
  onHover,
  ...pin
}: StopPinProps) {
  const { colours } = useTheme();
  const restingLevel = pin.look === 'done' ? 'closed' : 'open';
  return (
    <MarkButton
      standing
      map={map}
      point={pin}
      level={raised ? 'raised' : restingLevel}
      title={others > 0 ? `${pin.title}, and ${others} more here` : pin.title}
      onClick={() => onPress(pin.id)}
      onHover={hovered => onHover(hovered ? pin.id : null)}
    >
      <PinMark {...pin} selected={raised} />
      {others > 0 && (
        <AppText
          variant="caption"
          colour={colours.card}
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.count, { backgroundColor: colours.text }]}
        >
          +{others}
        </AppText>
      )}
    </MarkButton>
  );
}

export default memo(StopPin);

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 4,
    left: 30,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
});
