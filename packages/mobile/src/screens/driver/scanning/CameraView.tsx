// The camera's picture with its torch, or why there is none.
import { t } from '@vanward/shared';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner, IconButton } from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import type { CameraState } from '../../../device/types';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

interface CameraViewProps {
  /** Called once each time that a barcode comes into view. */
  onScan: (code: string) => void;
}

/** Counted in ticks, so that a page that stalls does not take a barcode for a second parcel. */
const OUT_OF_VIEW_TICKS = 4;
const TICK_MS = 400;
const SHARE_OF_WINDOW = 0.2;

const faults = () => ({
  denied: t('Vanward is not allowed to use the camera'),
  unavailable: t('The camera is not available'),
});
const advice = () => ({
  denied: t('Allow it in your settings, or type the barcode.'),
  unavailable: t('Type the barcode, or use a scanner.'),
});

export default function CameraView({ onScan }: CameraViewProps) {
  const { Scanner } = useDevice();
  const { colours } = useTheme();
  const height = Math.round(useWindowDimensions().height * SHARE_OF_WINDOW);
  const [state, setState] = useState<CameraState | null>(null);
  const [torch, setTorch] = useState(false);
  const lastSeen = useRef(new Map<string, number>());
  const ticks = useRef(0);
  useEffect(() => {
    const ticking = setInterval(() => (ticks.current += 1), TICK_MS);
    return () => clearInterval(ticking);
  }, []);

  function handleScan(code: string) {
    const unseen = ticks.current - (lastSeen.current.get(code) ?? -Infinity);
    lastSeen.current.set(code, ticks.current);
    if (unseen >= OUT_OF_VIEW_TICKS) onScan(code);
  }

  if (state && state.status !== 'ready')
    return (
      <Banner
        pinned
        tone="neutral"
        message={faults()[state.status]}
        detail={advice()[state.status]}
        action={{ label: t('Try again'), onPress: () => setState(null) }}
      />
    );
  return (
    <View
      style={[
        styles.frame,
        {
          height,
          backgroundColor: colours.inset,
          borderColor: colours.divider,
        },
      ]}
    >
      <Scanner
        accessibilityLabel={t('Barcode scanner')}
        torch={torch}
        onScan={handleScan}
        onStateChange={setState}
      />
      {state?.hasTorch && (
        <IconButton
          variant="floating"
          icon={torch ? FlashlightOff : Flashlight}
          label={torch ? t('Turn the torch off') : t('Turn the torch on')}
          onPress={() => setTorch(!torch)}
          style={styles.torch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: 1, borderRadius: radius.card },
  torch: { position: 'absolute', right: space.s, bottom: space.s },
});
