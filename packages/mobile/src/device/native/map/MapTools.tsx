// What lies over both of the phone's maps: a grip on each selected pin, the lasso, and the stops at one address.
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme/tokens';
import Lasso from '../../common/Lasso';
import StackCard from '../../common/StackCard';
import type { MapViewProps } from '../../types';
import PinGrip from './PinGrip';
import type { NativeCrowd } from './useNativeCrowd';

interface MapToolsProps extends MapViewProps {
  crowd: NativeCrowd;
}

export default function MapTools({
  crowd: { pins: shown, scene, stackCard },
  pins,
  pinDrag,
  insets,
  onLasso,
}: MapToolsProps) {
  const grips = shown.map(pin => {
    const pixel = pin.selected && scene.pixelOf(pin);
    if (!pixel || !pinDrag?.canLift(pin.id)) return null;
    return <PinGrip key={pin.id} id={pin.id} pixel={pixel} pinDrag={pinDrag} />;
  });
  return (
    <>
      {grips}
      {onLasso && (
        <Lasso {...scene} pins={pins} inFull={shown} onLasso={onLasso} />
      )}
      {stackCard && (
        <View style={[StyleSheet.absoluteFill, styles.clearArea, insets]}>
          <StackCard {...stackCard} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clearArea: { padding: space.m, pointerEvents: 'box-none' },
});
