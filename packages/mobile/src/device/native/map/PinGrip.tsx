// Lies unseen over a selected pin, since a map's own marker cannot be dragged off the map.
import { useEffect, useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStableHandler } from '../../../hooks/useStableHandler';
import { MARK_SIZE, tipAt } from '../../common/mapMarks';
import type { PinDrag, Pixel } from '../../types';

interface PinGripProps {
  id: string;
  pixel: Pixel;
  pinDrag: PinDrag;
}

const spotOf = ({ nativeEvent }: GestureResponderEvent) => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

export default function PinGrip({ id, pixel, pinDrag }: PinGripProps) {
  const holding = useRef(false);
  const release = useStableHandler((spot: Pixel | null) => {
    if (holding.current) pinDrag.onRelease(spot);
    holding.current = false;
  });
  // Someone else's change can take the pin away in mid-drag.
  useEffect(() => () => release(null), [release]);
  return (
    <View
      testID="pin-grip"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={event => {
        holding.current = true;
        pinDrag.onLift(id, spotOf(event));
      }}
      onResponderMove={event => pinDrag.onMove(spotOf(event))}
      onResponderRelease={event => release(spotOf(event))}
      onResponderTerminate={() => release(null)}
      style={[styles.grip, tipAt(pixel)]}
    />
  );
}

const styles = StyleSheet.create({
  grip: { position: 'absolute', width: MARK_SIZE, height: MARK_SIZE },
});
