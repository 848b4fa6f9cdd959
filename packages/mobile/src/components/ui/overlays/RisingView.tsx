// A surface that rises into place as it appears, unless motion is turned down.
import { useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  type ViewProps,
} from 'react-native';
import { space } from '../../../theme/tokens';

export default function RisingView({ style, ...rest }: ViewProps) {
  const [translateY] = useState(() => new Animated.Value(space.xl));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(still =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: still ? 0 : 180,
        easing: Easing.out(Easing.poly(3)),
        useNativeDriver: Platform.OS !== 'web',
      }).start()
    );
  }, [translateY]);
  return (
    <Animated.View {...rest} style={[style, { transform: [{ translateY }] }]} />
  );
}
